import { inBatches } from '../services/batches.js';
import { bundledResortsDigest, readBundledResorts } from '../services/bundledData.js';
import { zoneOf } from '../services/zones.js';

const LIST_ID = 'resorts';

/** Writes the bundled list into the database, when it has changed. Never removes a resort. */
export async function seedResorts(db) {
  const bundledDigest = bundledResortsDigest();
  if (await db.ResortList.exists({ _id: LIST_ID, bundledDigest })) return;

  await db.Resort.bulkWrite(
    readBundledResorts().map(({ id, ...resort }) => ({
      updateOne: { filter: { _id: id }, update: resort, upsert: true },
    })),
  );
  await db.ResortList.updateOne(
    { _id: LIST_ID },
    { bundledDigest, $inc: { version: 1 } },
    { upsert: true },
  );
}

/** Adds all of these resorts or none, and leaves alone any that is there already. */
export const addImportedResorts = (connection, db, resorts) =>
  connection.transaction(async (session) => {
    await db.Resort.bulkWrite(
      resorts.map(({ id, ...resort }) => ({
        updateOne: { filter: { _id: id }, update: { $setOnInsert: resort }, upsert: true },
      })),
      { session },
    );
    await db.ResortList.updateOne(
      { _id: LIST_ID },
      { hasImports: true, $inc: { version: 1 } },
      { session },
    );
  });

/** Every resort, held in memory. */
export function createCatalogue(db) {
  let edition = { version: null, resorts: new Map() };

  const latest = inBatches(async (callers) => {
    const { version, hasImports } = await db.ResortList.findById(LIST_ID);
    if (version !== edition.version) {
      const records = await db.Resort.find().select('-sources').sort({ rank: 1 });
      const resorts = new Map(
        records.map(({ _id: id, ...resort }) => [id, { id, ...resort, ...zoneOf(resort) }]),
      );
      edition = { version, hasImports, resorts };
    }
    return callers.map(() => edition);
  });

  return {
    latest,
    /** All resorts by id. Asks the database only if one of these ids is unknown. */
    async including(ids) {
      const known = edition.version !== null && ids.every((id) => edition.resorts.has(id));
      return (known ? edition : await latest()).resorts;
    },
  };
}
