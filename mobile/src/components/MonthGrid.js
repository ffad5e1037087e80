import { weekdayNames } from '@turna/common/calendar/wording';
import { formatDay } from '@turna/common/format';
import { tr } from 'date-fns/locale/tr';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { useClock } from '../hooks/useClock';
import { commonText } from '../strings/common';
import { IconButton } from './Button';
import { Tap } from './Tap';
import { Text } from './Text';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const monthNames = Array.from({ length: 12 }, (_, month) => tr.localize.month(month));

// The library itself tells screen readers of each new month.
LocaleConfig.locales.tr = { ...LocaleConfig.locales[''], monthNames };
LocaleConfig.defaultLocale = 'tr';

function MonthHeader({ month, addMonth }) {
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center justify-between">
        <IconButton
          kind="quiet"
          icon={ChevronLeft}
          label={commonText.previousMonth}
          onPress={() => addMonth(-1)}
        />
        <Text size="heading">{month.toString('MMMM yyyy')}</Text>
        <IconButton
          kind="quiet"
          icon={ChevronRight}
          label={commonText.nextMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weekdayNames.map((name) => (
          <Text key={name} size="meta" tone="textMuted" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

function lookOf({ selected, today }) {
  if (selected) return { face: 'bg-accent', tone: 'onAccent' };
  return today ? { face: 'bg-accentSoft', tone: 'accentText' } : { face: '', tone: 'text' };
}

function DayCell({ date, state, marking = {}, onPress }) {
  const { face, tone } = lookOf(marking);
  const disabled = state === 'disabled';
  return (
    <Tap
      label={formatDay(date.dateString)}
      aria-current={marking.selected ? 'date' : undefined}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-field ${face} ${disabled ? 'opacity-40' : ''}`}
      onPress={() => onPress(date)}
    >
      <Text weight="medium" tone={tone}>
        {date.day}
      </Text>
    </Tap>
  );
}

export function MonthGrid({ value, earliest, latest, onChoose }) {
  const { today } = useClock();
  return (
    <Calendar
      hideExtraDays
      firstDay={1}
      current={value || earliest || today}
      minDate={earliest}
      maxDate={latest}
      markedDates={{ [today]: { today: true }, ...(value && { [value]: { selected: true } }) }}
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={({ dateString }) => onChoose(dateString)}
    />
  );
}
