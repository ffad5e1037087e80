import { CALENDAR_TYPES } from '@turna/common/calendar/fileTypes';
import { sameTimes } from '@turna/common/calendar/occurrences';
import { useMailInvitation } from '../../api/calendar/hooks';
import { mailInvitationText } from '../../strings/calendar';
import { Card } from '../Card';
import { Bone } from '../Skeleton';
import { Text } from '../Text';
import { Invitation } from './Invitation';
import { OfferedEvents } from './OfferedEvents';
import { ProposedTime } from './ProposedTime';

function InvitationCard({ messageId }) {
  const { data, error } = useMailInvitation(messageId);
  const {
    outcome,
    proposal,
    items: [event] = [],
  } = data ?? { outcome: error ? 'none' : 'pending' };
  if (outcome === 'none') return null;
  if (outcome === 'offered') return <OfferedEvents key={messageId} messageId={messageId} />;
  if (outcome === 'pending') return <Bone height={132} radius={18} />;

  const note = mailInvitationText.outcomes[outcome] ?? (!event && mailInvitationText.gone);
  return (
    <Card role="region" aria-label={mailInvitationText.title}>
      {note && (
        <Text size="secondary" tone="textSoft" className="bg-raised px-3.5 py-2.5">
          {note}
        </Text>
      )}
      {event && outcome !== 'cancelled' && <Invitation event={event} />}
      {event && proposal && !sameTimes(event, proposal) && (
        <ProposedTime event={event} proposal={proposal} />
      )}
    </Card>
  );
}

/** For a mail that carries an invitation, an answer or a cancellation; nothing for any other. */
export const MailInvitation = ({ message: { id, attachments } }) =>
  attachments.some(({ mimeType }) => CALENDAR_TYPES.includes(mimeType)) && (
    <InvitationCard messageId={id} />
  );
