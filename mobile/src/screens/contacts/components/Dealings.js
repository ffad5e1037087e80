import { useNavigation } from '@react-navigation/native';
import { msOf } from '@turna/common/calendar/times';
import { formatNearDay } from '@turna/common/format';
import { nearestFirst } from '@turna/common/search/events';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { useNearEvents } from '../../../api/calendar/hooks';
import { useFolders } from '../../../api/mail/hooks';
import { useMailSearch } from '../../../api/mail/search';
import { useToday } from '../../../api/today/hooks';
import { useTodoPeople } from '../../../api/today/people';
import { EventLink, LinkRow, MailLink } from '../../../components/LinkRows';
import { ShortList } from '../../../components/ShortList';
import { useClock, useNow } from '../../../hooks/useClock';
import { useOpenChatMessage } from '../../../hooks/useOpenChatMessage';
import { joinText } from '../../../strings/joins';

const RECENT_MAILS = 20;

const Group = ({ label, items = [], children }) =>
  items.length > 0 && (
    <View role="region" aria-label={label}>
      <ShortList label={label} items={items} first={3}>
        {children}
      </ShortList>
    </View>
  );

function OpenTodos({ isThem }) {
  const navigation = useNavigation();
  const openChatMessage = useOpenChatMessage();
  const { today } = useClock();
  const peopleOf = useTodoPeople();
  const todos = useToday().data?.todos.filter((todo) => !todo.done && peopleOf(todo).some(isThem));

  function open({ messageId, chatMessage }) {
    if (messageId) navigation.push('Message', { id: messageId });
    else if (chatMessage) openChatMessage(chatMessage);
    else navigation.navigate('TodayTab', { screen: 'Today', pop: true });
  }

  return (
    <Group label={joinText.openTodos} items={todos}>
      {(todo) => (
        <LinkRow
          key={todo.id}
          icon={ListChecks}
          title={todo.text}
          note={todo.dueDate && formatNearDay(todo.dueDate, today)}
          onPress={() => open(todo)}
        />
      )}
    </Group>
  );
}

function ComingMeetings({ isThem }) {
  const { timeZone } = useClock();
  const now = useNow();
  const attends = ({ response }) => response !== 'declined';
  const together = (useNearEvents().data?.items ?? []).filter(
    (event) =>
      attends(event) &&
      [event.organiser, ...event.attendees].filter(attends).some(isThem) &&
      msOf(event.end, timeZone) > now,
  );
  return (
    <Group label={joinText.comingMeetings} items={nearestFirst(together, now, timeZone)}>
      {(event) => <EventLink key={event.id} event={event} />}
    </Group>
  );
}

function RecentMail({ emails }) {
  const { data } = useMailSearch({ q: '', people: emails.join(','), limit: RECENT_MAILS });
  const bins = useFolders().data?.filter(({ kind }) => ['trash', 'junk'].includes(kind));
  const mails = data?.items.filter(({ folderId }) => bins?.every(({ id }) => id !== folderId));
  return (
    <Group label={joinText.recentMail} items={mails?.slice(0, RECENT_MAILS)}>
      {(mail) => <MailLink key={mail.id} mail={mail} />}
    </Group>
  );
}

/** What the user has going on with whoever has these addresses. */
export function Dealings({ emails }) {
  const isThem = ({ email }) => emails.includes(email?.toLowerCase());
  return (
    <>
      <OpenTodos isThem={isThem} />
      <ComingMeetings isThem={isThem} />
      <RecentMail emails={emails} />
    </>
  );
}
