// Real mailers cut a letter in two between encoded words (RFC 2047), or leave one unescaped inside
// a word. postal-mime garbles both, and keeps no undecoded form of a file name.
import libmime from 'libmime';
import PostalMime from 'postal-mime';

const WORD = String.raw`=\?[\w-]{1,40}\?[bq]\?[^?\r\n]{0,1000}\?=`;
const RUN_OF_WORDS = new RegExp(String.raw`${WORD}(?:\s{0,80}${WORD}){0,100}`, 'gi');
const GARBLED = /[\ufffdÃ]/;

const escapeBytes = (words) =>
  words.replace(/[\x80-\xff]/g, (byte) => `=${byte.charCodeAt(0).toString(16)}`);

const asOneWord = (words) =>
  `=?utf-8?B?${Buffer.from(libmime.decodeWords(escapeBytes(words))).toString('base64')}?=`;

const mended = (raw) =>
  Buffer.from(Buffer.from(raw).toString('latin1').replace(RUN_OF_WORDS, asOneWord), 'latin1');

const namesIn = ({ subject, from, to, cc, bcc, replyTo, attachments }) => ({
  subject,
  from,
  to,
  cc,
  bcc,
  replyTo,
  fileNames: attachments.map(({ filename }) => filename),
});

/** `PostalMime.parse`. If a name or the subject comes out garbled, they alone are read from a mended copy. */
export async function parseWithWholeLetters(raw, options) {
  const email = await PostalMime.parse(raw, options);
  if (!GARBLED.test(JSON.stringify(namesIn(email)))) return email;
  const { fileNames, ...names } = namesIn(await PostalMime.parse(mended(raw), options));
  const attachments = email.attachments.map((part, at) => ({ ...part, filename: fileNames[at] }));
  return { ...email, ...names, attachments };
}
