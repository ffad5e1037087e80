import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { searchableText } from '@turna/common/chat/rules';
import { listLimits } from '@turna/common/limits';
import { searchFilter } from '@turna/common/search/hits';
import { lexemesOf } from '@turna/common/search/lexemes';
import { compareCodes } from '@turna/common/text';
import { askOrElse } from '../askOrElse';
import { useSession } from '../session/context';
import { chatKeys } from './keys';
import { channelsQuery } from './queries';
import { syncHistory } from './syncHistory';

async function keptMessages({ http, queryClient }, scopes) {
  const histories = await Promise.allSettled(
    scopes.map((scope) => {
      const queryKey = chatKeys.history(scope);
      const cached = () => queryClient.getQueryData(queryKey);
      const queryFn = () => syncHistory(http, { ...scope, limit: listLimits.usualPage }, cached);
      return queryClient.ensureQueryData({ queryKey, queryFn });
    }),
  );
  return histories.flatMap(({ value }) => value?.items ?? []);
}

async function searchDevice(session, typed) {
  const channels = await session.queryClient.ensureQueryData(channelsQuery(session));
  const messages = await keptMessages(
    session,
    channels.map(({ id }) => ({ channelId: id, parentId: null })),
  );
  const replies = await keptMessages(
    session,
    messages
      .filter(({ replyCount }) => replyCount > 0)
      .map(({ id, channelId }) => ({ channelId, parentId: id })),
  );
  const matches = searchFilter(typed);
  const items = [...messages, ...replies]
    .filter((message) => !message.deleted && matches(lexemesOf(searchableText(message))))
    .sort((left, right) => compareCodes(right.createdAt, left.createdAt));
  return { items: items.slice(0, listLimits.largestPage), nextCursor: null };
}

export function useChatSearch(typed) {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: chatKeys.search(typed),
    queryFn({ pageParam: cursor, signal }) {
      const ask = () => session.http.get('/chat/search', { params: { q: typed, cursor }, signal });
      return cursor ? ask() : askOrElse(session, ask, () => searchDevice(session, typed));
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: Boolean(typed),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { transient: true },
  });
}
