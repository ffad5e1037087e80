import { ScrollView, View } from 'react-native';
import { MailInvitation } from '../../components/events/MailInvitation';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { useShortcuts } from '../../hooks/useShortcuts';
import { Conversation, NewerInConversation } from './components/Conversation';
import { FraudWarning } from './components/FraudWarning';
import { JunkNotice } from './components/JunkNotice';
import { MessageContent } from './components/MessageContent';
import { MessageSummary } from './components/MessageSummary';
import { MessageTitle } from './components/MessageTitle';
import { MessageToolbar } from './components/MessageToolbar';
import { SenderBlock } from './components/SenderBlock';
import { useOpenedMessage } from './hooks/useOpenedMessage';
import { useReplyControls } from './hooks/useReplyControls';

export function MessageScreen({ route, navigation }) {
  const { message, body } = useOpenedMessage(route.params.id);
  const { gutter, listEnd } = useLayout();
  const reply = useReplyControls(message);
  useShortcuts({ Escape: navigation.goBack });

  return (
    <Screen
      header={<MessageToolbar message={message}>{reply.toolbar}</MessageToolbar>}
      footer={reply.footer}
    >
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: listEnd }}
      >
        <View className="max-w-[760px] grow gap-3 pt-2">
          {message && (
            <>
              <MessageTitle message={message} />
              <SenderBlock message={message} />
              <FraudWarning message={message} />
              <JunkNotice message={message} />
              <NewerInConversation message={message} />
              <MessageSummary message={message} />
            </>
          )}
          {body.data && <MailInvitation message={body.data} />}
          <MessageContent body={body} />
          {message && <Conversation message={message} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
