import { msOf } from '@turna/common/calendar/times';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useInvitations, useNearEvents } from '../../api/calendar/hooks';
import { useClock, useNow } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { answerText, todaysEventsText } from '../../strings/calendar';
import { CardList, CardRow } from '../Card';
import { Icon } from '../Icon';
import { Invitation } from './Invitation';
import { keyOfEvent } from './looks';

const MOST_AT_ONCE = 3;

/** The coming events that await the user's answer, folded into one row. */
export function UnansweredInvitations() {
  const { timeZone } = useClock();
  const now = useNow();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const events = useNearEvents().data?.items ?? [];
  const later = useInvitations().data?.items ?? [];
  const unanswered = [...events, ...later]
    .filter(({ response, end }) => response === 'needsAction' && msOf(end, timeZone) > now)
    .filter((event, index, all) => all.findIndex(({ id }) => id === event.id) === index);
  if (unanswered.length === 0) return null;

  return (
    <CardList>
      <CardRow
        icon={CalendarClock}
        hue="accent"
        title={todaysEventsText.unanswered(unanswered.length)}
        aria-expanded={open}
        end={<Icon as={open ? ChevronUp : ChevronDown} size={16} tone="textMuted" />}
        onPress={() => setOpen(!open)}
      />
      {open &&
        unanswered
          .slice(0, MOST_AT_ONCE)
          .map((event) => (
            <Invitation
              key={keyOfEvent(event)}
              event={event}
              onAnswered={(response) => toast.show(`${answerText.mine[response]}: ${event.title}`)}
            />
          ))}
    </CardList>
  );
}
