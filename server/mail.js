const SMTP_TIMEOUT_MS = 15_000;

const printMail = async ({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);

/** `sendMail({fromName, to, subject, text})`, or undefined when there is no way to send any. */
export function createMailer(settings) {
  if (!settings.smtpUrl) return settings.printMail ? printMail : undefined;

  const ownAddress = `concierge@${new URL(settings.publicUrl ?? settings.smtpUrl).hostname}`;
  const transport = {
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };

  return async ({ fromName, to, ...mail }) => {
    const { createTransport } = await import('nodemailer');
    await createTransport(transport).sendMail({
      ...mail,
      from: settings.mailFrom ?? { name: fromName, address: ownAddress },
      to: { address: to },
    });
  };
}
