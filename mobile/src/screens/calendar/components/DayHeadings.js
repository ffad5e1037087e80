import { weekdayNames } from '@turna/common/calendar/wording';
import { weekdayOf } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import { View } from 'react-native';
import { AccentFill } from '../../../components/Gradients';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { calendarText } from '../../../strings/calendar';
import { useGridMeasures } from '../hooks/useGridMeasures';

function DayHeading({ column: { day, holiday, events }, chosen, onChoose, children }) {
  const { today } = useClock();
  const weekday = weekdayOf(day);
  const tone = (chosen && 'onAccent') || (holiday && 'danger') || (day === today && 'accentText');
  return (
    <Tap
      label={[
        `${weekdayNames[weekday]} ${formatDay(day)}`,
        holiday?.name,
        events.length > 0 && calendarText.hasEvents,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-current={chosen ? 'date' : undefined}
      className="min-h-11 items-center justify-center overflow-hidden rounded-field py-1"
      onPress={() => onChoose(day)}
    >
      {chosen && <AccentFill />}
      <Text size="meta" tone={tone || 'textMuted'}>
        {weekdayNames[weekday]}
      </Text>
      <Text size="heading" tone={tone || (weekday > 4 ? 'textMuted' : 'text')}>
        {Number(day.slice(8))}
      </Text>
      {children}
    </Tap>
  );
}

/** The week above a single day, with a dot under each day that has events. */
export function DayStrip({ columns, chosen, onChoose }) {
  return (
    <View className="flex-row gap-1 px-4 pb-2 pt-1">
      {columns.map((column) => (
        <View key={column.day} className="flex-1">
          <DayHeading column={column} chosen={column.day === chosen} onChoose={onChoose}>
            <View
              className={`my-1 h-1 w-1 rounded-full ${column.day === chosen ? 'bg-onAccent' : 'bg-textMuted'} ${column.events.length > 0 ? '' : 'opacity-0'}`}
            />
          </DayHeading>
        </View>
      ))}
    </View>
  );
}

export function WeekHeading({ columns, onChoose }) {
  const { labelWidth, endPadding } = useGridMeasures(columns);
  return (
    <View className="flex-row" style={{ paddingLeft: labelWidth, paddingRight: endPadding }}>
      {columns.map((column) => (
        <View key={column.day} style={{ flex: column.share }}>
          <DayHeading column={column} onChoose={onChoose} />
        </View>
      ))}
    </View>
  );
}
