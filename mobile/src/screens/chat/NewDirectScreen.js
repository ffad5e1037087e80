import { useMe } from '../../api/profile/hooks';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import { chatText } from '../../strings/chat';
import { ColleagueList } from './components/ColleagueList';

export function NewDirectScreen({ navigation }) {
  const me = useMe();
  const openDirectChat = useOpenDirectChat();
  return (
    <Screen header={<Header closes title={chatText.newDirect} />}>
      <ColleagueList
        exceptIds={[me.id]}
        rowPropsOf={({ id }) => ({ onPress: () => openDirectChat(id, navigation.replace) })}
      />
    </Screen>
  );
}
