import { timesOn } from '@turna/common/calendar/occurrences';
import { DAY_MS, isoOf } from '@turna/common/calendar/times';
import { calendarLimits } from '@turna/common/limits';
import { idTaken } from '../../core/errors.js';
import { deleteEntries, insertEntries } from '../../repositories/calendar/entries.js';
import { upsertEvents } from '../../repositories/calendar/events.js';
import { hint } from '../hints.js';
import { nextReminderAt } from './reminders.js';
import { memberIdsOf } from './series.js';

/** The time within which all occurrences lie, with a day to spare for all-day ones in any zone. */
function reachOf(series) {
  const { repeat, exceptions } = series;
  const stretches = [
    series,
    repeat?.until && timesOn(series, repeat.until),
    ...Object.values(exceptions).map(({ details }) => details),
  ].filter(Boolean);
  const edge = (side, pick) => pick(...stretches.map((stretch) => Date.parse(stretch[side])));
  return {
    firstAt: isoOf(edge('start', Math.min) - DAY_MS),
    lastAt: repeat && !repeat.until ? 'infinity' : isoOf(edge('end', Math.max) + DAY_MS),
  };
}

function entriesOf(series, earlier) {
  if (series.cancelled) return [];
  const reach = reachOf(series);
  const now = Date.now();
  const usual = { reminderMinutes: series.allDay ? null : calendarLimits.usualReminderMinutes };
  return memberIdsOf(series).map((userId) => {
    const { reminderMinutes, remindAt } = earlier.get(series.id + userId) ?? usual;
    // A reminder that is due but not yet sent stays due.
    const after = Math.min(now, (remindAt ?? Infinity) - 1);
    return {
      ...reach,
      eventId: series.id,
      userId,
      reminderMinutes,
      remindAt: nextReminderAt(series, reminderMinutes, after),
    };
  });
}

/** The one way to write events: stores them, sets whose calendars they stand in, and tells those users' apps. */
export async function saveEvents(space, list) {
  if ((await upsertEvents(space, list)) < list.length) throw idTaken();
  const removed = await deleteEntries(
    space,
    list.map(({ id }) => id),
  );
  const earlier = new Map(removed.map((entry) => [entry.eventId + entry.userId, entry]));
  const entries = list.flatMap((series) => entriesOf(series, earlier));
  await insertEntries(space, entries);
  const userIds = [
    ...list.map(({ ownerId }) => ownerId),
    ...[...removed, ...entries].map(({ userId }) => userId),
  ];
  hint(space, 'events', [...new Set(userIds)]);
}
