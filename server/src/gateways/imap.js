import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { mailLimits } from '@turna/common/limits';
import { ImapFlow } from 'imapflow';
import ipaddr from 'ipaddr.js';

const LISTED_AT_ONCE = 200;
const BYTES_AT_ONCE = 4 * 1024 * 1024;
const BY_UID = { uid: true };

/** What went wrong with the old host. `code` is one of those that `codeOf` and `addressOf` name. */
export class ImapFailure extends Error {
  name = 'ImapFailure';

  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
  }
}

function codeOf({ code, authenticationFailed, serverResponseCode, responseStatus, tlsFailed }) {
  if (['UNAVAILABLE', 'LIMIT', 'INUSE'].includes(serverResponseCode)) return 'refused';
  if (authenticationFailed) return 'wrongPassword';
  if (code === 'CERT_HAS_EXPIRED') return 'expiredCertificate';
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') return 'misnamedCertificate';
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) return 'untrustedCertificate';
  if (tlsFailed || /^ERR_SSL/.test(code)) return 'noTls';
  if (code === 'ENOTFOUND') return 'unknownHost';
  return responseStatus ? 'refused' : 'unreachable';
}

function fail(error) {
  throw new ImapFailure(codeOf(error), error);
}

async function addressOf({ host, security }, allowedNetworks) {
  // IPv4 first: many servers have an IPv6 address but no route.
  const { address } = await lookup(host, { order: 'ipv4first' }).catch(fail);
  const ip = ipaddr.process(address);
  if (allowedNetworks.some(([base, bits]) => base.kind() === ip.kind() && ip.match(base, bits)))
    return address;
  if (ip.range() !== 'unicast') throw new ImapFailure('privateAddress');
  if (security === 'none') throw new ImapFailure('unencrypted');
  return address;
}

const isTooLarge = ({ size }) => size > mailLimits.incomingBytes;

function inBatches(listed) {
  const batches = [];
  let bytes = Infinity;
  for (const mail of listed) {
    bytes += mail.size ?? BYTES_AT_ONCE;
    if (bytes > BYTES_AT_ONCE) {
      batches.push([]);
      bytes = mail.size ?? BYTES_AT_ONCE;
    }
    batches.at(-1).push(mail);
  }
  return batches;
}

function sessionOn(client) {
  async function fetchEach(uids, query) {
    const found = new Map(uids.map((uid) => [uid, { uid }]));
    const rows = uids.length > 0 ? await client.fetchAll(uids, query, BY_UID).catch(fail) : [];
    // A cut-off answer must not pass for mail that is gone.
    if (!client.usable) throw new ImapFailure('unreachable');
    // A flag that another program changes meanwhile comes as one more row.
    for (const row of rows) if (found.has(row.uid)) Object.assign(found.get(row.uid), row);
    return found;
  }

  return {
    listFolders: () => client.list().catch(fail),

    /** Opens the folder read-only, and resolves to its UIDVALIDITY. */
    examine: async (path) =>
      String((await client.mailboxOpen(path, { readOnly: true }).catch(fail)).uidValidity),

    async listUidsAfter(lastUid) {
      if (client.mailbox.exists === 0) return [];
      const uids = await client.search({ uid: `${lastUid + 1}:*` }, BY_UID).catch(fail);
      if (!uids) throw new ImapFailure('refused');
      // "n:*" always matches the last mail, even when that is below n.
      return uids.filter((uid) => uid > lastUid).sort((left, right) => left - right);
    },

    /** One `{ uid, flags, internalDate, tooLarge, raw }` for each uid, in order. `raw` can be missing. */
    async *readMails(uids) {
      for (let at = 0; at < uids.length; at += LISTED_AT_ONCE) {
        const wanted = uids.slice(at, at + LISTED_AT_ONCE);
        const listed = await fetchEach(wanted, { flags: true, internalDate: true, size: true });
        for (const batch of inBatches(listed.values())) {
          const fitting = batch.filter((mail) => !isTooLarge(mail)).map(({ uid }) => uid);
          const bodies = await fetchEach(fitting, { source: true });
          for (const mail of batch)
            yield { ...mail, tooLarge: isTooLarge(mail), raw: bodies.get(mail.uid)?.source };
        }
      }
    },

    close: () => client.close(),
  };
}

/** Reads mailboxes at other hosts, and has no command that writes. */
export const createImapReader = (allowedNetworks) => ({
  async connect(account) {
    const { host, port, security, username, password } = account;
    const client = new ImapFlow({
      // The address that was checked, since a second look-up could give another.
      host: await addressOf(account, allowedNetworks),
      servername: isIP(host) ? undefined : host,
      port,
      secure: security === 'tls',
      doSTARTTLS: security === 'starttls',
      auth: { user: username, pass: password },
      clientInfo: { name: 'Turna', version: false, vendor: false, 'support-url': false },
      logger: false,
      disableAutoIdle: true,
      connectionTimeout: 15_000,
      greetingTimeout: 10_000,
      // Exchange only estimates sizes, so a mail can be larger than it was listed as.
      maxLiteralSize: 2 * mailLimits.incomingBytes,
    });
    // The command under way fails too, and tells the cause.
    client.on('error', () => {});
    await client.connect().catch((error) => {
      client.close();
      fail(error);
    });
    return sessionOn(client);
  },
});
