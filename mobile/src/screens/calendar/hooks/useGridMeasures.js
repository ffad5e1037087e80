import { useLayout } from '../../../hooks/useLayout';

/** The grid's sizes, shared by the rows above it. `narrow` is a week on a phone. */
export function useGridMeasures(columns) {
  const isWeek = columns.length > 1;
  const narrow = !useLayout().wide && isWeek;
  return {
    isWeek,
    narrow,
    hourHeight: isWeek ? 52 : 60,
    labelWidth: narrow ? 30 : 56,
    endPadding: narrow ? 2 : 14,
  };
}
