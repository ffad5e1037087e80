import { nameFilter, nameKey } from '@turna/common/turkish';
import { useChatSearch } from '../../../api/chat/search';
import { useDirectory } from '../../../api/directory/hooks';
import { useDebounced } from '../../../hooks/useDebounced';
import { chatText } from '../../../strings/chat';
import { usePeople } from './usePeople';

const section = (title, kind, items) => [
  ...(items.length > 0 ? [{ key: title, kind: 'heading', item: title }] : []),
  ...items.map((item) => ({ key: `${kind} ${item.id}`, kind, item })),
];

/** The chat list as `{ key, kind, item }` rows. A search adds colleagues and messages to it. */
export function useChatListRows(channels, typed) {
  const { myId, partnerIn } = usePeople();
  const colleagues = useDirectory().data?.active ?? [];
  const sought = useDebounced(typed);
  const search = useChatSearch(sought);
  const matches = nameFilter(typed);
  const named = ({ name }) => matches(nameKey(name));

  const groups = channels.filter(({ type }) => type === 'channel');
  // Opening a direct conversation does not show on the other side until something is said.
  const directs = channels.filter(
    ({ type, lastMessage, createdBy }) => type === 'direct' && (lastMessage || createdBy === myId),
  );
  const rows = [
    ...section(chatText.channels, 'channel', groups.filter(named)),
    ...section(chatText.directs, 'channel', directs.filter(named)),
  ];
  if (!typed) return { rows };

  const listed = new Set([myId, ...directs.map((direct) => partnerIn(direct).id)]);
  const found = (search.data ?? [])
    .map((message) => ({
      ...message,
      channel: channels.find(({ id }) => id === message.channelId),
    }))
    .filter(({ channel }) => channel);
  return {
    rows: [
      ...rows,
      ...section(
        chatText.people,
        'person',
        colleagues.filter((one) => !listed.has(one.id) && named(one)),
      ),
      ...section(chatText.messages, 'message', found),
    ],
    searching: sought !== typed || search.isFetching,
    searchError: search.error,
    loadMore: () => search.hasNextPage && !search.isFetching && search.fetchNextPage(),
  };
}
