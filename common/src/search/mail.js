import { historyStart } from '../quotedHistory.js';
import { hitLineFinder, openingOf } from './hits.js';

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

function snippetOf(row, hitIn) {
  const { subject, from, bodyText = '' } = row;
  const unshownHit = () =>
    hitIn([subject, from.name].join('\n')) ? undefined : namesIn(row).find(hitIn)?.trim();
  return hitIn(bodyText) ?? unshownHit() ?? ownOpening(bodyText);
}

/** Rows without their text, whose `snippet` shows why each was found: a line of it, a file's name or an address. */
export function glimpsesOf(rows, typed) {
  const hitIn = hitLineFinder(typed);
  return rows.map((row) => ({ ...row, bodyText: undefined, snippet: snippetOf(row, hitIn) }));
}
