import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { usePerson } from '../../api/contacts/person';
import { useDirectory } from '../../api/directory/hooks';
import { useMe } from '../../api/profile/hooks';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailedSave } from '../../components/FailedSave';
import { Header } from '../../components/Header';
import { Footnote } from '../../components/Labels';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { GroupLabel } from '../../components/Section';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useOpenFile } from '../../hooks/useOpenFile';
import { commonText } from '../../strings/common';
import { personText } from '../../strings/contacts';
import { Dealings } from './components/Dealings';
import { DuplicateWarning } from './components/DuplicateWarning';
import { AddContactButton, RemoveContactButton } from './components/KeepingButtons';
import { PersonHeading } from './components/PersonHeading';
import { WaysToReach } from './components/WaysToReach';

function CardButton({ contact: { id, name } }) {
  const fileName = `${name.match(/[\p{L}\p{N} ]{1,60}/u)?.[0].trim() || personText.title}.vcf`;
  const { share, opening } = useOpenFile(`/contacts/${id}/vcard`, {
    fileName,
    mimeType: 'text/vcard',
  });
  return (
    <IconButton icon={Share} label={personText.shareCard} disabled={opening} onPress={share} />
  );
}

const Notes = ({ children }) => (
  <View>
    <GroupLabel>{personText.notes}</GroupLabel>
    <Card className="p-3.5">
      <Text tone="textSoft" selectable>
        {children}
      </Text>
    </Card>
  </View>
);

function WhoEdits({ ownerId }) {
  const owner = useDirectory().data?.byId.get(ownerId);
  return (
    <Footnote icon={Info}>{owner ? personText.sharedBy(owner.name) : personText.managed}</Footnote>
  );
}

/** Anyone's page. Its params are `{ id }` of a colleague or a contact, or `{ email, name? }`. */
export function PersonScreen({ route: { params = {} }, navigation }) {
  const query = usePerson(params);
  const { id, ownerId, waiting } = query.data ?? {};
  const me = useMe();
  const mine = ownerId === me.id;

  function edit() {
    // The address that led here may be edited away.
    navigation.setParams({ id });
    navigation.push('ContactEditor', { id });
  }

  const header = (
    <Header>
      {Boolean(id) && !waiting && <CardButton contact={query.data} />}
      {mine && <RemoveContactButton contact={query.data} />}
      {mine && <IconButton icon={Pencil} label={personText.edit} onPress={edit} />}
    </Header>
  );

  return (
    <Screen header={header}>
      <Loaded query={query} skeleton={<RowsSkeleton rows={3} />}>
        {(person) => (
          <FormScroll>
            <PersonHeading person={person} />
            {waiting &&
              (waiting.error ? (
                <FailedSave entry={waiting} />
              ) : (
                <Footnote icon={Clock}>{commonText.queued}</Footnote>
              ))}
            <WaysToReach person={person} />
            {Boolean(person.notes) && <Notes>{person.notes}</Notes>}
            {person.kind === 'unknown' && (
              <>
                <DuplicateWarning candidate={person} />
                <AddContactButton person={person} />
              </>
            )}
            {id !== me.id && person.emails.length > 0 && <Dealings emails={person.emails} />}
            {!mine && Boolean(id) && <WhoEdits ownerId={ownerId} />}
          </FormScroll>
        )}
      </Loaded>
    </Screen>
  );
}
