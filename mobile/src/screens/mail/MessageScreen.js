import { useMemo } from 'react';
import { useMessageBody } from '../../api/mail/hooks';
import { MailInvitation } from '../../components/events/MailInvitation';
import { Screen } from '../../components/Screen';
import { useShortcuts } from '../../hooks/useShortcuts';
import { Conversation } from './components/Conversation';
import { ConversationNews } from './components/ConversationNews';
import { FraudWarning } from './components/FraudWarning';
import { JunkNotice } from './components/JunkNotice';
import { MessageContent } from './components/MessageContent';
import { MessageSummary } from './components/MessageSummary';
import { MessageTitle } from './components/MessageTitle';
import { MessageToolbar } from './components/MessageToolbar';
import { ProposedMeeting } from './components/ProposedMeeting';
import { ReadingColumn } from './components/ReadingColumn';
import { SenderBlock } from './components/SenderBlock';
import { SendingState } from './components/SendingState';
import { useOpenedMessage } from './hooks/useOpenedMessage';
import { useReplyControls } from './hooks/useReplyControls';

function Body({ id }) {
  const body = useMessageBody(id);
  return (
    <>
      {body.data && <MailInvitation message={body.data} />}
      <MessageContent body={body} />
    </>
  );
}

function OpenedMessage({ id, message, error, navigation }) {
  const reply = useReplyControls(message);
  useShortcuts({ Escape: navigation.goBack });

  return (
    <Screen
      header={<MessageToolbar message={message}>{reply.toolbar}</MessageToolbar>}
      footer={reply.footer}
    >
      <ReadingColumn>
        {message && (
          <>
            <MessageTitle message={message} />
            <SenderBlock message={message} />
            <FraudWarning message={message} />
            <JunkNotice message={message} />
            {message.state === 'queued' && <SendingState state="queued" />}
            <ConversationNews message={message} />
            <MessageSummary message={message} />
            <ProposedMeeting message={message} />
          </>
        )}
        {error ? <MessageContent body={{ error }} /> : <Body id={id} />}
        {message && <Conversation message={message} />}
      </ReadingColumn>
    </Screen>
  );
}

export function MessageScreen({ route: { params }, navigation }) {
  const { message, body } = useOpenedMessage(params.id);
  const error = body.error?.status === 404 && body.error;
  // The body's arrival must not draw all around it again. Under `memo`, React 19.2 would leave
  // the shortcuts with the first message that they saw.
  return useMemo(
    () => <OpenedMessage id={params.id} message={message} error={error} navigation={navigation} />,
    [params.id, message, error, navigation],
  );
}
