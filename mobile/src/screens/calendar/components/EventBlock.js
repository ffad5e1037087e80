import { useNavigation } from '@react-navigation/native';
import { formatEventHours } from '@turna/common/calendar/wording';
import { formatTime } from '@turna/common/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useWritesOf } from '../../../api/calendar/hooks';
import { useMe } from '../../../api/profile/hooks';
import { EventFaces } from '../../../components/events/EventFaces';
import { hueOfEvent, paramsOfEvent } from '../../../components/events/looks';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { answerText } from '../../../strings/calendar';
import { commonText } from '../../../strings/common';
import { tonesOf } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { textStyles } from '../../../theme/typography';

// A block's `room` is its height at the usual type size.
const TWO_LINES = 42;
const THREE_LINES = 72;
const FOUR_LINES = 84;

const strikeOf = ({ response }) => (response === 'declined' ? 'line-through' : '');

/** A lane of a phone's week is a few letters wide, so its title runs down it, as on a book's spine. */
function SpineContent({ event, height, ink }) {
  return (
    <View className="flex-1 items-center justify-center">
      <View style={{ width: height - 8, transform: [{ rotate: '90deg' }] }}>
        <Text size="micro" weight="semibold" tone={ink} lines={1} className={strikeOf(event)}>
          {event.title}
        </Text>
      </View>
    </View>
  );
}

function WeekContent({ event, hours, room, ink, narrow, shared }) {
  const { timeZone } = useMe();
  const size = narrow ? 'micro' : 'meta';
  const lines = Math.max(1, Math.floor((room - 6) / textStyles[size].lineHeight));
  const timed = !event.allDay && lines > (narrow ? 2 : 1);
  return (
    <View className={`py-[3px] ${narrow ? 'pl-0.5' : 'px-1.5'}`}>
      <Text
        size={size}
        weight="semibold"
        tone={ink}
        lines={lines - Number(timed)}
        className={strikeOf(event)}
        style={narrow && { letterSpacing: -0.4 }}
      >
        {event.title}
      </Text>
      {timed && (
        <Text size={size} tone="textSoft" lines={1}>
          {narrow || shared ? formatTime(event.start, timeZone) : hours}
        </Text>
      )}
    </View>
  );
}

function DayContent({ event, hours, status, room, shared }) {
  const short = room < TWO_LINES;
  const facts = (short ? [!shared && hours] : [hours, status || event.location]).filter(Boolean);
  const end =
    event.response === 'needsAction' ? (
      <Icon as={ChevronRight} size={16} tone="accentText" />
    ) : (
      <EventFaces event={event} />
    );
  return (
    <View
      className={`flex-row items-center gap-2 px-2.5 ${short ? 'flex-1' : ''} ${room > 50 ? 'pt-1.5' : ''}`}
    >
      <View className={short ? 'flex-1 flex-row items-baseline gap-2' : 'flex-1'}>
        <Text
          size="secondary"
          weight="semibold"
          lines={room < FOUR_LINES ? 1 : 2}
          className={`shrink ${strikeOf(event)}`}
        >
          {event.title}
        </Text>
        <Text size="meta" tone="textSoft" lines={room < THREE_LINES ? 1 : 2} className="shrink-0">
          {facts.join(room < THREE_LINES ? ' · ' : '\n')}
        </Text>
      </View>
      {!short && !shared && end}
    </View>
  );
}

function statusOf({ response }, writes) {
  if (writes.length > 0)
    return writes.some(({ error }) => error) ? commonText.notSent : commonText.queued;
  return response !== 'accepted' && answerText.mine[response];
}

/** An event in the grid. `shared` says that another stands beside it. */
export function EventBlock({ event, height, shared, measures: { isWeek, narrow, fontScale } }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hours = formatEventHours(event, useMe().timeZone);
  const status = statusOf(event, useWritesOf(event.id));
  const { ink, fill } = tonesOf(status === commonText.notSent ? 'danger' : hueOfEvent(event));
  const InWeek = narrow && shared ? SpineContent : WeekContent;
  const Content = isWeek ? InWeek : DayContent;
  const face =
    event.response === 'needsAction'
      ? { borderWidth: 1, borderStyle: 'dashed', backgroundColor: colors.bg }
      : { borderLeftWidth: narrow ? 2 : 3, backgroundColor: colors[fill] };

  return (
    <Tap
      label={[event.title, hours, status, event.location].filter(Boolean).join(', ')}
      className={`overflow-hidden ${isWeek ? 'rounded-tail' : 'rounded-thumb'}`}
      style={{ ...face, height, borderColor: colors[ink], boxShadow: `0 0 0 1px ${colors.bg}` }}
      onPress={() => navigation.navigate('Event', paramsOfEvent(event))}
    >
      <Content
        room={height / fontScale}
        {...{ event, hours, status, height, shared, ink, narrow }}
      />
    </Tap>
  );
}
