import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { localSettings } from '../../commands/settings.js';
import { createServer } from '../../createServer.js';
import { JOBS } from '../../jobs/index.js';
import { createLog } from '../../services/log.js';
import { openDatabase } from '../../services/mongo/database.js';
import { embeddedUriFor } from '../../services/mongo/embeddedMongo.js';
import { createTestClock } from './clock.js';
import { riderFactory } from './riders.js';

export const scratchFolder = () => mkdtemp(join(tmpdir(), 'ski-buddy-'));
export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/**
 * The real server on a mongod of its own, in local mode unless `settings` say otherwise.
 * `now` starts the clock elsewhere, `samples` adds the sample riders, and `uri` joins a database
 * that is already running. Mails land in `mails` and log lines in `logs`.
 */
export async function startTestServer({ now, settings, rates, samples, uri, mailer, clock } = {}) {
  const dataDir = uri ? undefined : await scratchFolder();
  const database = await openDatabase({ uri, dataDir });
  const mails = [];
  const logs = [];

  function write(line) {
    logs.push(line);
    if (line.includes('"a call failed"') || line.includes('"background work')) console.error(line);
  }

  const server = await createServer({
    settings: { ...localSettings({}), ...settings },
    database,
    mailer: mailer ?? { send: async (mail) => mails.push(mail) },
    log: createLog('info', { write }),
    clock: clock ?? createTestClock(now),
    rates,
  });
  const { world } = server;
  if (samples) await (await import('../../samples/index.js')).seedSamples(world, () => {});
  const url = `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`;
  const codeFor = (email) =>
    world.settings.fixedCode ?? mails.findLast(({ to }) => to === email).subject.match(/\d{6}/)[0];

  return {
    url,
    uri: uri ?? embeddedUriFor(dataDir),
    dataDir,
    world,
    db: database.connection.models,
    clock: world.clock,
    mails,
    logs,
    codeFor,
    ...riderFactory(url, codeFor),

    /** Waits for alerts, mails and other work that follows a call. */
    settled: () => world.background.settled(),

    async runJobs() {
      for (const job of JOBS) await job(world);
    },

    /** Every document of every collection, as JSON by collection name. */
    async dump() {
      const collections = await database.connection.db.collections();
      const read = async (one) => [one.collectionName, JSON.stringify(await one.find().toArray())];
      return Object.fromEntries(await Promise.all(collections.map(read)));
    },

    async stop() {
      await server.close();
      await database.close();
      if (dataDir) await removeFolder(dataDir);
    },
  };
}
