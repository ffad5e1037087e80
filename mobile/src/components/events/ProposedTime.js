import { formatEventDays, formatEventHours } from '@turna/common/calendar/wording';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useSaveEvent } from '../../api/calendar/hooks';
import { useClock } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { mailInvitationText } from '../../strings/calendar';
import { CardRow } from '../Card';
import { Chip } from '../Labels';

/** The other time that an attendee asks for. Accepting moves the event, which asks everyone again. */
export function ProposedTime({ event, proposal }) {
  const { timeZone } = useClock();
  const saveEvent = useSaveEvent();
  const toast = useToast();

  async function accept() {
    if (await saveEvent({ id: event.id, event: { ...event, ...proposal }, changes: proposal }))
      toast.show(mailInvitationText.moved);
  }

  return (
    <CardRow
      icon={CalendarClock}
      hue="warning"
      title={mailInvitationText.proposed}
      hint={`${formatEventDays(proposal, timeZone)}\n${formatEventHours(proposal, timeZone)}`}
      end={<Chip active title={mailInvitationText.acceptProposal} onPress={accept} />}
    />
  );
}
