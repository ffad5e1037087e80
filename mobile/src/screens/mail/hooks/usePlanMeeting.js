import { useNavigation } from '@react-navigation/native';
import { formatAddresses, isEmail, withoutTag } from '@turna/common/addresses';
import { calendarLimits } from '@turna/common/limits';
import { topicOf } from '@turna/common/replies';
import { shorten } from '@turna/common/text';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMe } from '../../../api/profile/hooks';
import { useClock } from '../../../hooks/useClock';
import { joinText } from '../../../strings/joins';

/** The action that opens the event editor on a mail, and the time it `proposed`, if still ahead. */
export function usePlanMeeting({ subject, from, to, cc, meeting }) {
  const navigation = useNavigation();
  const me = useMe();
  const proposed = meeting?.day >= useClock().today ? meeting : null;
  // Not Bcc: an invitation shows everyone who is invited.
  const others = [from, ...to, ...cc].filter(
    ({ email }) => isEmail(email) && withoutTag(email.toLowerCase()) !== me.email,
  );

  const run = () =>
    navigation.push('EventEditor', {
      title: shorten(topicOf(subject), calendarLimits.titleLength),
      attendees: formatAddresses(others),
      day: proposed?.day,
      time: proposed?.time ?? undefined,
    });

  return { proposed, planMeeting: { title: joinText.planMeeting, icon: CalendarPlus, run } };
}
