import nodemailer from 'nodemailer';

/** Sends nodemailer messages through SMTP_URL. */
export function createSmtpRelay(settings) {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    // Otherwise the machine's own host name would show in each mail's Received line.
    name: new URL(settings.PUBLIC_URL).hostname,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 120_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return { send: (message) => transport.sendMail(message), verify: () => transport.verify() };
}
