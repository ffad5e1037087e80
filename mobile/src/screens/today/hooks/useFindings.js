import { searchContacts } from '@turna/common/contacts';
import { nameFilter, nameKey } from '@turna/common/turkish';
import { useEventSearch } from '../../../api/calendar/search';
import { useChannels } from '../../../api/chat/channelHooks';
import { useChatSearch } from '../../../api/chat/search';
import { useExternalContacts, useInternalContacts } from '../../../api/contacts/hooks';
import { useMailSearch } from '../../../api/mail/search';

/** Searches each area side by side, so that a slow or failed one holds up no other. */
export function useFindings(typed) {
  const books = [useInternalContacts(), useExternalContacts()];
  const { data: channels = [] } = useChannels();
  const mail = useMailSearch({ q: typed });
  const chat = useChatSearch(typed);
  const events = useEventSearch(typed);
  const queries = [mail, chat, events];
  const failed = queries.filter(({ error }) => error);
  const matches = nameFilter(typed);

  return {
    found: {
      people: books.flatMap(({ data = [] }) => searchContacts(data, typed)),
      channels: channels.filter(({ type, name }) => type === 'channel' && matches(nameKey(name))),
      mail: mail.data?.items ?? [],
      chat: chat.data ?? [],
      events: events.data?.items ?? [],
    },
    hasMoreMail: mail.hasNextPage,
    onDevice: mail.data?.onDevice,
    searching: queries.some(({ isFetching }) => isFetching),
    awaited: queries.some(({ isLoading }) => isLoading),
    error: failed[0]?.error,
    retry: () => failed.forEach(({ refetch }) => refetch()),
  };
}
