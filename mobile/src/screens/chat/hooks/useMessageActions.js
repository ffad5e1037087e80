import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCopy } from '../../../hooks/useCopy';
import { messageActionText as text } from '../../../strings/chat';
import { joinText } from '../../../strings/joins';
import { usePane } from './pane';
import { useMakeTodo } from './useMakeTodo';

/** The rows of a message's action sheet, as CardRow takes them. Each is offered only `when` it applies. */
export function useMessageActions(message) {
  const { people, inThread, openSheet, openThread, startEditing } = usePane();
  const copy = useCopy();
  const makeTodo = useMakeTodo();
  const mine = message.authorId === people.myId;
  const stored = message.position !== null;
  const reacted = Object.keys(message.reactions).length > 0;

  return [
    {
      when: stored && !inThread,
      icon: MessageSquareReply,
      title: text.reply,
      onPress: () => openThread(message),
    },
    {
      when: reacted,
      icon: UsersRound,
      title: text.reactors,
      onPress: () => openSheet('reactors', message),
    },
    {
      when: stored,
      icon: ListPlus,
      title: joinText.makeTodo,
      onPress: () => makeTodo(message, people.personOf(message.authorId)),
    },
    { when: message.text, icon: Copy, title: text.copy, onPress: () => copy(message.text) },
    { when: mine, icon: Pencil, title: text.edit, onPress: () => startEditing(message) },
    {
      when: mine,
      icon: Trash,
      hue: 'danger',
      title: text.remove,
      onPress: () => openSheet('remove', message),
    },
  ].flatMap(({ when, ...action }) => (when ? action : []));
}
