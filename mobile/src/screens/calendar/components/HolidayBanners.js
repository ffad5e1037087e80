import { addDays } from '@turna/common/days';
import { formatDay } from '@turna/common/format';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { holidayText } from '../../../strings/calendar';

/** Days in a row with one name are one holiday, which ends on `last`. */
function joined(holidays) {
  const result = [];
  for (const holiday of holidays) {
    const before = result.at(-1);
    const goesOn =
      before?.name === holiday.name &&
      before.halfDay === holiday.halfDay &&
      addDays(before.last, 1) === holiday.date;
    if (goesOn) before.last = holiday.date;
    else result.push({ ...holiday, last: holiday.date });
  }
  return result;
}

const datesOf = ({ date, last }) =>
  date === last
    ? formatDay(date, 'd MMMM EEEE')
    : `${formatDay(date, 'd MMM')} – ${formatDay(last, 'd MMM')}`;

export const HolidayBanners = ({ holidays, dated }) =>
  joined(holidays).map((holiday) => (
    <View
      key={holiday.date}
      role="note"
      className="mx-4 mb-1.5 min-h-[34px] flex-row flex-wrap content-center items-center gap-x-2 rounded-thumb bg-dangerSoft px-3 py-1"
    >
      <Icon as={Flag} size={14} tone="danger" />
      <Text size="caption" weight="semibold" tone="danger" className="max-w-[90%] grow">
        {holiday.name}
      </Text>
      <Text size="caption" tone="textSoft">
        {[dated && datesOf(holiday), holidayText.kind(holiday)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  ));
