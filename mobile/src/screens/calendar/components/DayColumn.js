import { useNavigation } from '@react-navigation/native';
import { formatDay } from '@turna/common/format';
import { workingDay } from '@turna/common/limits';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { keyOfEvent } from '../../../components/events/looks';
import { Tap } from '../../../components/Tap';
import { calendarText } from '../../../strings/calendar';
import { useTheme } from '../../../theme/ThemeProvider';
import { HOURS, layOutDay } from '../dayLayout';
import { EventBlock } from './EventBlock';

const STEP_IN = 12;

function Hatching({ holiday: { date, halfDay }, hourHeight }) {
  const { colors } = useTheme();
  const top = halfDay ? workingDay.halfDayEndHour * hourHeight : 0;
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0" style={{ top }}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={`hatch-${date}`} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path d="M0 10 10 0" stroke={colors.danger} strokeOpacity={0.25} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#hatch-${date})`} />
      </Svg>
    </View>
  );
}

const EmptySlots = memo(function Slots({ day, hourHeight, onPick }) {
  const navigation = useNavigation();
  const pick = onPick ?? ((slot) => navigation.navigate('EventEditor', slot));
  const labelOf = onPick ? calendarText.startAt : calendarText.newAt;
  const date = formatDay(day, 'd MMMM');
  return HOURS.map((hour) => (
    <Tap
      key={hour}
      feedback="row"
      tabIndex={-1}
      label={labelOf(date, `${hour}:00`)}
      className="border-t border-divider"
      style={{ height: hourHeight }}
      onPress={() => pick({ day, time: `${hour}:00` })}
    />
  ));
});

const laneOf = ({ lane, lanes }) => ({
  width: `${100 / lanes}%`,
  left: `${(100 * lane) / lanes}%`,
});

export function DayColumn({
  column: { day, range, events, holiday, share },
  measures,
  timeZone,
  nowAt,
  outlined,
  onPickSlot,
}) {
  const { hourHeight, isWeek, narrow } = measures;
  const pixelsOf = (minutes) => (minutes * hourHeight) / 60;
  const blocks = layOutDay(events, range, { timeZone, sharedWithin: isWeek ? 60 : Infinity });
  const outline =
    outlined &&
    (blocks.find(({ event }) => event.id === outlined.id) ??
      layOutDay([outlined], range, { timeZone })[0]);

  return (
    <View style={{ flex: share }}>
      {isWeek && <View className="absolute inset-y-0 w-px bg-divider" />}
      {holiday && <Hatching holiday={holiday} hourHeight={hourHeight} />}
      <EmptySlots day={day} hourHeight={hourHeight} onPick={onPickSlot} />
      {blocks.map(({ event, top, bottom, depth, lane, lanes }) => (
        <View
          key={keyOfEvent(event)}
          pointerEvents="box-none"
          className="absolute right-0"
          style={{ top: pixelsOf(top) + 1, left: 1 + Math.min(depth, narrow ? 2 : 6) * STEP_IN }}
        >
          <View className={narrow ? '' : 'px-px'} style={laneOf({ lane, lanes })}>
            <EventBlock
              event={event}
              height={pixelsOf(bottom - top) - 2}
              shared={lanes > 1}
              measures={measures}
            />
          </View>
        </View>
      ))}
      {outline && (
        <View
          pointerEvents="none"
          className="absolute rounded-thumb border-2 border-accentText"
          style={{
            top: pixelsOf(outline.top),
            height: pixelsOf(outline.bottom - outline.top),
            ...laneOf(outline),
          }}
        />
      )}
      {nowAt !== undefined && (
        <View
          pointerEvents="none"
          className="absolute inset-x-0 h-0.5 bg-danger"
          style={{ top: nowAt - 1 }}
        />
      )}
    </View>
  );
}
