import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hash from 'lucide-react-native/icons/hash';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { messageOf } from '../../../api/ApiError';
import { Avatar } from '../../../components/Avatar';
import { TextButton } from '../../../components/Button';
import { Card, CardRow } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Labels';
import { ChatLink, EventLink, LinkRow, MailLink } from '../../../components/LinkRows';
import { Loaded } from '../../../components/Loaded';
import { FormScroll } from '../../../components/Screen';
import { ShortList } from '../../../components/ShortList';
import { RowsSkeleton } from '../../../components/Skeleton';
import { commonText } from '../../../strings/common';
import { everywhereText as words } from '../../../strings/joins';
import { useFindings } from '../hooks/useFindings';

export function Findings({ typed }) {
  const navigation = useNavigation();
  const { found, hasMoreMail, onDevice, searching, awaited, error, retry } = useFindings(typed);
  const groups = Object.entries(found).filter(([, items]) => items.length > 0);

  const draw = {
    people: ({ id, name, title, company, emails }) => (
      <LinkRow
        key={id}
        face={<Avatar name={name} email={emails[0] ?? name} size={36} />}
        title={name}
        hint={[title, company].filter(Boolean).join(' · ') || emails[0]}
        typed={typed}
        onPress={() => navigation.push('Person', { id })}
      />
    ),
    channels: ({ id, name, description }) => (
      <LinkRow
        key={id}
        icon={Hash}
        title={name}
        hint={description}
        typed={typed}
        onPress={() => navigation.push('Conversation', { id })}
      />
    ),
    mail: (mail) => <MailLink key={mail.id} mail={mail} typed={typed} />,
    chat: (message) => <ChatLink key={message.id} message={message} typed={typed} />,
    events: (event) => <EventLink key={event.id} event={event} typed={typed} />,
  };

  const outcome = error ? { error, refetch: retry } : { data: groups };
  const nothing = (
    <Loaded query={searching ? {} : outcome} skeleton={<RowsSkeleton rows={4} lines={2} />}>
      {() => <EmptyState icon={SearchX} title={commonText.noResults} hint={words.noResultsHint} />}
    </Loaded>
  );

  return (
    <FormScroll>
      {onDevice && <Footnote icon={CloudOff}>{words.onDevice}</Footnote>}
      {error && groups.length > 0 && (
        <Card role="alert">
          <CardRow
            title={words.incomplete}
            hint={messageOf(error)}
            end={<TextButton title={commonText.retry} onPress={retry} />}
          />
        </Card>
      )}
      {groups.map(([kind, items]) => (
        <View key={`${kind} ${typed}`} role="region" aria-label={words[kind]}>
          <ShortList label={words[kind]} items={items} first={3}>
            {draw[kind]}
          </ShortList>
          {kind === 'mail' && hasMoreMail && (
            <TextButton
              title={words.allMail}
              className="self-end"
              onPress={() => navigation.push('MailSearch', { q: typed })}
            />
          )}
        </View>
      ))}
      {groups.length === 0 ? nothing : awaited && <RowsSkeleton rows={2} lines={2} />}
    </FormScroll>
  );
}
