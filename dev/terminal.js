import { oneLine, shorten } from '@turna/common/text';
import { DEMO_PASSWORD, featuredLogins } from './demo/companies.js';

export function printWelcome({ PUBLIC_URL, DESK_PORT, INBOUND_PORT, METRO_PORT }, { lan }) {
  const addresses = [
    ['App', `${PUBLIC_URL}/app/`],
    ['Admin panel (as Burak)', `${PUBLIC_URL}/panel/`],
    ['Account page', `${PUBLIC_URL}/panel/hesap`],
    ['Logins, codes, test mail', `http://localhost:${DESK_PORT}`],
    ['Mail in (SMTP)', `127.0.0.1:${INBOUND_PORT}`],
    ...(lan ? [['Expo Go', `exp://${new URL(PUBLIC_URL).hostname}:${METRO_PORT}`]] : []),
  ];
  const table = (rows) => rows.map(([left, right]) => `  ${left.padEnd(32)}${right}`).join('\n');

  console.log(`
Turna is running. Ctrl-C stops it.

${table(addresses)}

Every login's password is ${DEMO_PASSWORD}. Sign-in codes appear below.

${table(featuredLogins.map(({ email, note }) => [email, note]))}
`);
}

export function printCaught({ mail, sms }) {
  mail.on('caught', ({ envelope, subject, text = '' }) =>
    console.log(
      `Mail to ${envelope.recipients.join(', ')}: ${shorten(oneLine(`${subject} · ${text}`), 90)}`,
    ),
  );
  sms.on('caught', ({ to, text }) => console.log(`SMS to ${to}: ${text}`));
}
