import { serveSettings } from '../../commands/settings.js';
import { createSmtpMailer } from '../../services/mailer.js';
import { startInbox } from './inbox.js';
import { riderFactory } from './riders.js';
import { startTestServer } from './testServer.js';

/** `startTestServer` in serve mode, with its mail going over SMTP to `inbox`. */
export async function startMailingServer({ env, ...options } = {}) {
  const inbox = await startInbox();
  const settings = { fixedCode: undefined, ...serveSettings({ ...inbox.environment, ...env }) };
  const mailer = createSmtpMailer({ smtpUrl: settings.smtpUrl, from: settings.mailFrom });
  const server = await startTestServer({ ...options, settings, mailer });
  return {
    ...server,
    ...riderFactory(server.url, inbox.codeFor),
    codeFor: inbox.codeFor,
    inbox,
    stop: () => server.stop().then(inbox.stop),
  };
}
