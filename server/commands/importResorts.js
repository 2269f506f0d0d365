import { existsSync } from 'node:fs';

import { migrate } from '../migrations/index.js';
import { addImportedResorts, seedResorts } from '../models/catalogue.js';
import { openModels } from '../models/index.js';
import { openDatabase } from '../services/mongo/database.js';
import { embeddedUriFor, isEmbeddedRunning } from '../services/mongo/embeddedMongo.js';
import { newResortsAmong } from '../services/newResorts.js';
import { readOpenSkiMap } from '../services/openSkiMap.js';
import { StartupError } from '../services/startupError.js';
import { dataFolderOf, localSettings } from './settings.js';

/** `local` and `serve` each have a usual folder, so without --data it is the one in use. */
function chooseDataFolder(given) {
  const [local, serve] = ['local', 'serve'].map((mode) => dataFolderOf(mode, given));
  if (given || !existsSync(serve)) return local;
  if (!existsSync(local)) return serve;
  throw new StartupError(`Say which database with --data: ${local} or ${serve}`);
}

/** Joins the database of a running server, or else starts it for as long as the import takes. */
async function reachDatabase(data) {
  const { mongodbUri } = localSettings(process.env);
  if (mongodbUri) {
    return { ...(await openDatabase({ uri: mongodbUri })), name: 'the database of MONGODB_URI' };
  }
  const dataDir = chooseDataFolder(data);
  const uri = (await isEmbeddedRunning(dataDir)) ? embeddedUriFor(dataDir) : undefined;
  return { ...(await openDatabase({ uri, dataDir, onProgress: console.log })), name: dataDir };
}

export async function importResorts(file, { data }) {
  const { areas, skipped } = await readOpenSkiMap(file);
  const database = await reachDatabase(data);
  try {
    await migrate(database.connection);
    const db = await openModels(database.connection);
    await seedResorts(db);

    const resorts = await db.resorts.all();
    const added = newResortsAmong(areas, resorts);
    if (added.length > 0) await addImportedResorts(database.connection, added);

    const reasons = Object.entries({ 'already listed': areas.length - added.length, ...skipped });
    console.log(`Added: ${added.length}`);
    for (const [reason, count] of reasons) console.log(`Skipped, ${reason}: ${count}`);
    console.log(`Resorts in ${database.name}: ${resorts.length + added.length}`);
  } finally {
    await database.close();
  }
}
