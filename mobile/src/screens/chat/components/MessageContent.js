import { useNavigation } from '@react-navigation/native';
import { findMentions } from '@turna/common/chat/mentions';
import { Fragment, useMemo } from 'react';
import { Links } from '../../../components/LinkedText';
import { Span, Text } from '../../../components/Text';
import { conversationText } from '../../../strings/chat';
import { usePane } from '../hooks/pane';
import { ChatFile } from './ChatFile';
import { MailCard } from './MailCard';

function Words({ message: { text, editedAt, authorId } }) {
  const navigation = useNavigation();
  const { members, people } = usePane();
  const mentions = useMemo(() => findMentions(text, members), [text, members]);
  const callsMe = (userIds) => authorId !== people.myId && userIds.includes(people.myId);
  const linkTo = ([id, ...others]) =>
    others.length === 0 && { role: 'link', onPress: () => navigation.push('Person', { id }) };
  return (
    <Text>
      {mentions.map(({ start, end, userIds }, index) => (
        <Fragment key={start}>
          <Links>{text.slice(mentions[index - 1]?.end ?? 0, start)}</Links>
          <Span
            weight="semibold"
            tone={callsMe(userIds) ? 'warning' : 'accentText'}
            {...linkTo(userIds)}
          >
            {text.slice(start, end)}
          </Span>
        </Fragment>
      ))}
      <Links>{text.slice(mentions.at(-1)?.end ?? 0)}</Links>
      {editedAt && <Text size="meta" tone="textMuted">{` (${conversationText.edited})`}</Text>}
    </Text>
  );
}

/** All that a message holds, top to bottom, for a bubble or a thread's parent card. */
export function MessageContent({ message }) {
  if (message.deleted) return <Text tone="textMuted">{conversationText.deleted}</Text>;
  return (
    <>
      {message.mail && <MailCard message={message} />}
      {message.attachments.map((file) => (
        <ChatFile key={file.id} file={file} message={message} />
      ))}
      {Boolean(message.text) && <Words message={message} />}
    </>
  );
}
