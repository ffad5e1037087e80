// The lines of a daily summary that count mail instead of retelling it.
import { daysBetween } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import { shorten } from '@turna/common/text';

const LONGEST_NAME = 40;
const MOST_NAMES = 3;

export const nameOf = (mail) => shorten(labelOf(mail.from), LONGEST_NAME) || 'Adsız gönderen';

export const line = (lead, rest, mails) => ({
  text: lead + rest,
  lead,
  sourceIds: mails.map((mail) => mail.id),
});

const turkishList = new Intl.ListFormat('tr');

function sendersOf(mails) {
  const names = [...new Set(mails.map(nameOf))];
  const shown = names.length > MOST_NAMES ? names.slice(0, MOST_NAMES - 1) : names;
  const more = names.length - shown.length;
  return turkishList
    .format(more > 0 ? [...shown, `${more} gönderen daha`] : shown)
    .replace(/\.$/, '');
}

const importantCount = (mails) => mails.filter((mail) => mail.priority === 'important').length;

export const bulkLine = (mails) =>
  line(`${mails.length} e-posta bekleyebilir`, `: ${sendersOf(mails)}.`, mails);

export function restLine(mails) {
  const important = importantCount(mails);
  const lead = `${mails.length} ${important === mails.length ? 'önemli ' : ''}e-posta daha`;
  const share = important > 0 && important < mails.length ? ` (${important} tanesi önemli)` : '';
  return line(lead, ` var${share}: ${sendersOf(mails)}.`, mails);
}

export function suspectLine(mails) {
  const lead = mails.length > 1 ? `${mails.length} şüpheli e-posta` : 'Şüpheli e-posta';
  const addresses = [...new Set(mails.map((mail) => mail.from.email))];
  const shown = `${addresses.slice(0, 2).join(', ')}${addresses.length > 2 ? ' ve diğerleri' : ''}`;
  return line(lead, ` (${shown}): işlem yapmadan önce göndereni telefonla doğrulayın.`, mails);
}

function dueLine(mails, today) {
  const [nearest] = mails
    .flatMap((mail) =>
      mail.todos.filter((todo) => todo.dueDate).map(({ dueDate }) => ({ dueDate, mail })),
    )
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
  if (!nearest) return null;
  const lead = nearest.dueDate < today ? 'Süresi geçen iş var' : 'En yakın son tarih';
  const day =
    ['bugün', 'yarın'][daysBetween(today, nearest.dueDate)] ??
    formatDay(nearest.dueDate, 'd MMMM EEEE');
  return line(lead, `: ${day}.`, [nearest.mail]);
}

function awaitingLine(mails) {
  const waiting = mails.filter((mail) => mail.expectsReply && !mail.answered && !mail.suspicious);
  return waiting.length > 0 ? line(sendersOf(waiting), ' yanıtınızı bekliyor.', waiting) : null;
}

function countLine(mails) {
  const important = importantCount(mails);
  if (important === mails.length)
    return line('Son 24 saatte', ` ${important} önemli e-posta geldi.`, []);
  const share = important > 0 ? `${important} tanesi önemli` : 'önemli olan yok';
  return line('Son 24 saatte', ` ${mails.length} e-posta geldi; ${share}.`, []);
}

/** At least two true lines about any day's mail, the most useful first. */
export function quietDayLines(mails, today) {
  const due = dueLine(mails, today);
  const undated = !due && line('Gelen e-postalarda', ' tarihi belli bir iş görünmüyor.', []);
  return [due, awaitingLine(mails), countLine(mails), undated].filter(Boolean);
}
