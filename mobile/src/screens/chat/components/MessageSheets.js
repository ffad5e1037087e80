import { gistOf } from '@turna/common/chat/rules';
import { formatMoment } from '@turna/common/format';
import { shorten } from '@turna/common/text';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { IconButton } from '../../../components/Button';
import { CardList, CardRow } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { messageActionText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';
import { useMessageActions } from '../hooks/useMessageActions';
import { EmojiPicker, UsualEmoji } from './EmojiPicker';
import { ReactorsSheet } from './ReactorsSheet';

const QUOTE_LENGTH = 80;

function ActionsSheet({ message, onReact, onClose }) {
  const { people, clock, openSheet } = usePane();
  const actions = useMessageActions(message);

  function perform(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      title={people.personOf(message.authorId).name}
      subtitle={`${formatMoment(message.createdAt, clock)} · ${shorten(gistOf(message), QUOTE_LENGTH)}`}
      onClose={onClose}
    >
      {message.position !== null && (
        <UsualEmoji
          isChosen={(emoji) => message.reactions[emoji]?.includes(people.myId)}
          onPick={onReact}
        >
          <IconButton
            icon={SmilePlus}
            label={messageActionText.allEmoji}
            onPress={() => openSheet('emoji', message)}
          />
        </UsualEmoji>
      )}
      {actions.length > 0 && (
        <CardList>
          {actions.map((action) => (
            <CardRow key={action.title} {...action} onPress={() => perform(action)} />
          ))}
        </CardList>
      )}
    </Sheet>
  );
}

const EmojiSheet = ({ onReact, onClose }) => (
  <Sheet title={messageActionText.react} onClose={onClose}>
    <EmojiPicker onPick={onReact} />
  </Sheet>
);

function RemoveSheet({ message, onClose }) {
  const { writes } = usePane();
  return (
    <ConfirmSheet
      title={messageActionText.removeQuestion}
      text={messageActionText.removeWarning}
      confirmTitle={messageActionText.remove}
      onConfirm={() => writes.remove(message)}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  actions: ActionsSheet,
  emoji: EmojiSheet,
  reactors: ReactorsSheet,
  remove: RemoveSheet,
};

export function MessageSheets({ name, message, onClose }) {
  const { writes } = usePane();
  const Named = SHEETS[name];

  function react(emoji) {
    onClose();
    writes.react(message, emoji);
  }

  return <Named message={message} onReact={react} onClose={onClose} />;
}
