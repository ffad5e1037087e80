import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { eventText } from '../../strings/calendar';
import { ChoiceSheet } from '../ChoiceSheet';

const OPTIONS = [
  { value: 'one', title: eventText.thisOne, icon: CalendarDays },
  { value: 'all', title: eventText.wholeSeries, icon: Repeat },
];

/** Asks "this one or all?" of an occurrence, and gives `{ id, occurrence }` or `{ id }`. */
export const ScopeSheet = ({ event: { id, occurrence }, onChoose, ...sheet }) => (
  <ChoiceSheet
    options={OPTIONS}
    onChoose={(scope) => onChoose(scope === 'one' ? { id, occurrence } : { id })}
    {...sheet}
  />
);
