import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which takes mail for any domain but `.invalid`. */
export async function startInbox() {
  const mails = [];
  let smtp;

  async function listen(port) {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address.endsWith('.invalid') ? new Error(`No such user: ${address}`) : null),
      onData: (stream, { envelope }, done) =>
        simpleParser(stream).then((mail) => {
          mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
          done();
        }, done),
    });
    // A sender that is killed resets its connection.
    smtp.on('error', () => {});
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    return smtp.server.address().port;
  }

  const port = await listen(0);
  const mailsTo = (email) => mails.filter(({ recipients }) => recipients.includes(email));

  return {
    /** The settings that `serve` needs, for mail to arrive here. */
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Ski Buddy <hello@example.com>',
      PUBLIC_URL: 'https://ski.example.com',
      HOST: '127.0.0.1',
      TRUST_PROXY: 'false',
      MODERATOR_EMAILS: 'moderator@example.com',
    },
    mailsTo,
    codeFor: (email) =>
      mailsTo(email)
        .map(({ subject }) => subject.match(/^\d{6}/)?.[0])
        .findLast(Boolean),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    restart: () => listen(port),
  };
}
