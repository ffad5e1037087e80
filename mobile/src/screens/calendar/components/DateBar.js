import { formatDay } from '@turna/common/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { Chip } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { calendarText } from '../../../strings/calendar';

/** The year is named only when it is not this one. */
function titleOf(days, today) {
  const thisYear = days.some((day) => day.startsWith(today.slice(0, 4)));
  if (days.length === 1) return formatDay(days[0], thisYear ? 'd MMMM EEEE' : 'd MMMM yyyy');
  const [first, last] = [days[0], days.at(-1)];
  const oneMonth = first.slice(0, 7) === last.slice(0, 7);
  const date = thisYear || oneMonth ? 'd MMMM' : 'd MMM';
  return `${formatDay(first, oneMonth ? 'd' : date)} – ${formatDay(last, thisYear ? date : `${date} yyyy`)}`;
}

export function DateBar({ view, day, days, onGoTo, onTurn }) {
  const { today } = useClock();
  const [picking, setPicking] = useState(false);
  const title = titleOf(days, today);
  return (
    <View className="flex-row items-center pl-4 pr-1.5">
      <Tap
        label={`${title}, ${calendarText.goToDay}`}
        className="mr-auto min-h-11 shrink justify-center rounded-thumb pr-1"
        onPress={() => setPicking(true)}
      >
        <Text size="heading">{title}</Text>
      </Tap>
      <Chip
        title={calendarText.today}
        active={!days.includes(today)}
        onPress={() => onGoTo(today)}
      />
      <IconButton
        kind="quiet"
        icon={ChevronLeft}
        label={calendarText.previous[view]}
        onPress={() => onTurn(-1)}
      />
      <IconButton
        kind="quiet"
        icon={ChevronRight}
        label={calendarText.next[view]}
        onPress={() => onTurn(1)}
      />
      {picking && (
        <DatePickerSheet
          title={calendarText.goToDay}
          value={day}
          onChoose={onGoTo}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
