import { createSmtpMailer } from '../services/mailer.js';
import { launch } from './launch.js';
import { serveSettings } from './settings.js';

export async function runServe(options) {
  const settings = serveSettings(process.env);
  const mailer = createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom });
  const { log, port } = await launch({ ...options, settings, mailer, onProgress: console.error });

  if (settings.moderatorEmails.length === 0) log.warn('nobody reads reports: set MODERATOR_EMAILS');
  log.info({ port, publicUrl: settings.publicUrl }, 'listening');
}
