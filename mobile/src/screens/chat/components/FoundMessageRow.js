import { gistOf } from '@turna/common/chat/rules';
import { formatListTime } from '@turna/common/format';
import { searchHits, snippetOf } from '@turna/common/search/hits';
import { View } from 'react-native';
import { MarkedText } from '../../../components/MarkedText';
import { Span, Text } from '../../../components/Text';
import { chatText } from '../../../strings/chat';
import { firstNameOf } from '../names';
import { ChannelFace } from './ChannelFace';
import { ListRow } from './ListRow';

export function FoundMessageRow({ message, people, clock, typed, onPress }) {
  const { channel, authorId, createdAt } = message;
  const author = authorId === people.myId ? chatText.you : firstNameOf(people.personOf(authorId));
  const snippet = snippetOf(gistOf(message), typed);
  const time = formatListTime(createdAt, clock);
  return (
    <ListRow
      label={[channel.name, author, time, snippet].join(', ')}
      face={<ChannelFace channel={channel} people={people} />}
      person={channel.type === 'direct' && people.partnerIn(channel)}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <Text weight="medium" lines={1} className="flex-1">
          {channel.name}
          <Span tone="textMuted" weight="regular">{` · ${author}`}</Span>
        </Text>
        <Text size="meta" tone="textMuted">
          {time}
        </Text>
      </View>
      <MarkedText hits={searchHits(snippet, typed)} size="secondary" tone="textSoft" lines={2}>
        {snippet}
      </MarkedText>
    </ListRow>
  );
}
