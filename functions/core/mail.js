/** Sends a plain-text message, so that users' text needs no escaping. */
export async function sendMail(config, { to, subject, text, replyTo }) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(config.smtpUrl);
  await transport.sendMail({ from: config.mailFrom, to, subject, text, replyTo });
}
