import { addDays, daysBetween, inZone, weekdayOf } from '@turna/common/days';
import { assistantLimits } from '@turna/common/limits';
import { notFound } from '../../core/errors.js';
import { listHolidays } from '../../repositories/calendar/holidays.js';
import { findMailForAssistant } from '../../repositories/today/assessments.js';
import {
  listMailToAnswer,
  listUnansweredQuestions,
  markAsQuestion,
  markDismissed,
} from '../../repositories/today/followUps.js';
import { hint } from '../hints.js';

const { followUpDays, answerWorkingDays, listedMails } = assistantLimits;
const SATURDAY = 5;

/** The first of the last `count` working days before `today`. */
export function workingDaysBack(today, count, holidays) {
  const closed = new Set(holidays.filter(({ halfDay }) => !halfDay).map(({ date }) => date));
  let day = today;
  for (let left = count; left > 0;) {
    day = addDays(day, -1);
    if (weekdayOf(day) < SATURDAY && !closed.has(day)) left -= 1;
  }
  return day;
}

async function patienceEnds(space, { date, morning, timeZone }) {
  const holidays = await listHolidays(space, { from: addDays(date, -followUpDays), to: date });
  const daysBack = daysBetween(workingDaysBack(date, answerWorkingDays, holidays), date);
  return new Date(inZone(morning, timeZone).setHours(-24 * daysBack));
}

/** "Yanıt bekleyenler": important mail that the user has not answered, and their own open questions. */
export async function listFollowUps(space, day) {
  const within = { days: followUpDays, limit: listedMails };
  const sentBefore = await patienceEnds(space, day);
  const [toAnswer, awaited] = await Promise.all([
    listMailToAnswer(space, day.userId, within),
    listUnansweredQuestions(space, day.userId, { ...within, sentBefore }),
  ]);
  return { toAnswer, awaited };
}

/** Notes whether a mail that the user sent awaits an answer. */
export const noteQuestion = ({ db, assistant }, { orgId, messageId }) =>
  db.inSpace(orgId, async (space) => {
    const mail = await findMailForAssistant(space, messageId);
    if (mail) await markAsQuestion(space, messageId, assistant.asksQuestion(mail.text));
  });

/** Takes a mail's warning or reminder off Bugün, or puts it back. */
export const dismissFromToday = ({ db }, { orgId, userId }, messageId, { dismissed }) =>
  db.inSpace(orgId, async (space) => {
    if (!(await markDismissed(space, userId, messageId, dismissed)))
      throw notFound('İleti bulunamadı');
    hint(space, 'today', [userId]);
  });
