import { createSmtpMailer } from '../services/mailer.js';
import { embeddedUriFor } from '../services/mongo/embeddedMongo.js';
import { launch } from './launch.js';
import { serveSettings } from './settings.js';

export async function runServe(options) {
  const settings = serveSettings(process.env);
  const mailer = createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom });
  const { log, port, dataDir } = await launch({
    ...options,
    settings,
    mailer,
    onProgress: console.error,
  });

  const database = settings.mongodbUri ? 'MONGODB_URI' : embeddedUriFor(dataDir);
  log.info({ port, publicUrl: settings.publicUrl, database }, 'listening');
}
