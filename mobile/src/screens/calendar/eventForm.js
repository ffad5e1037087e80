// Between an event and the editor's values. The editor holds times as the user's clock shows them,
// and the last day of an all-day event as its end.
import { lengthOf } from '@turna/common/calendar/occurrences';
import { isoOf, MINUTE_MS, msAt } from '@turna/common/calendar/times';
import { addDays, dayOf, daysBetween } from '@turna/common/days';
import { formatTime } from '@turna/common/format';
import { eventFields, eventTimes } from '@turna/common/schemas/calendar';
import { day as dayText } from '@turna/common/schemas/fields';
import { z } from 'zod';

const HOUR_MS = 60 * MINUTE_MS;
const MORNING = ['09:00', '10:00'];

export const onClock = (instant, timeZone) => ({
  day: dayOf(instant, timeZone),
  time: formatTime(instant, timeZone),
});

/** An hour from the asked day and time; without a time, from the next full hour or that morning. */
export function firstTimes({ day, time }, timeZone) {
  const asked = dayText.safeParse(day).data;
  const nextHour = onClock(Date.now() + HOUR_MS, timeZone);
  const today = dayOf(Date.now(), timeZone);
  let start = msAt(nextHour.day, `${nextHour.time.slice(0, 2)}:00`, timeZone);
  if (z.iso.time().safeParse(time).success) start = msAt(asked ?? today, time, timeZone);
  else if (asked && asked !== today) start = msAt(asked, MORNING[0], timeZone);
  return { allDay: false, start: isoOf(start), end: isoOf(start + HOUR_MS) };
}

export function timesOf({ allDay, start, end, rule, until }, timeZone) {
  const instantOf = ({ day, time }) => isoOf(msAt(day, time, timeZone));
  return {
    allDay,
    start: allDay ? start.day : instantOf(start),
    end: allDay ? addDays(end.day, 1) : instantOf(end),
    repeat: rule ? { rule, until } : null,
  };
}

/** Moving the start takes the end along. */
export function withTimeChange(when, change, timeZone) {
  const { start } = change;
  if (!start) return { ...when, ...change };
  const length = lengthOf(timesOf(when, timeZone));
  if (length <= 0) return { ...when, start };
  const end = when.allDay
    ? { ...when.end, day: addDays(start.day, daysBetween(when.start.day, when.end.day)) }
    : onClock(msAt(start.day, start.time, timeZone) + length, timeZone);
  return { ...when, start, end };
}

export function valuesOf(event, timeZone) {
  const { title, location, notes, attendees, allDay, start, end, occurrence } = event;
  const repeat = occurrence ? null : event.repeat;
  return {
    title,
    location: location ?? '',
    notes: notes ?? '',
    attendees: attendees.map(({ name, email }) => ({ email, name })),
    when: {
      allDay,
      busy: event.busy,
      start: allDay ? { day: start, time: MORNING[0] } : onClock(start, timeZone),
      end: allDay ? { day: addDays(end, -1), time: MORNING[1] } : onClock(end, timeZone),
      rule: repeat?.rule ?? '',
      until: repeat?.until ?? null,
    },
  };
}

export const formSchema = (timeZone) =>
  eventFields.pick({ title: true, location: true, notes: true, attendees: true }).extend({
    when: z.any().superRefine((when, context) => {
      const { error } = eventTimes.safeParse({ ...timesOf(when, timeZone), timeZone });
      if (error) context.addIssue(error.issues[0].message);
    }),
  });

/** The API's fields for these values; given the values `before`, only those that differ. */
export function changesOf(values, before, timeZone) {
  const groupsOf = ({ when, title, location, notes, attendees }) => {
    const { repeat, ...times } = timesOf(when, timeZone);
    return [
      times,
      { repeat },
      { busy: when.busy },
      { title },
      { location },
      { notes },
      { attendees },
    ];
  };
  const unchanged = before ? groupsOf(before).map((group) => JSON.stringify(group)) : [];
  return Object.assign(
    {},
    ...groupsOf(values).filter((group) => !unchanged.includes(JSON.stringify(group))),
  );
}
