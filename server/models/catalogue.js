import { inBatches } from '../services/batches.js';
import { bundledResortsDigest, readBundledResorts } from '../services/bundledData.js';
import { zoneOf } from '../services/zones.js';
import { modelsIn } from './index.js';
import { directLink } from './links.js';

/** Writes the bundled list into the database, when it has changed. Never removes a resort. */
export async function seedResorts(db) {
  const bundledDigest = bundledResortsDigest();
  if ((await db.resortList.read())?.bundledDigest === bundledDigest) return;
  await db.resorts.saveAll(readBundledResorts());
  await db.resortList.moveVersion({ bundledDigest });
}

/** Adds all of these resorts or none, and leaves alone any that is there already. */
export const addImportedResorts = (connection, resorts) =>
  connection.transaction(async (session) => {
    const db = modelsIn(directLink(session), connection);
    await db.resorts.addMissing(resorts);
    await db.resortList.moveVersion({ hasImports: true });
  });

/** Every resort, held in memory. */
export function createCatalogue(db) {
  let edition = { version: null, resorts: new Map() };

  const latest = inBatches(async (callers) => {
    const { version, hasImports } = await db.resortList.read();
    if (version !== edition.version) {
      const records = await db.resorts.all();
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
