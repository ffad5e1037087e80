import { occurrencesIn } from '@turna/common/calendar/occurrences';
import { DAY_MS, isoOf, MINUTE_MS, msAt, msOf, rangeOf } from '@turna/common/calendar/times';
import { updateReminder } from '../../repositories/calendar/entries.js';
import { lockDueReminders } from '../../repositories/calendar/events.js';
import { inEverySpace } from '../accounts/organisations.js';
import { notifyOfEvent } from './notices.js';
import { eventFor } from './series.js';

const LOOK_AHEAD_MS = 8 * DAY_MS;
const GRACE_MS = 5 * MINUTE_MS;
const ALL_DAY_BEGINS = '09:00';

/** The reminders that fall after `after` and no later than `until`, as `{ at, occurrence }`. */
function remindersBetween(series, minutes, after, until) {
  const lead = minutes * MINUTE_MS;
  const range = rangeOf(isoOf(after + lead), isoOf(until + lead + 1), series.timeZone);
  return [...occurrencesIn(series, range)]
    .map((occurrence) => {
      const { allDay, start } = occurrence;
      const begins = allDay ? msAt(start, ALL_DAY_BEGINS, series.timeZone) : Date.parse(start);
      return { at: begins - lead, occurrence };
    })
    .filter(({ at }) => at > after && at <= until);
}

function goesOnAfter({ start, repeat, exceptions }, ms) {
  const starts = [
    start,
    repeat?.until,
    ...Object.values(exceptions).map(({ details }) => details?.start),
  ];
  return repeat?.until === null || starts.some((moment) => Date.parse(moment) + 2 * DAY_MS > ms);
}

/** When to look at a series again: at its next reminder or, if none is near, some days on. */
export function nextReminderAt(series, minutes, after) {
  if (minutes === null || !goesOnAfter(series, after)) return null;
  const horizon = after + LOOK_AHEAD_MS;
  return isoOf(
    Math.min(horizon, ...remindersBetween(series, minutes, after, horizon).map(({ at }) => at)),
  );
}

async function remind(space, series, now) {
  const { id, userId, reminderMinutes, remindAt, timeZone } = series;
  for (const { occurrence } of remindersBetween(series, reminderMinutes, remindAt - 1, now)) {
    const event = eventFor({ userId }, series, occurrence);
    const isOver = msOf(event.end, timeZone) + GRACE_MS < now;
    if (!isOver && event.response !== 'declined')
      await notifyOfEvent(space, [userId], 'Hatırlatma', event);
  }
  await updateReminder(space, userId, id, {
    reminderMinutes,
    remindAt: nextReminderAt(series, reminderMinutes, now),
  });
}

export const sendReminders = (context) =>
  inEverySpace(context, async (space) => {
    const now = Date.now();
    for (const series of await lockDueReminders(space, now)) await remind(space, series, now);
  });
