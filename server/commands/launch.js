import { SECOND } from '../../rules/index.js';
import { createServer } from '../createServer.js';
import { createLog } from '../services/log.js';
import { openDatabase } from '../services/mongo/database.js';
import { StartupError } from '../services/startupError.js';
import { dataFolderOf } from './settings.js';

const SHUTDOWN_MS = 25 * SECOND;

function explain(error, port) {
  if (error.code === 'EADDRINUSE') {
    return new StartupError(`Port ${port} is in use. Choose another with --port.`);
  }
  if (['listen', 'getaddrinfo'].includes(error.syscall)) {
    return new StartupError(`Cannot listen there (${error.message}). Check --port and HOST.`);
  }
  return error;
}

/** Starts the database and the server, and stops both in order on a signal. Returns the port. */
export async function launch({ settings, mailer, data, port, onProgress, beforeListening }) {
  const log = createLog(settings.logLevel);
  const dataDir = dataFolderOf(settings.mode, data);
  const database = await openDatabase({ uri: settings.mongodbUri, dataDir, onProgress });
  let server;
  let stopping;

  const stop = () => (stopping ??= Promise.resolve(server?.close()).finally(database.close));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      // With the database out of reach, work under way might never finish.
      setTimeout(() => process.exit(1), SHUTDOWN_MS);
      stop().then(() => process.exit(0));
    });
  }
  database.lost?.then(() => {
    if (stopping) return;
    console.error(`MongoDB stopped unexpectedly. See mongod.log in ${dataDir}.`);
    process.exit(1);
  });

  try {
    server = await createServer({ settings, database, mailer, log });
    await beforeListening?.(server.world);
    return { log, dataDir, port: await server.listen(port, settings.host) };
  } catch (error) {
    await stop();
    throw explain(error, port);
  }
}
