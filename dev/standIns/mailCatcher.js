import { EventEmitter } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { listen } from '@turna/server/core/listen';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * An SMTP server on loopback that keeps what Turna sends out, and emits 'caught' for each mail.
 * To have it refuse a recipient, set an SMTP code in `refusals` under that address.
 */
export async function startMailCatcher() {
  const catcher = Object.assign(new EventEmitter(), { mails: [], refusals: new Map() });

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = catcher.refusals.get(address);
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
    onData: callbackify(async (stream, { envelope }) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const sender = envelope.mailFrom.address;
      const raw = await buffer(stream);
      const mail = {
        ...(await PostalMime.parse(raw)),
        raw,
        envelope: { sender, recipients },
        caughtAt: new Date(),
      };
      catcher.mails.push(mail);
      catcher.emit('caught', mail);
    }),
  });
  smtp.on('error', () => {});
  const port = await listen(smtp.server, { host: '127.0.0.1', port: 0 });

  return Object.assign(catcher, {
    url: `smtp://127.0.0.1:${port}`,
    mailsTo: (address) =>
      catcher.mails.filter((mail) => mail.envelope.recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
