import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../services/context';
import { messageActionText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';

const HOLD_MS = 350;

/** Opens a message's actions on a long press. No button, since links and files inside it are. */
export function Holdable({ message, className, children }) {
  const { openSheet } = usePane();
  const { hasMouse } = useServices();
  const open = () => message.deleted || openSheet('actions', message);
  return (
    <Pressable
      accessible={message.attachments.length === 0 && !message.mail}
      accessibilityActions={[{ name: 'longpress', label: messageActionText.more }]}
      onAccessibilityAction={open}
      tabIndex={hasMouse ? -1 : undefined}
      delayLongPress={HOLD_MS}
      onLongPress={open}
      className={`web:cursor-auto ${hasMouse ? '' : 'web:select-none'} ${className}`}
    >
      {children}
    </Pressable>
  );
}

export function MoreButton({ message, className }) {
  const { openSheet } = usePane();
  return (
    <IconButton
      kind="quiet"
      icon={Ellipsis}
      label={messageActionText.more}
      className={className}
      onPress={() => openSheet('actions', message)}
    />
  );
}

/** What a long press offers, beside the bubble, for a mouse or a keyboard. */
export function HoverActions({ message, mine }) {
  const { openSheet, openThread, inThread } = usePane();
  const { wide } = useLayout();
  const { hasMouse } = useServices();
  if (!hasMouse || message.deleted) return null;
  const spacious = wide && message.position !== null;
  return (
    <View
      className={`absolute top-0 opacity-0 web:focus-within:opacity-100 web:group-hover:opacity-100 ${mine ? 'right-full flex-row-reverse' : 'left-full flex-row'}`}
    >
      {spacious && (
        <IconButton
          kind="quiet"
          icon={SmilePlus}
          label={messageActionText.react}
          onPress={() => openSheet('emoji', message)}
        />
      )}
      {spacious && !inThread && (
        <IconButton
          kind="quiet"
          icon={MessageSquareReply}
          label={messageActionText.reply}
          onPress={() => openThread(message)}
        />
      )}
      <MoreButton message={message} />
    </View>
  );
}
