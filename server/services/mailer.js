import nodemailer from 'nodemailer';

const PATIENCE_MS = 10_000;

// A mailer is `{ send({ to, subject, text, html, headers }) }`.

/** Whether the mail server has refused the recipient for good, so that trying again is no use. */
export const isAddressRejected = ({ command, responseCode }) =>
  command === 'RCPT TO' && responseCode >= 500;

export function createSmtpMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from },
  );
  return { send: (mail) => transport.sendMail(mail) };
}

export const createTerminalMailer = (print) => ({
  send: async ({ to, subject, text }) =>
    print(`To ${to}: ${subject}\n${text.replace(/^|\n+/g, '\n    ')}\n`),
});
