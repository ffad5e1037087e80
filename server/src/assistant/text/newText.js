import { wordLists } from './phrases.js';
import { foldInPlace, wordsOf } from './words.js';

const {
  historyStart,
  forwardMark,
  headerLine,
  deviceLine,
  disclaimer,
  closing,
  thanks,
  postscript,
} = wordLists('layout');

const LONGEST_TEXT = 20_000;
const MOST_LINES = 600;
const LONGEST_SIGNATURE_LINE = 70;

const linesOf = (text) =>
  text
    .slice(0, LONGEST_TEXT)
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .split('\n', MOST_LINES)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .map((line) => ({ text: line, folded: foldInPlace(line) }));

const textOf = (lines) =>
  lines
    .map((line) => line.text)
    .join('\n')
    .trim();

const unruled = ({ folded }) => folded.replace(/^[-_*=> ]+/, '');

function startsHistory(line, at, lines) {
  const words = unruled(line);
  if (line.folded.startsWith('>')) return false;
  if (historyStart.opens(words) || forwardMark.opens(words)) return words.length < 50;
  if (/(yazdi|wrote|schrieb.{0,80}) ?:$/.test(words))
    return /[\d@]/.test(words) || words.length < 20;
  const nextIsHeader = lines.slice(at + 1, at + 3).some((next) => headerLine.opens(unruled(next)));
  return /^(from|kimden|gonderen|von) ?:/.test(words) && nextIsHeader;
}

/** Where the history starts. "On … wrote:" may be wrapped over two lines. */
function historyIndex(lines) {
  const at = lines.findIndex(startsHistory);
  if (at < 0) return lines.length;
  const isWrapped =
    lines[at].folded.endsWith(':') && /\d{4}.*\d:\d\d/.test(lines[at - 1]?.text.slice(0, 200));
  return isWrapped ? at - 1 : at;
}

const isOnly = (list, { text, folded }) =>
  text.length <= LONGEST_SIGNATURE_LINE &&
  list.opens(folded) &&
  !/(^| )(\p{Ll}{3}|\d)/u.test(closing.cutFrom(thanks.cutFrom(text)));

const isProse = ({ text, folded }) =>
  /\p{Ll}{2} \p{Ll}+ \p{Ll}+[.?!]$|\?$/u.test(text.slice(-60)) && !disclaimer.isIn(folded);

function signatureIndex(lines, senderName) {
  const names = wordsOf(senderName).map((word) => word.key);
  const isName = ({ text }) =>
    text.length <= LONGEST_SIGNATURE_LINE &&
    /\p{L}\.?$/u.test(text) &&
    wordsOf(text.split(/[,|·]/)[0]).every((word) => names.includes(word.key));

  const opening = lines.findIndex((line) => line.text);
  const message = lines.findIndex((line) => /[^,]$/.test(line.text) && line.text.includes(' '));
  const at = lines.findIndex((line, index) => {
    if (line.text === '--' || deviceLine.is(line.folded)) return true;
    if (index <= opening || !line.text) return false;
    if (disclaimer.opens(unruled(line))) return index > message;
    if (isOnly(closing, line)) return index > message;
    return (
      (isOnly(thanks, line) || isName(line)) &&
      index > message &&
      !lines.slice(index + 1, index + 3).some(isProse)
    );
  });
  return at < 0 ? lines.length : at;
}

function ownPartOf(lines, senderName) {
  const own = lines.slice(0, historyIndex(lines)).filter((line) => !line.text.startsWith('>'));
  const end = signatureIndex(own, senderName);
  const afterthoughts = own.slice(end).filter((line) => postscript.opens(line.folded));
  return {
    text: [own.slice(0, end), afterthoughts].map(textOf).join('\n\n').trim(),
    footer: textOf(own.slice(end)),
  };
}

/**
 * Takes a body apart: `text` is what the sender wrote this time, `footer` the signature and
 * disclaimers under it, and `quoted` the text of the mail that it answers or forwards.
 */
export function partsOf(body, senderName) {
  const lines = linesOf(body);
  const start = historyIndex(lines);
  const history = lines
    .filter((line, at) => at > start || line.text.startsWith('>'))
    .map((line) => line.text.replace(/^> ?/, ''));
  const earlier = linesOf(history.join('\n'));
  const afterHeaders = earlier.findIndex((line) => line.text && !headerLine.opens(unruled(line)));
  return {
    ...ownPartOf(lines, senderName ?? ''),
    quoted: afterHeaders < 0 ? '' : ownPartOf(earlier.slice(afterHeaders), '').text,
  };
}
