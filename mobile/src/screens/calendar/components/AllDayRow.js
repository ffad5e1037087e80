import { lastsADayOrMore } from '@turna/common/calendar/occurrences';
import { ScrollView, View } from 'react-native';
import { keyOfEvent } from '../../../components/events/looks';
import { Text } from '../../../components/Text';
import { calendarText, holidayText } from '../../../strings/calendar';
import { useGridMeasures } from '../hooks/useGridMeasures';
import { EventBlock } from './EventBlock';

const BLOCK_HEIGHT = 36;

/** Also holds timed events of a day or more, which in the grid would cover every free hour. */
export function AllDayRow({ columns }) {
  const measures = useGridMeasures(columns);
  const { isWeek, labelWidth, endPadding } = measures;
  const hasContent = ({ holiday, events }) => (isWeek && holiday) || events.some(lastsADayOrMore);
  if (!columns.some(hasContent)) return null;

  return (
    <ScrollView className="max-h-[132px] grow-0">
      <View className="flex-row pb-1.5" style={{ paddingRight: endPadding }}>
        <Text
          size="micro"
          tone="textMuted"
          className="self-center text-center"
          style={{ width: labelWidth }}
        >
          {calendarText.allDay}
        </Text>
        {columns.map(({ day, holiday, events, share }) => (
          <View key={day} style={{ flex: share }}>
            <View className="gap-0.5 px-px">
              {isWeek && holiday && (
                <View className="min-h-7 items-center justify-center rounded-tail bg-danger">
                  <Text size="micro" weight="semibold" tone="onStatus" lines={1}>
                    {holidayText.tag(holiday)}
                  </Text>
                </View>
              )}
              {events.filter(lastsADayOrMore).map((event) => (
                <EventBlock
                  key={keyOfEvent(event)}
                  event={event}
                  height={BLOCK_HEIGHT * measures.fontScale}
                  measures={measures}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
