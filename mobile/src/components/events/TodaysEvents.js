import { useNavigation } from '@react-navigation/native';
import { rangeOfDays, touches } from '@turna/common/calendar/times';
import { formatEventHours } from '@turna/common/calendar/wording';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';
import { useNearEvents } from '../../api/calendar/hooks';
import { useClock, useNow } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { todaysEventsText } from '../../strings/calendar';
import { tonesOf } from '../../theme/colors';
import { Card, CardRow } from '../Card';
import { Icon } from '../Icon';
import { Chip } from '../Labels';
import { Section } from '../Section';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { EventFaces } from './EventFaces';
import { hueOfEvent, keyOfEvent, paramsOfEvent } from './looks';

const MOST_IN_GRID = 4;

const isOver = ({ allDay, end }, now) => !allDay && Date.parse(end) <= now;

function EventCard({ event, now, className }) {
  const navigation = useNavigation();
  const hours = formatEventHours(event, useClock().timeZone);
  const place = /^https?:\/\/\S+$/.test(event.location) ? todaysEventsText.online : event.location;
  const over = isOver(event, now);
  const running = !over && !event.allDay && Date.parse(event.start) <= now;
  return (
    <Tap
      className={`min-h-[84px] rounded-card border border-border bg-surface px-3.5 py-2.5 ${className}`}
      onPress={() => navigation.navigate('Event', paramsOfEvent(event))}
    >
      <View className="min-h-[22px] flex-row items-center justify-between">
        <Text
          size="caption"
          weight="semibold"
          tone={over ? 'textMuted' : tonesOf(hueOfEvent(event)).ink}
        >
          {hours}
        </Text>
        <EventFaces event={event} size={22} />
      </View>
      <Text weight="semibold" tone={over ? 'textMuted' : 'text'} lines={1}>
        {event.title}
      </Text>
      <Text size="caption" tone="textMuted" lines={1}>
        {[running && todaysEventsText.now, place].filter(Boolean).join(' · ')}
      </Text>
    </Tap>
  );
}

/** What is still to come stands first. */
function EventStrip({ events }) {
  const now = useNow();
  const { wide, gutter } = useLayout();
  const cards = [...events]
    .sort((left, right) => isOver(left, now) - isOver(right, now))
    .map((event) => (
      <EventCard
        key={keyOfEvent(event)}
        event={event}
        now={now}
        className={wide ? 'w-[45%] grow' : 'w-[212px]'}
      />
    ));
  if (wide) return <View className="flex-row flex-wrap gap-2">{cards.slice(0, MOST_IN_GRID)}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: gutter }}
    >
      {cards}
    </ScrollView>
  );
}

/** Bugün's part of the calendar. `events` are shown until the calendar's own, which follow every change, are there. */
export function TodaysEvents({ events }) {
  const navigation = useNavigation();
  const { today, timeZone } = useClock();
  const near = useNearEvents().data?.items ?? events;
  const range = rangeOfDays(today, 1, timeZone);
  const todays = near.filter((event) => event.response !== 'declined' && touches(event, range));
  const count = todaysEventsText.count(todays.length);
  const openCalendar = () =>
    navigation.navigate('CalendarTab', { screen: 'Calendar', params: { day: today }, pop: true });

  const link = (
    <Tap
      label={count}
      className="min-h-11 flex-row items-center gap-1 rounded-thumb"
      onPress={openCalendar}
    >
      <Text size="caption" tone="textMuted">
        {count}
      </Text>
      <Icon as={ChevronRight} size={14} tone="textMuted" />
    </Tap>
  );
  const add = (
    <Chip
      active
      icon={Plus}
      title={todaysEventsText.add}
      label={todaysEventsText.addEvent}
      onPress={() => navigation.navigate('EventEditor')}
    />
  );

  return (
    <Section title={todaysEventsText.title} end={todays.length > 0 && link}>
      {todays.length > 0 ? (
        <EventStrip events={todays} />
      ) : (
        <Card>
          <CardRow
            icon={CalendarDays}
            title={todaysEventsText.empty}
            hint={todaysEventsText.emptyHint}
            end={add}
          />
        </Card>
      )}
    </Section>
  );
}
