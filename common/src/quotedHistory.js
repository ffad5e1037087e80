import { fold } from './turkish.js';

const LONGEST_MARKER = 300;
const HEADER_LINES = 6;

// All of these are matched against one folded line.
const FORWARD = /^[- ]*(begin )?(forwarded message|iletilen (ileti|mesaj)|yonlendirilen ileti)/;
const SEPARATOR = /^-{2,} ?(original message|ozgun ileti|ori?jinal (mesaj|ileti)) ?-{2,}$/;
const ATTRIBUTION = /(wrote|yazdi)( ?\(.*\))? ?:$/;
const ATTRIBUTION_OPENING = /^on .*\d|\d{4}.* tarihinde/;
const NAMES_A_MAIL = /\d[:.]\d\d|\d{4}|@/;
const FROM_HEADER = /^\*?(from|kimden|gonderen) ?:/;
const DATE_HEADER = /^\*?(sent|date|tarih|gonderildi|gonderilen|gonder(il)?me tarihi) ?:/;
const SUBJECT_HEADER = /^\*?(subject|konu) ?:/;
const RULE = /^[-_]{5,}$/;

const isQuoted = (line) => line.startsWith('>');

function opensHeaders(lines, at) {
  if (!FROM_HEADER.test(lines[at])) return false;
  const next = lines.slice(at + 1, at + 1 + HEADER_LINES);
  return [DATE_HEADER, SUBJECT_HEADER].every((header) => next.some((line) => header.test(line)));
}

/** Where the "… wrote:" that ends at this line begins, since mailers wrap it; -1 if none ends here. */
function attributionEndingAt(lines, at) {
  if (!ATTRIBUTION.test(lines[at] ?? '')) return -1;
  if (!ATTRIBUTION_OPENING.test(lines[at]) && ATTRIBUTION_OPENING.test(lines[at - 1] ?? ''))
    return at - 1;
  return NAMES_A_MAIL.test(lines[at]) ? at : -1;
}

/** History that is only announced, as Outlook writes it. */
function announcedAt(lines, at) {
  if (isQuoted(lines[at])) return -1;
  if (SEPARATOR.test(lines[at])) return at;
  if (opensHeaders(lines, at)) return RULE.test(lines[at - 1] ?? '') ? at - 1 : at;
  return isQuoted(lines[at + 1] ?? '>') ? -1 : attributionEndingAt(lines, at);
}

/** Quoted lines with at most a signature after them. Quotes that are answered below stay in view. */
function closingQuote(lines) {
  const last = lines.findLastIndex(isQuoted);
  if (last < 0 || (lines[last + 1] ?? '--') !== '--') return -1;
  const before = lines.findLastIndex((line, at) => at < last && !isQuoted(line));
  const attribution = attributionEndingAt(lines, before);
  return attribution < 0 ? before + 1 : attribution;
}

function startAmong(lines) {
  const quote = closingQuote(lines);
  for (let at = 0; at < lines.length; at += 1) {
    if (FORWARD.test(at === quote ? lines[at].replace(/^> ?/, '') : lines[at])) return -1;
    const start = at === quote ? quote : announcedAt(lines, at);
    if (start >= 0) return start;
  }
  return -1;
}

/** The index of the line from which a reply only repeats earlier mail, or -1. A forwarded mail is no history. */
export function historyStart(lines) {
  const filled = lines.flatMap((line, index) => (line.trim() ? index : []));
  const start = startAmong(
    filled.map((index) => fold(lines[index].trim().slice(0, LONGEST_MARKER))),
  );
  return start > 0 ? filled[start] : -1;
}
