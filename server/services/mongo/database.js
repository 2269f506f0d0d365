import mongoose from 'mongoose';

import { StartupError } from '../startupError.js';
import { embeddedUriFor, startEmbeddedMongo } from './embeddedMongo.js';

// Nothing is acknowledged, or shown to another rider, until a failover can no longer undo it.
const DURABLE = { w: 'majority', readConcernLevel: 'majority', serverSelectionTimeoutMS: 5000 };

// MongoDB 8.0, the first whose one command can write to several collections.
const OLDEST_WIRE_VERSION = 25;

function objectionTo({ setName, msg, maxWireVersion }) {
  if (!setName && msg !== 'isdbgrid')
    return 'MONGODB_URI must name a replica set, since rules rely on transactions.';
  if (maxWireVersion < OLDEST_WIRE_VERSION)
    return 'MongoDB 8.0 or later is needed. Upgrade the one in MONGODB_URI, or the mongod on PATH.';
}

/**
 * Connects to `uri`, or else starts a MongoDB of its own in `dataDir`.
 * `shared` says whether other server processes may be using the same database.
 */
export async function openDatabase({ uri, dataDir, onProgress }) {
  const mongod = uri ? null : await startEmbeddedMongo(dataDir, onProgress);
  const connection = mongoose.createConnection(uri ?? embeddedUriFor(dataDir), DURABLE);
  await connection.asPromise().catch((error) => {
    throw new StartupError(`Cannot reach MongoDB: ${error.message}`);
  });

  async function close() {
    await connection.close();
    await mongod?.stop();
  }

  const hello = await connection.db.command({ hello: 1 });
  const objection = objectionTo(hello);
  if (objection) {
    await close();
    throw new StartupError(objection);
  }

  return { connection, shared: !mongod, lost: mongod?.exited, close };
}
