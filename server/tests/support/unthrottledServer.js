import pino from 'pino';

import { RATES } from '../../../rules/index.js';
import { localSettings, SAMPLE_MODERATOR, serveSettings } from '../../commands/settings.js';
import { createServer } from '../../createServer.js';
import { JOBS } from '../../jobs/index.js';
import { createLog } from '../../services/log.js';
import { openDatabase } from '../../services/mongo/database.js';
import { serveParent } from './forkedServer.js';

const SERVE = {
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  PUBLIC_URL: 'https://example.com',
  MODERATOR_EMAILS: SAMPLE_MODERATOR,
  TRUST_PROXY: '1',
};

const {
  mode = 'local',
  dataDir,
  uri,
  relay = false,
  port = 0,
  logPath = '/dev/null',
} = JSON.parse(process.argv[2]);

const mails = [];
const server = await createServer({
  settings: mode === 'serve' ? serveSettings(SERVE) : localSettings({}),
  mailer: { send: async (mail) => mails.push(mail) },
  database: { ...(await openDatabase({ dataDir, uri })), shared: relay },
  log: createLog('info', pino.destination({ dest: logPath, sync: false, minLength: 4096 })),
  rates: Object.fromEntries(
    Object.entries(RATES).map(([name, rate]) => [name, { ...rate, max: Infinity }]),
  ),
});

serveParent(await server.listen(port, '127.0.0.1'), async ({ collect, runJobs }) => {
  if (runJobs) for (const job of JOBS) await job(server.world);
  await server.world.background.settled();
  if (collect) globalThis.gc();
  return { cpu: process.cpuUsage(), memory: process.memoryUsage(), mails: mails.splice(0) };
});
