import { lastsADayOrMore } from '@turna/common/calendar/occurrences';
import { formatTime } from '@turna/common/format';
import { workingDay } from '@turna/common/limits';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useClock, useNow } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { HOURS, minuteOfDay } from '../dayLayout';
import { useGridMeasures } from '../hooks/useGridMeasures';
import { DayColumn } from './DayColumn';

const MOST_HOURS_ABOVE_NOW = 6;
const NOW_LABEL_HEIGHT = 18;

/** The grid opens on the working day: earlier for an early event, later to keep the present in view. */
function firstMinuteInView(columns, timeZone, nowMinute = 0) {
  const starts = columns.flatMap(({ events, range }) =>
    events
      .filter((event) => !lastsADayOrMore(event) && Date.parse(event.start) >= range.from)
      .map(({ start }) => minuteOfDay(start, timeZone)),
  );
  return Math.max(
    Math.min(workingDay.startHour * 60, ...starts),
    nowMinute - MOST_HOURS_ABOVE_NOW * 60,
  );
}

/** It opens at the `outlined` times, if any. A tap on a free hour starts an event, unless there is `onPickSlot`. */
export function HourGrid({ columns, outlined, onPickSlot }) {
  const measures = useGridMeasures(columns);
  const { hourHeight, labelWidth, endPadding, narrow, fontScale } = measures;
  const nowLabelHeight = NOW_LABEL_HEIGHT * fontScale;
  const { today, timeZone } = useClock();
  const { listEnd } = useLayout();
  const now = useNow();
  const refreshControl = usePullToRefresh('events');
  const scroller = useRef(null);
  const hasOpened = useRef(false);

  const nowMinute = columns.some(({ day }) => day === today)
    ? minuteOfDay(now, timeZone)
    : undefined;
  const nowAt = (nowMinute * hourHeight) / 60;
  const isUnderNow = (hour) => Math.abs(hour * hourHeight - nowAt) < nowLabelHeight;

  function open(_width, height) {
    if (hasOpened.current || height === 0) return;
    hasOpened.current = true;
    const wanted =
      outlined && !lastsADayOrMore(outlined) ? minuteOfDay(outlined.start, timeZone) : undefined;
    const first = Math.min(
      firstMinuteInView(columns, timeZone, wanted ?? nowMinute),
      wanted ?? Infinity,
    );
    const y = (first * hourHeight) / 60;
    scroller.current.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      className="flex-1 border-t border-divider"
      refreshControl={refreshControl}
      onContentSizeChange={open}
    >
      <View className="flex-row pt-5" style={{ paddingRight: endPadding, paddingBottom: listEnd }}>
        <View aria-hidden style={{ width: labelWidth }}>
          {HOURS.map((hour) => (
            <Text
              key={hour}
              size="meta"
              tone="textMuted"
              className="-top-2 text-center"
              style={{ height: hourHeight }}
            >
              {narrow ? hour : !isUnderNow(hour) && `${hour}:00`}
            </Text>
          ))}
          {nowMinute !== undefined && !narrow && (
            <View
              className="absolute left-2 right-0 items-center rounded-full bg-danger py-0.5"
              style={{ top: nowAt - nowLabelHeight / 2 }}
            >
              <Text size="micro" weight="bold" tone="onStatus">
                {formatTime(now, timeZone)}
              </Text>
            </View>
          )}
        </View>
        {columns.map((column) => (
          <DayColumn
            key={column.day}
            column={column}
            measures={measures}
            timeZone={timeZone}
            outlined={outlined}
            onPickSlot={onPickSlot}
            nowAt={column.day === today ? nowAt : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
}
