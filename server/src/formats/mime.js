import { createHash } from 'node:crypto';
import { oneLine, shorten, storable } from '@turna/common/text';
import { parseWithWholeLetters } from './encodedWords.js';
import { contentOf, unreadableContent } from './mailContent.js';
import { hasMoreThan } from './separators.js';

const STRUCTURE_LIMITS = { maxNestingDepth: 50, maxPartCount: 1000, maxRfc822NestingDepth: 5 };
// Each of these costs the parser an object or more. 50 MB in base64 has 700,000 lines, and no markup.
const MOST_LINES = 1_000_000;
const MOST_MARKUP = 4_000_000;
const MOST_ADDRESSES = 1000;
const LONGEST_HEADER = 1000;
const LONGEST_ID = 500;
const MOST_REFERENCES = 50;
const HEADER_BLOCK_BYTES = 256 * 1024;

// Headers that tell junk, bulk and automatic mail from a person's.
const KEPT_HEADERS =
  /^(list-id|list-unsubscribe|precedence|auto-submitted|x-autoreply|x-auto-response-suppress|x-spam(-flag|-status)?)$/;
// Headers that the author wrote. The rest differ each time the same mail travels.
const AUTHORS_HEADERS =
  /^(from|to|cc|reply-to|subject|date|message-id|in-reply-to|references|content-.+)$/;

const headerText = (text = '') => shorten(oneLine(text).normalize(), LONGEST_HEADER);

const toAddresses = (entries = []) =>
  entries
    .flatMap((entry) => entry.group ?? entry)
    .slice(0, MOST_ADDRESSES)
    .map(({ name, address }) => ({
      name: headerText(name) || null,
      email: headerText(address).toLowerCase(),
    }));

const idsIn = (header = '') =>
  (storable(header).match(/<[^<>\s]+>/g) ?? []).filter((id) => id.length <= LONGEST_ID);

/** The thread's root first, the mail that this one answers last. */
function referencesOf({ references, inReplyTo }) {
  const ids = [...new Set([...idsIn(references), ...idsIn(inReplyTo)])];
  return ids.length > MOST_REFERENCES ? [ids[0], ...ids.slice(1 - MOST_REFERENCES)] : ids;
}

function headerBlockLength(raw) {
  const start = Buffer.from(raw.subarray(0, HEADER_BLOCK_BYTES)).toString('latin1');
  return start.match(/\r?\n\r?\n/)?.index ?? start.length;
}

/** Equal for two deliveries of one mail; different for two mails that merely share a Message-ID. */
function fingerprintOf(raw, { messageId, headerLines }) {
  const hash = createHash('sha256');
  const lines = headerLines.filter(({ key }) => !messageId || AUTHORS_HEADERS.test(key));
  for (const { line } of lines) hash.update(`${line}\n`);
  return hash.update(raw.subarray(headerBlockLength(raw))).digest('base64url');
}

function envelopeOf(raw, email) {
  const kept = email.headers.filter(({ key }) => KEPT_HEADERS.test(key));
  return {
    fingerprint: fingerprintOf(raw, email),
    internetId: idsIn(email.messageId)[0] ?? null,
    referenceIds: referencesOf(email),
    from: toAddresses(email.from && [email.from])[0] ?? { name: null, email: '' },
    to: toAddresses(email.to),
    cc: toAddresses(email.cc),
    writtenBcc: toAddresses(email.bcc),
    replyTo: toAddresses(email.replyTo),
    subject: headerText(email.subject),
    headers: Object.fromEntries(kept.map(({ key, value }) => [key, headerText(value)])),
    authenticationResults: email.headers
      .find(({ key }) => key === 'authentication-results')
      ?.value.slice(0, 4000),
  };
}

/** Raw bytes to everything that Turna stores of a mail. Throws on absurd structure. */
export async function parseMail(raw) {
  if (hasMoreThan(MOST_LINES, '\n', raw) || hasMoreThan(MOST_MARKUP, `<>"'&?`, raw))
    throw new Error('Too many pieces');
  const email = await parseWithWholeLetters(raw, STRUCTURE_LIMITS);
  return { ...envelopeOf(raw, email), ...(await contentOf(raw, email)) };
}

/** A mail that `parseMail` gave up on: its own headers, a line that says so, and itself as a download. */
export async function wrapUnreadableMail(raw) {
  const headersOnly = await parseWithWholeLetters(raw.subarray(0, headerBlockLength(raw)), {
    maxHeadersSize: Number.MAX_SAFE_INTEGER,
  });
  return { ...envelopeOf(raw, headersOnly), ...unreadableContent(raw) };
}
