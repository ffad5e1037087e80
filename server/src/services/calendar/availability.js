import { isBusy, occurrencesIn } from '@turna/common/calendar/occurrences';
import { isoOf, MINUTE_MS, msAt, msOf, rangeOfDays } from '@turna/common/calendar/times';
import { addDays, weekdayOf } from '@turna/common/days';
import { workingDay } from '@turna/common/limits';
import { listEventsOf } from '../../repositories/calendar/events.js';
import { listHolidays } from '../../repositories/calendar/holidays.js';
import { answerOf } from './series.js';

const SEARCHED_DAYS = 14;
const SUGGESTIONS = 3;
const STEP_MS = 30 * MINUTE_MS;

const overlap = (left, right) => left.from < right.to && right.from < left.to;
const periodOf = ({ from, to }) => ({ start: isoOf(from), end: isoOf(to) });

/** Joined where they touch, so that not even the number of someone's meetings shows. */
function joined(stretches) {
  const result = [];
  for (const { from, to } of stretches.toSorted((left, right) => left.from - right.from)) {
    const last = result.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else result.push({ from, to });
  }
  return result;
}

/** Busy stretches by user. */
function busyTimes(entries, range) {
  const occurrences = new Map();
  const busy = new Map(entries.map(({ userId }) => [userId, []]));
  for (const series of entries) {
    if (!occurrences.has(series.id)) occurrences.set(series.id, [...occurrencesIn(series, range)]);
    const attendee = series.attendees.find(({ userId }) => userId === series.userId);
    for (const { start, end, occurrence } of occurrences.get(series.id).filter(isBusy)) {
      const declined = attendee && answerOf(series, occurrence, attendee).response === 'declined';
      const [from, to] = [start, end].map((moment) => msOf(moment, series.timeZone));
      if (!declined && from < to) busy.get(series.userId).push({ from, to });
    }
  }
  return busy;
}

function workingHours(firstDay, holidays, timeZone) {
  return Array.from({ length: SEARCHED_DAYS }, (_, count) => addDays(firstDay, count)).flatMap(
    (day) => {
      const holiday = holidays.find(({ date }) => date === day);
      if (weekdayOf(day) > 4 || (holiday && !holiday.halfDay)) return [];
      const at = (hour) => msAt(day, `${hour}:00`, timeZone);
      return {
        from: at(workingDay.startHour),
        to: at(holiday ? workingDay.halfDayEndHour : workingDay.endHour),
      };
    },
  );
}

function firstFreeTimes(hours, busy, length) {
  const found = [];
  for (const { from: opens, to: closes } of hours) {
    for (let from = opens; from + length <= closes && found.length < SUGGESTIONS; from += STEP_MS) {
      const slot = { from, to: from + length };
      if (from > Date.now() && ![...busy, ...found].some((taken) => overlap(taken, slot)))
        found.push(slot);
    }
  }
  return found;
}

/** When the asker and these colleagues are busy on `day`, and the first times from then on that suit all. */
export const readAvailability = ({ db }, actor, { userIds, day, minutes, eventId }) =>
  db.readSpace(actor.orgId, async (space) => {
    const everyone = [...new Set([actor.userId, ...userIds])];
    const searched = rangeOfDays(day, SEARCHED_DAYS, actor.timeZone);
    const entries = await listEventsOf(space, everyone, searched);
    const isMoved = ({ id, organiser }) => id === eventId && organiser.userId === actor.userId;
    const busy = busyTimes(
      entries.filter((series) => !isMoved(series)),
      searched,
    );
    const holidays = await listHolidays(space, { from: day, to: searched.days.end });

    const asked = rangeOfDays(day, 1, actor.timeZone);
    return {
      people: everyone.map((userId) => ({
        userId,
        busy: joined(busy.get(userId) ?? [])
          .filter((taken) => overlap(taken, asked))
          .map(periodOf),
      })),
      suggestions: firstFreeTimes(
        workingHours(day, holidays, actor.timeZone),
        joined([...busy.values()].flat()),
        minutes * MINUTE_MS,
      ).map(periodOf),
    };
  });
