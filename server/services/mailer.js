import nodemailer from 'nodemailer';

const PATIENCE_MS = 10_000;

// A mailer is `{ send({ to, subject, text, headers }) }`. Mails are plain text only.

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
  send: async ({ to, subject }) => print(`To ${to}: ${subject}`),
});
