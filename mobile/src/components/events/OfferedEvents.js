import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useAddOfferedEvents } from '../../api/calendar/hooks';
import { useToast } from '../../hooks/useToast';
import { calendarFileText, mailInvitationText } from '../../strings/calendar';
import { Card, CardRow } from '../Card';
import { Chip } from '../Labels';

const reportOf = ({ imported, alreadyThere, skipped }) => ({
  title: calendarFileText.imported(imported),
  hint: [
    alreadyThere > 0 && calendarFileText.alreadyThere(alreadyThere),
    ...skipped.map(({ title, cause }) => `${title}: ${cause}`),
  ]
    .filter(Boolean)
    .join('\n'),
});

/** For a mail whose calendar files invite nobody, such as a ticket. */
export function OfferedEvents({ messageId }) {
  const { data: report, mutateAsync } = useAddOfferedEvents(messageId);
  const { showError } = useToast();
  const offer = {
    title: mailInvitationText.offered,
    end: (
      <Chip active title={mailInvitationText.add} onPress={() => mutateAsync().catch(showError)} />
    ),
  };
  return (
    <Card aria-live="polite">
      <CardRow icon={CalendarPlus} hue="accent" {...(report ? reportOf(report) : offer)} />
    </Card>
  );
}
