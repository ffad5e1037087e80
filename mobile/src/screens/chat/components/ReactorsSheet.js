import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { LinkRow } from '../../../components/LinkRows';
import { Sheet } from '../../../components/Sheet';
import { ShortList } from '../../../components/ShortList';
import { chatText, messageActionText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';

export function ReactorsSheet({ message, onClose }) {
  const navigation = useNavigation();
  const { myId, personOf } = usePane().people;

  function open(id) {
    onClose();
    navigation.push('Person', { id });
  }

  return (
    <Sheet title={messageActionText.reactors} onClose={onClose}>
      {Object.entries(message.reactions).map(([emoji, userIds]) => (
        <ShortList
          key={emoji}
          label={messageActionText.reaction(emoji, userIds.length)}
          items={userIds.map(personOf)}
          first={5}
        >
          {({ id, name, email, title }) => (
            <LinkRow
              key={id}
              face={<Avatar name={name} email={email} size={36} />}
              title={id === myId ? chatText.you : name}
              hint={title}
              onPress={() => open(id)}
            />
          )}
        </ShortList>
      ))}
    </Sheet>
  );
}
