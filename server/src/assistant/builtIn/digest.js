import { formatDay } from '@turna/common/format';
import { assistantLimits } from '@turna/common/limits';
import { labelOf } from '@turna/common/people';
import { shorten } from '@turna/common/text';
import { sentencesOf } from '../sentences.js';

const { fewestBullets, mostBullets } = assistantLimits;
const LINE_LENGTH = 150;

const line = (text, mails) => ({
  text: shorten(text, LINE_LENGTH),
  lead: text.match(/^[^:]+(?=: )/)?.[0],
  sourceIds: mails.map((mail) => mail.id),
});

function mailLine(mail) {
  const point =
    sentencesOf(mail.summary ?? '')[0] ?? (mail.subject || 'Konusuz bir e-posta gönderdi.');
  return line([labelOf(mail.from), point].filter(Boolean).join(': '), [mail]);
}

function dueLine(mails, today) {
  const dated = mails.flatMap((mail) =>
    mail.todos.filter((todo) => todo.dueDate).map((todo) => ({ ...todo, mail })),
  );
  const [nearest] = dated.sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  if (!nearest) return line('Bu e-postalarda tarihi belli bir iş görünmüyor.', []);
  const day = nearest.dueDate === today ? 'bugün' : formatDay(nearest.dueDate, 'd MMMM EEEE');
  return line(`En yakın son tarih: ${day}.`, [nearest.mail]);
}

function countLine(mails) {
  const important = mails.filter((mail) => mail.priority === 'important').length;
  const share =
    important === mails.length
      ? ''
      : `; ${important ? `${important} tanesi önemli` : 'önemli olan yok'}`;
  return line(`Son 24 saatte ${mails.length}${share ? '' : ' önemli'} e-posta geldi${share}.`, []);
}

/** A line for each leading mail and one for those that can wait; a quiet day is filled out with its facts. */
export function digest(mails, { today }) {
  const waiting = mails.filter((mail) => mail.priority === 'canWait');
  const senders = [...new Set(waiting.map((mail) => labelOf(mail.from)))].join(', ');
  const closing =
    waiting.length > 0
      ? [line(`Bekleyebilecek ${waiting.length} e-posta: ${senders}`, waiting)]
      : [];
  const leading = mails.filter((mail) => mail.priority !== 'canWait').slice(0, mostBullets - 2);

  const lines = [...leading.map(mailLine), ...closing];
  return [...lines, dueLine(mails, today), countLine(mails)].slice(
    0,
    Math.max(lines.length, fewestBullets),
  );
}
