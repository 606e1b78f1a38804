import addressparser from 'nodemailer/lib/addressparser';

const SMTP_TIMEOUT_MS = 15_000;

const printMail = async ({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);

/** Leaves out the error's own words, which can quote the guest's address. */
export const logMailFailure = (log, error, what) =>
  log.error(
    { cause: error.code, during: error.command, smtpStatus: error.responseCode },
    `${what} was not sent: check that the mail server in SMTP_URL is up and accepts MAIL_FROM`,
  );

/** `sendMail({fromName, to, subject, text})`, or undefined when there is no way to send any. */
export function createMailer(settings, status = {}) {
  if (!settings.smtpUrl) return settings.printMail ? printMail : undefined;

  const ownAddress = `concierge@${new URL(settings.publicUrl ?? settings.smtpUrl).hostname}`;
  const [sender] = addressparser(settings.mailFrom ?? ownAddress);
  const transport = {
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };

  return async ({ fromName, to, ...mail }) => {
    const { createTransport } = await import('nodemailer');
    const sending = createTransport(transport).sendMail({
      ...mail,
      from: { name: sender.name || fromName, address: sender.address },
      to: { address: to },
    });
    status.isFailing = await sending.then(
      () => false,
      () => true,
    );
    await sending;
  };
}
