import { rangeOfDays, touches } from '@turna/common/calendar/times';
import { addDays } from '@turna/common/days';
import { useMemo } from 'react';
import { useHolidays, useWeekEvents } from '../../../api/calendar/hooks';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';

const EMPTY_WEEKEND_SHARE = 0.55;

/** The week's query, and for each day `{ day, range, events, holiday, share }`; `share` is of the width. */
export function useWeek(monday) {
  const query = useWeekEvents(monday);
  const holidays = useHolidays();
  const { timeZone } = useClock();
  const { wide } = useLayout();
  const columns = useMemo(
    () =>
      Array.from({ length: 7 }, (_, weekday) => {
        const day = addDays(monday, weekday);
        const range = rangeOfDays(day, 1, timeZone);
        const events = query.data?.filter((event) => touches(event, range)) ?? [];
        const holiday = holidays.find(({ date }) => date === day);
        const shrinks = !wide && weekday > 4 && events.length === 0 && !holiday;
        return { day, range, events, holiday, share: shrinks ? EMPTY_WEEKEND_SHARE : 1 };
      }),
    [monday, query.data, holidays, timeZone, wide],
  );
  return { query, columns };
}
