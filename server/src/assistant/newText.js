import { fold } from '@turna/common/turkish';

const LONGEST_TEXT = 20_000;
const LONGEST_FORMULA = 60;

// All of these are matched against one folded line.
const HISTORY_STARTS = [
  /^-{2,} ?(original message|forwarded message|ozgun ileti|orijinal mesaj|iletilen ileti)/,
  /^(from|kimden|gonderen): /,
  /(sunu yazdi|sunlari yazdi|wrote):$/,
];
const FOOTER_STARTS = [
  /^--$/,
  /^(sent from my|get outlook for) /,
  /^\S+( \S+)?(dan|den) gonderildi$/,
  /^(bu e-?posta|bu ileti|this e-?mail|this message) .*(gizli|confidential)/,
];
const CLOSING =
  /^(saygilarim(iz)?la|saygilar|sevgiler|selamlar|iyi (calismalar|gunler)( dilerim)?|(best|kind) regards|regards|sincerely)[,.!]?$/;
const GREETING =
  /^(merhaba|selam|sayin|degerli|gunaydin|dear|hi|hello)\b[^.!?]*,$|^(\S+ ){0,3}(merhaba|merhabalar|selam|selamlar|gunaydin|bey|hanim)[,!]?$/;

/** What the sender wrote this time: no quoted history, greeting, signature or disclaimer. */
export function newTextOf(text) {
  const kept = [];
  for (const line of text.slice(0, LONGEST_TEXT).split('\n')) {
    const folded = fold(line).trim();
    const isFormula = (pattern) => folded.length <= LONGEST_FORMULA && pattern.test(folded);
    if ([...HISTORY_STARTS, ...FOOTER_STARTS].some((pattern) => pattern.test(folded))) break;
    if (kept.length > 0 && isFormula(CLOSING)) break;
    const opensMail = kept.length === 0 && (folded === '' || isFormula(GREETING));
    if (!opensMail && !folded.startsWith('>')) kept.push(line.trimEnd());
  }
  return kept.join('\n').trim();
}
