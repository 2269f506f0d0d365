import mongoose from 'mongoose';

import { StartupError } from '../startupError.js';
import { embeddedUriFor, startEmbeddedMongo } from './embeddedMongo.js';

// Nothing is acknowledged, or shown to another rider, until a failover can no longer undo it.
const DURABLE = { w: 'majority', readConcernLevel: 'majority', serverSelectionTimeoutMS: 5000 };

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

  const hello = await connection.db.command({ hello: 1 });
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    await connection.close();
    throw new StartupError(
      'MONGODB_URI must name a replica set, since rules rely on transactions.',
    );
  }

  return {
    connection,
    shared: !mongod,
    lost: mongod?.exited,
    async close() {
      await connection.close();
      await mongod?.stop();
    },
  };
}
