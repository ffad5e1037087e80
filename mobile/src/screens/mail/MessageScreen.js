import { ScrollView, View } from 'react-native';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TextSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { mailText } from '../../strings/mail';
import { AttachmentList } from './components/AttachmentList';
import { MessageActions } from './components/MessageActions';
import { MessageBody } from './components/MessageBody';
import { MessageSummary } from './components/MessageSummary';
import { SenderBlock } from './components/SenderBlock';
import { useOpenedMessage } from './hooks/useOpenedMessage';

export function MessageScreen({ route }) {
  const { message, body } = useOpenedMessage(route.params.id);
  const { gutter, listEnd } = useLayout();

  return (
    <Screen header={<Header>{message && <MessageActions message={message} />}</Header>}>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gutter, paddingBottom: listEnd }}
      >
        <View className="max-w-[760px] grow gap-3 pt-2">
          {message && (
            <>
              <Text role="heading" size="title" selectable>
                {message.subject || mailText.noSubject}
              </Text>
              <SenderBlock message={message} />
              <MessageSummary message={message} />
            </>
          )}
          <Loaded query={body} skeleton={<TextSkeleton lines={8} />}>
            {(content) => (
              <>
                <MessageBody content={content} />
                <AttachmentList attachments={content.attachments} />
              </>
            )}
          </Loaded>
        </View>
      </ScrollView>
    </Screen>
  );
}
