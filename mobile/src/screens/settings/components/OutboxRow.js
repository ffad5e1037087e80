import { formatListTime } from '@turna/common/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { writes } from '../../../api/areas';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { writeText } from '../../../strings/outbox';

const ICONS = {
  today: Sun,
  mail: Mail,
  chat: MessageSquareMore,
  events: CalendarDays,
  contacts: UsersRound,
};

/** A failed write shows the user's words whole, so that they can be copied before they are given up. */
export function OutboxRow({ entry: { kind, payload, order, error }, note, clock, children }) {
  const [action, subject] = writeText[kind](payload);
  return (
    <View role="group" aria-label={action} className="flex-row gap-3 px-3.5 py-3">
      <IconTile
        icon={ICONS[writes[kind].topic] ?? Settings}
        hue={error ? 'danger' : 'neutral'}
        size={32}
      />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text weight="medium" className="flex-1">
            {action}
          </Text>
          <Text size="meta" tone="textMuted">
            {formatListTime(order, clock)}
          </Text>
        </View>
        {Boolean(subject) && (
          <Text size="secondary" tone="textSoft" lines={error ? undefined : 2} selectable>
            {subject}
          </Text>
        )}
        {Boolean(note) && (
          <Text size="caption" tone={error ? 'danger' : 'textMuted'}>
            {note}
          </Text>
        )}
        {children && <View className="mt-1 flex-row flex-wrap gap-x-2">{children}</View>}
      </View>
    </View>
  );
}
