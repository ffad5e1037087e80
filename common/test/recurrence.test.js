import fc from 'fast-check';
import { expect, test } from 'vitest';
import { KNOWN_RULE, repeatDays } from '../src/calendar/recurrence.js';
import { mondayOf } from '../src/calendar/times.js';
import { addDays, daysBetween, weekdayOf } from '../src/days.js';

const CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const dateOf = (day) => Number(day.slice(8));
const monthOf = (day) => day.slice(0, 4) * 12 + Number(day.slice(5, 7));
const placeOf = (day) => `${Math.ceil(dateOf(day) / 7)}${CODES[weekdayOf(day)]}`;
const isLastWorkday = (day) =>
  weekdayOf(day) < 5 && monthOf(addDays(day, weekdayOf(day) === 4 ? 3 : 1)) > monthOf(day);

/** Rules, each with a plain test of whether it falls on a day. */
function rulesFrom(first, every) {
  const inMonths = (day, step) => (monthOf(day) - monthOf(first)) % (every * step) === 0;
  const inWeeks = (day) => daysBetween(mondayOf(first), mondayOf(day)) % (7 * every) === 0;
  const month = `BYMONTH=${Number(first.slice(5, 7))}`;
  const each = `INTERVAL=${every}`;
  return Object.entries({
    [`DAILY;${each}`]: (day) => daysBetween(first, day) % every === 0,
    'DAILY;BYDAY=MO,TU,WE,TH,FR': (day) => weekdayOf(day) < 5,
    [`WEEKLY;${each}`]: (day) => inWeeks(day) && weekdayOf(day) === weekdayOf(first),
    [`WEEKLY;${each};BYDAY=TU,SU`]: (day) => inWeeks(day) && [1, 6].includes(weekdayOf(day)),
    [`MONTHLY;${each}`]: (day) => inMonths(day, 1) && dateOf(day) === dateOf(first),
    [`MONTHLY;${each};BYMONTHDAY=${dateOf(first)}`]: (day) =>
      inMonths(day, 1) && dateOf(day) === dateOf(first),
    [`MONTHLY;${each};BYMONTHDAY=-1`]: (day) => inMonths(day, 1) && dateOf(addDays(day, 1)) === 1,
    [`MONTHLY;${each};BYDAY=${placeOf(first)}`]: (day) =>
      inMonths(day, 1) && placeOf(day) === placeOf(first),
    [`MONTHLY;${each};BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1`]: (day) =>
      inMonths(day, 1) && isLastWorkday(day),
    [`YEARLY;${each}`]: (day) => inMonths(day, 12) && dateOf(day) === dateOf(first),
    [`YEARLY;${each};${month};BYDAY=${placeOf(first)}`]: (day) =>
      inMonths(day, 12) && placeOf(day) === placeOf(first),
  }).filter(([rule]) => KNOWN_RULE.test(`FREQ=${rule}`));
}

test('a rule gives exactly its days, however long ago its series began', () => {
  const firstDay = fc.oneof(
    fc.constantFrom('2020-02-29', '2020-01-31', '2020-12-31'),
    fc.nat(1500).map((count) => addDays('2019-01-01', count)),
  );
  fc.assert(
    fc.property(firstDay, fc.integer({ min: 1, max: 5 }), fc.nat(5000), (first, every, later) => {
      const window = Array.from({ length: 400 }, (_, count) => addDays(first, later - 20 + count));
      for (const [rule, fallsOn] of rulesFrom(first, every)) {
        const days = repeatDays({ rule: `FREQ=${rule}` }, first, {
          from: window[0],
          to: window.at(-1),
        });
        expect([...days], rule).toEqual(
          window.filter((day) => day === first || (day > first && fallsOn(day))),
        );
      }
    }),
    { numRuns: 25 },
  );
});
