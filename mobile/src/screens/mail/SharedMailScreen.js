import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useSharedMail } from '../../api/chat/messageHooks';
import { useDirectory } from '../../api/directory/hooks';
import { Card, CardRow } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { shareText } from '../../strings/joins';
import { mailText } from '../../strings/mail';
import { MessageContent } from './components/MessageContent';
import { ReadingColumn } from './components/ReadingColumn';
import { SenderBlock } from './components/SenderBlock';

/** Its `id` is that of the chat message which shares the mail. */
export function SharedMailScreen({ route }) {
  const query = useSharedMail(route.params.id);
  const mail = query.data;
  const sharer = useDirectory().data?.byId.get(mail?.sharedBy);

  return (
    <Screen
      header={
        <Header title={shareText.shared} subtitle={sharer && shareText.sharedBy(sharer.name)} />
      }
    >
      <ReadingColumn>
        {mail && (
          <>
            <Text role="heading" aria-level={2} size="title" selectable>
              {mail.subject || mailText.noSubject}
            </Text>
            <SenderBlock message={mail} />
          </>
        )}
        {mail?.suspicious && (
          <Card role="alert">
            <CardRow
              icon={ShieldAlert}
              hue="danger"
              title={shareText.suspicious}
              hint={`${mail.from.email}\n${shareText.suspiciousHint}`}
            />
          </Card>
        )}
        <MessageContent body={query} />
      </ReadingColumn>
    </Screen>
  );
}
