import { useNavigation } from '@react-navigation/native';
import { isBusy } from '@turna/common/calendar/occurrences';
import { rangeOf, touches } from '@turna/common/calendar/times';
import { formatEventDays, formatEventHours, formatRepeat } from '@turna/common/calendar/wording';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useNearEvents } from '../../api/calendar/hooks';
import { useClock } from '../../hooks/useClock';
import { mailInvitationText } from '../../strings/calendar';
import { CardRow } from '../Card';
import { Icon } from '../Icon';
import { Tag } from '../Labels';
import { AnswerButtons } from './AnswerButtons';
import { hueOfEvent, paramsOfEvent } from './looks';

function clashesOf(event, others, timeZone) {
  if (!isBusy(event)) return [];
  const range = rangeOf(event.start, event.end, timeZone);
  return others.filter(
    (other) =>
      other.id !== event.id &&
      other.response !== 'declined' &&
      isBusy(other) &&
      touches(other, range),
  );
}

/** An event in a card of another screen: it opens the event, and an invitee can answer in place. */
export function Invitation({ event, onAnswered }) {
  const navigation = useNavigation();
  const { timeZone } = useClock();
  const clashing = clashesOf(event, useNearEvents().data?.items ?? [], timeZone);
  const facts = [
    formatEventDays(event, timeZone),
    formatEventHours(event, timeZone),
    event.repeat && formatRepeat(event.repeat),
    event.location,
  ];

  return (
    <View role="group" aria-label={event.title}>
      <CardRow
        icon={CalendarDays}
        hue={hueOfEvent(event)}
        title={event.title}
        hint={facts.filter(Boolean).join('\n')}
        end={<Icon as={ChevronRight} size={16} tone="textMuted" />}
        onPress={() => navigation.navigate('Event', paramsOfEvent(event))}
      />
      {event.response && (
        <View className="gap-2.5 px-3.5 pb-3.5 pt-0.5">
          {clashing.length > 0 && (
            <View className="flex-row">
              <Tag icon={TriangleAlert} hue="warning">
                {mailInvitationText.clash(clashing.map(({ title }) => title))}
              </Tag>
            </View>
          )}
          <AnswerButtons small event={event} onAnswered={onAnswered} />
        </View>
      )}
    </View>
  );
}
