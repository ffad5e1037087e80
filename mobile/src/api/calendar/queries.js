import { isoOf, mondayOf, rangeOf } from '@turna/common/calendar/times';
import { addDays, dayOf } from '@turna/common/days';
import { calendarLimits } from '@turna/common/limits';

export async function fetchRange(http, scope) {
  const items = [];
  let cursor;
  do {
    const page = await http.get('/events', {
      params: { from: isoOf(scope.from), to: isoOf(scope.to), cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { scope, items };
}

/** The whole weeks around today that are kept for reading offline. */
export function nearRange(timeZone) {
  const today = dayOf(Date.now(), timeZone);
  const monday = (days) => mondayOf(addDays(today, days));
  return rangeOf(
    monday(-calendarLimits.offlineDays),
    monday(calendarLimits.offlineDays + 7),
    timeZone,
  );
}

export const nearEventsQuery = ({ http, store }) => ({
  queryKey: ['events', 'near'],
  queryFn: () => fetchRange(http, nearRange(store.getState().account.user.timeZone)),
});

export const holidaysQuery = ({ http }) => ({
  queryKey: ['holidays'],
  queryFn: async () => (await http.get('/holidays')).items,
});
