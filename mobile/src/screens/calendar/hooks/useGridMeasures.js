import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 700;

/**
 * The grid's sizes, shared by the rows above it. `narrow` is a week on a phone.
 * Heights grow with the system's `fontScale`, so that a block keeps room for its lines.
 */
export function useGridMeasures(columns) {
  const { width, fontScale } = useWindowDimensions();
  const isWeek = columns.length > 1;
  const narrow = isWeek && width < NARROW_BELOW;
  return {
    isWeek,
    narrow,
    fontScale,
    hourHeight: (isWeek ? 52 : 60) * fontScale,
    labelWidth: (narrow ? 30 : 56) * fontScale,
    endPadding: narrow ? 2 : 14,
  };
}
