import { CALENDAR_TYPES } from '@turna/common/calendar/fileTypes';
import { formatNearDay } from '@turna/common/format';
import { View } from 'react-native';
import { Chip } from '../../../components/Labels';
import { useClock } from '../../../hooks/useClock';
import { usePlanMeeting } from '../hooks/usePlanMeeting';

/** Offers the meeting that the assistant found in a mail, unless the mail is itself an invitation. */
export function ProposedMeeting({ message }) {
  const { today } = useClock();
  const {
    proposed,
    planMeeting: { run, ...look },
  } = usePlanMeeting(message);
  const invites = message.attachments.some(({ mimeType }) => CALENDAR_TYPES.includes(mimeType));
  if (!proposed || invites) return null;
  const note = [formatNearDay(proposed.day, today), proposed.time].join(' ').trim();
  return (
    <View className="items-start">
      <Chip {...look} note={note} onPress={run} />
    </View>
  );
}
