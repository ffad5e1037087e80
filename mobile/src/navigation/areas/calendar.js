import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { EventEditorScreen } from '../../screens/calendar/EventEditorScreen';
import { EventScreen } from '../../screens/calendar/EventScreen';
import { calendarText, eventText } from '../../strings/calendar';

export const calendarArea = {
  tab: {
    name: 'Calendar',
    path: 'takvim',
    title: calendarText.title,
    icon: CalendarDays,
    component: CalendarScreen,
  },
  screens: [
    { name: 'Event', path: 'etkinlik/:id', title: eventText.title, component: EventScreen },
    {
      name: 'EventEditor',
      path: 'etkinlik-duzenle',
      title: eventText.title,
      component: EventEditorScreen,
    },
  ],
  targets: { event: 'Event', cancelledEvent: 'Calendar' },
};
