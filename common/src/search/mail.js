import { historyStart } from '../quotedHistory.js';
import { lineOfHit, openingOf } from './hits.js';

const OPENING_LINES = 30;

const namesIn = ({ attachments, from, to, cc, bcc }) => [
  ...attachments.map(({ fileName }) => fileName),
  ...[from, ...to, ...cc, ...bcc].map(({ name, email }) => `${name ?? ''} ${email}`),
];

/** All that a mail is found by. The body comes last, since only a text's beginning is indexed. */
export const searchableText = (mail) => [mail.subject, ...namesIn(mail), mail.bodyText].join('\n');

/** How a mail begins, stopping at its signature or quoted history. */
function ownOpening(bodyText) {
  const lines = bodyText.split('\n', OPENING_LINES);
  const ends = [historyStart(lines), lines.findIndex((line) => line.trim() === '--'), lines.length];
  return openingOf(lines.slice(0, Math.min(...ends.filter((end) => end > 0))).join('\n'));
}

/** A row whose `snippet` shows why it was found: a line of its body, a file's name or an address. */
export function glimpseOf({ bodyText = '', ...row }, typed) {
  const hitIn = (text) => lineOfHit(text, typed);
  const unshownHit = () =>
    hitIn([row.subject, row.from.name].join('\n')) ? undefined : namesIn(row).find(hitIn)?.trim();
  return { ...row, snippet: hitIn(bodyText) ?? unshownHit() ?? ownOpening(bodyText) };
}
