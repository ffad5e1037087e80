import { formatMoment } from '@turna/common/format';
import { ActivityIndicator, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { PersonLink } from '../../../components/PersonLink';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { conversationText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { useTheme } from '../../../theme/ThemeProvider';
import { usePane } from '../hooks/pane';
import { Holdable, MoreButton } from './MessageControls';
import { MessageContent } from './MessageContent';
import { Reactions } from './Reactions';
import { Rule } from './Rule';
import { SendFailure } from './SendFailure';

function ParentCard({ message }) {
  const { people, clock } = usePane();
  const author = people.personOf(message.authorId);
  const moment = formatMoment(message.createdAt, clock);
  return (
    <View role="article" aria-label={author.name} className="mb-2 mt-3">
      <Holdable
        message={message}
        className="gap-2 rounded-card border border-border bg-surface p-3.5"
      >
        <View className="flex-row items-center gap-2.5">
          <PersonLink
            person={author}
            label={`${author.name}. ${moment}`}
            className="-my-1 min-h-11 flex-1 flex-row items-center gap-2.5 rounded-thumb"
          >
            <Avatar {...author} size={36} />
            <View className="flex-1">
              <Text weight="semibold">{author.name}</Text>
              <Text size="meta" tone="textMuted">
                {moment}
              </Text>
            </View>
          </PersonLink>
          {!message.deleted && <MoreButton message={message} className="-my-1 -mr-2" />}
        </View>
        <MessageContent message={message} />
        <View className="flex-row flex-wrap gap-1.5">
          <Reactions message={message} inviting={!message.deleted} />
        </View>
      </Holdable>
      <SendFailure message={message} />
    </View>
  );
}

/** What stands above the first message: a thread's parent, and the way to older messages. */
export function FeedStart({ history: { data, isFetching, loadMore } }) {
  const { gutter } = useLayout();
  const { colors } = useTheme();
  return (
    <View style={{ paddingHorizontal: gutter }}>
      {data.parent && (
        <>
          <ParentCard message={data.parent} />
          <Rule>
            {conversationText.replies(
              data.hasOlder || data.hasNewer ? data.parent.replyCount : data.items.length,
            )}
          </Rule>
        </>
      )}
      {/* In a conversation it keeps its height after the last page, so that nothing moves. */}
      {(data.hasOlder || !data.parent) && (
        <View className="h-11 items-center justify-center">
          {data.hasOlder && isFetching && (
            <ActivityIndicator aria-label={commonText.loading} color={colors.accentText} />
          )}
          {data.hasOlder && !isFetching && (
            <TextButton title={conversationText.older} onPress={() => loadMore('older')} />
          )}
        </View>
      )}
    </View>
  );
}
