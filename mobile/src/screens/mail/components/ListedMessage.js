import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { mailText, messageText } from '../../../strings/mail';
import { canMoveTo } from '../hooks/useMoveMessages';
import { FOLDER_ICONS } from './FolderSheet';
import { MessageRow } from './MessageRow';
import { ResendButton } from './SendingState';
import { Swipeable } from './Swipeable';

const REMOVING = { icon: Trash, title: messageText.remove, fill: 'bg-danger' };

// It lies over the row's avatar.
const Tick = ({ message, ticked, onPress }) => (
  <Tap
    role="checkbox"
    aria-checked={ticked}
    label={mailText.select(message.subject || mailText.noSubject)}
    className="absolute left-3.5 top-2.5 h-11 w-11 items-center justify-center rounded-full border-accentText web:hover:border-2"
    onPress={onPress}
  >
    {ticked && (
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon as={Check} tone="onAccent" />
      </View>
    )}
  </Tap>
);

/** A message in its folder's list. A swipe to the right moves it to `keepIn`, one to the left deletes it. */
function Row({ message, clock, opened, ticked, selecting, keepIn, ...list }) {
  const toggle = () => list.onToggle(message);
  const toLeft = { ...REMOVING, run: () => list.onRemove([message]) };
  const toRight = canMoveTo(keepIn, message) && {
    icon: FOLDER_ICONS[keepIn.kind],
    title: keepIn.kind === 'archive' ? messageText.archive : messageText.moveBack,
    fill: 'bg-success',
    run: () => list.onMove([message], keepIn),
  };
  const swipes = [toRight, toLeft].filter(Boolean);
  const press = selecting ? toggle : () => list.onOpen(message);

  return (
    <Swipeable
      id={message.id}
      toRight={toRight}
      toLeft={toLeft}
      setScrollEnabled={list.setScrollEnabled}
    >
      {(swiping) => (
        <>
          <MessageRow
            message={message}
            clock={clock}
            lit={selecting ? ticked : opened}
            accessibilityActions={swipes.map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              swipes.find(({ title }) => title === nativeEvent.actionName)?.run()
            }
            onPress={() => swiping || press()}
            onLongPress={toggle}
          />
          <Tick message={message} ticked={ticked} onPress={() => swiping || toggle()} />
          {message.state === 'failed' && <ResendButton messageId={message.id} />}
        </>
      )}
    </Swipeable>
  );
}

export const ListedMessage = memo(Row);
