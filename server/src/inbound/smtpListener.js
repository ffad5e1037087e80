import { domainToASCII } from 'node:url';
import { callbackify } from 'node:util';
import { mailLimits } from '@turna/common/limits';
import { SMTPServer } from 'smtp-server';
import { listen } from '../core/listen.js';
import { deliverMail, findRecipient } from '../services/mail/delivery.js';

const MOST_CONNECTIONS = 100;
const MOST_RECIPIENTS = 1000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const SHUTDOWN_GRACE_MS = 5000;

const reply = (responseCode, message) => Object.assign(new Error(message), { responseCode });

// The library hands an international domain over in Unicode; an organisation's is kept as xn--.
const withAsciiDomain = (address) => address.replace(/(?<=@).+/, (domain) => domainToASCII(domain));

async function readMail(stream) {
  let chunks = [];
  for await (const chunk of stream) {
    // SMTP allows a refusal only after the last byte, so the excess is read and dropped.
    if (stream.sizeExceeded) chunks = [];
    else chunks.push(chunk);
  }
  if (stream.sizeExceeded) throw reply(552, 'Message is larger than this server accepts');
  return Buffer.concat(chunks);
}

/** The SMTP door, for the mail gateway. It takes mail for this server's mailboxes and never relays. */
export async function startInbound(context) {
  const { settings, log } = context;
  const mailboxes = new WeakMap();

  // Any fault of ours is a 451, so that the gateway keeps the mail and tries again.
  const step = (work) =>
    callbackify((...given) =>
      work(...given).catch((err) => {
        if (err.responseCode) throw err;
        log.error({ err }, 'incoming mail could not be stored');
        throw reply(451, 'Message cannot be stored now, try again later');
      }),
    );

  const smtp = new SMTPServer({
    name: new URL(settings.PUBLIC_URL).hostname,
    banner: 'Turna',
    size: mailLimits.incomingBytes,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The gateway has accepted the mail already, so refusing its sender's spelling would lose it.
    lenientAddressParsing: true,
    greetingDelay: 0,
    maxClients: MOST_CONNECTIONS,
    socketTimeout: IDLE_TIMEOUT_MS,
    closeTimeout: SHUTDOWN_GRACE_MS,

    onRcptTo: step(async (recipient, { envelope }) => {
      if (envelope.rcptTo.length >= MOST_RECIPIENTS) throw reply(452, 'Too many recipients');
      const mailbox = await findRecipient(context, withAsciiDomain(recipient.address));
      if (!mailbox) throw reply(550, 'No such mailbox here');
      if (mailbox.full) throw reply(452, 'Mailbox is full');
      mailboxes.set(recipient, mailbox);
    }),

    onData: step(async (stream, { envelope }) => {
      const recipients = envelope.rcptTo.map((recipient) => mailboxes.get(recipient));
      const raw = await readMail(stream);
      const returnPath = envelope.mailFrom.address;
      await deliverMail(context, { raw, recipients, returnPath, origin: 'smtp' });
      log.info({ bytes: raw.length, recipients: recipients.length }, 'mail stored');
      return 'Stored';
    }),
  });
  smtp.on('error', (err) => log.debug({ err }, 'an SMTP connection failed'));

  const address = {
    host: settings.INBOUND_HOST,
    port: settings.INBOUND_PORT,
    setting: 'INBOUND_PORT',
  };
  return {
    port: await listen(smtp.server, address),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
