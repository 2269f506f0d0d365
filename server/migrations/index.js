import { MongoDBStorage, Umzug } from 'umzug';

import { StartupError } from '../services/startupError.js';
import * as deployment from './001-deployment.js';
import * as sharedSpots from './002-shared-spots.js';
import * as unindexedStamps from './003-unindexed-stamps.js';
import * as rides from './004-rides.js';
import * as mailboxes from './005-mailboxes.js';
import * as lastSeen from './006-last-seen.js';

// Each works on the driver's collections, never on the models, which will have moved on. Each is
// safe to run twice, since one can be cut short, and two processes can start together.
const MIGRATIONS = {
  '001-deployment': deployment,
  '002-shared-spots': sharedSpots,
  '003-unindexed-stamps': unindexedStamps,
  '004-rides': rides,
  '005-mailboxes': mailboxes,
  '006-last-seen': lastSeen,
};

/** Brings the database up to this version, and refuses one that is ahead of it. */
export async function migrate({ db }) {
  const storage = new MongoDBStorage({ collection: db.collection('migrations') });
  const unknown = (await storage.executed()).find((name) => !(name in MIGRATIONS));
  if (unknown) {
    throw new StartupError(`This database is from a newer Ski Buddy (${unknown}). Upgrade first.`);
  }

  const migrations = Object.entries(MIGRATIONS).map(([name, { up }]) => ({
    name,
    up: () => up(db),
  }));
  await new Umzug({ migrations, storage, logger: undefined }).up();
}

/** Ties the database to a mode, so that the fixed code and the samples never meet real riders. */
async function claimDeployment({ db }, mode) {
  const claimed = await db
    .collection('deployment')
    .findOneAndUpdate({ _id: 'deployment' }, [{ $set: { mode: { $ifNull: ['$mode', mode] } } }], {
      returnDocument: 'after',
    });
  if (claimed.mode !== mode) {
    throw new StartupError(
      `This database was made by "ski-buddy ${claimed.mode}", so "${mode}" will not open it.`,
    );
  }
  return claimed;
}

/** Migrates a database of this mode, and returns its `secret`. One of the other mode is not touched. */
export async function openDeployment(connection, mode) {
  const deployments = connection.db.collection('deployment');
  if (await deployments.findOne()) await claimDeployment(connection, mode);
  await migrate(connection);
  return claimDeployment(connection, mode);
}
