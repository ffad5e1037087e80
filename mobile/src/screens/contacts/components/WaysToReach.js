import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { View } from 'react-native';
import { useMe } from '../../../api/profile/hooks';
import { IconButton } from '../../../components/Button';
import { CardList, CardRow } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Footnote } from '../../../components/Labels';
import { GroupLabel } from '../../../components/Section';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useOpenDirectChat } from '../../../hooks/useOpenDirectChat';
import { contactsText, personText, reachText } from '../../../strings/contacts';
import { choicesFor, useReach } from '../hooks/useReach';

const ActionTile = ({ icon, title, onPress }) => (
  <Tap
    label={title}
    className="min-h-16 flex-1 items-center justify-center gap-1 rounded-card border border-accentLine bg-accentSoft py-2"
    onPress={onPress}
  >
    <Icon as={icon} tone="accentText" />
    <Text size="caption" weight="semibold" tone="accentText">
      {title}
    </Text>
  </Tap>
);

/** A person's main actions, then each number and address with its own. */
export function WaysToReach({ person }) {
  const { reach, question } = useReach();
  const openDirectChat = useOpenDirectChat();
  const { id, kind, disabled, phones, emails } = person;
  const canChat = id !== useMe().id && kind === 'internal' && !disabled;
  if (phones.length + emails.length === 0)
    return <Footnote icon={PhoneOff}>{personText.unreachable}</Footnote>;

  const rowsFor = (action) =>
    choicesFor(action, person).map((choice) => (
      <View key={choice.value} className="flex-row items-center pr-1">
        <View className="flex-1">
          <CardRow
            icon={choice.icon}
            title={choice.title}
            label={contactsText.actionOn(choice.title, reachText[action])}
            onPress={() => reach(action, person, choice)}
          />
        </View>
        <IconButton
          kind="quiet"
          icon={Copy}
          label={contactsText.actionOn(choice.title, reachText.copy)}
          onPress={() => reach('copy', person, choice)}
        />
      </View>
    ));

  return (
    <>
      <View className="flex-row gap-2">
        {phones.length > 0 && (
          <ActionTile icon={Phone} title={reachText.call} onPress={() => reach('call', person)} />
        )}
        {emails.length > 0 && (
          <ActionTile icon={Mail} title={personText.email} onPress={() => reach('write', person)} />
        )}
        {canChat && (
          <ActionTile
            icon={MessageSquareMore}
            title={personText.message}
            onPress={() => openDirectChat(id)}
          />
        )}
      </View>
      <View>
        <GroupLabel>{personText.details}</GroupLabel>
        <CardList>{['call', 'write'].flatMap(rowsFor)}</CardList>
      </View>
      {question}
    </>
  );
}
