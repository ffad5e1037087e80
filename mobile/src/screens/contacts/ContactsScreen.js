import { searchContacts } from '@turna/common/contacts';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useExternalContacts, useInternalContacts } from '../../api/contacts/hooks';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segment } from '../../components/Segment';
import { RowsSkeleton } from '../../components/Skeleton';
import { useDetail } from '../../hooks/useDetail';
import { useLayout } from '../../hooks/useLayout';
import { commonText } from '../../strings/common';
import { contactsText } from '../../strings/contacts';
import { ContactList } from './components/ContactList';
import { TransferMenu } from './components/TransferMenu';

const useFound = ({ data }, typed) =>
  useMemo(() => searchContacts(data ?? [], typed), [data, typed]);

const NoContacts = ({ onImport }) => (
  <EmptyState
    icon={UsersRound}
    title={contactsText.empty}
    hint={contactsText.emptyHint}
    action={<Button small kind="secondary" title={contactsText.import} onPress={onImport} />}
  />
);

const NoResults = ({ otherKind, otherCount, onSwitch }) => (
  <EmptyState
    icon={SearchX}
    title={commonText.noResults}
    hint={otherCount === 0 && contactsText.noResultsHint}
    action={
      otherCount > 0 && (
        <Button
          small
          kind="soft"
          title={contactsText.foundIn(otherKind, otherCount)}
          onPress={() => onSwitch(otherKind)}
        />
      )
    }
  />
);

export function ContactsScreen({ route, navigation }) {
  const { wide } = useLayout();
  const { opened, openDetail } = useDetail();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  const queries = { internal: useInternalContacts(), external: useExternalContacts() };
  const found = {
    internal: useFound(queries.internal, sought),
    external: useFound(queries.external, sought),
  };
  // A person's address does not say which list they are in.
  const external = route.params?.kind
    ? route.params.kind === 'external'
    : opened && queries.external.data?.some(({ id }) => id === opened.params?.id);
  const [kind, otherKind] = external ? ['external', 'internal'] : ['internal', 'external'];

  const show = (chosen) => navigation.setParams({ kind: chosen });
  const openImport = () => openDetail('ContactImport');

  function add() {
    show('external');
    openDetail('ContactEditor');
  }

  const header = (
    <TabHeader title={contactsText.title}>
      {kind === 'external' && (
        <TransferMenu canExport={queries.external.data?.length > 0} onImport={openImport} />
      )}
      <IconButton kind="primary" icon={UserRoundPlus} label={contactsText.add} onPress={add} />
    </TabHeader>
  );

  return (
    <Screen glow={!wide} header={header}>
      <View className="gap-1 px-4 pt-1">
        <SearchField label={contactsText.search} value={typed} onChangeText={setTyped} />
        <Segment
          label={contactsText.kind}
          options={Object.entries(contactsText.kinds).map(([value, title]) => ({
            value,
            title,
            count: found[value].length,
          }))}
          value={kind}
          onChange={show}
        />
      </View>
      <Loaded query={queries[kind]} skeleton={<RowsSkeleton lines={2} />}>
        {(all) => (
          <>
            <View>
              {all.length === 0 && <NoContacts onImport={openImport} />}
              {all.length > 0 && found[kind].length === 0 && (
                <NoResults
                  otherKind={otherKind}
                  otherCount={found[otherKind].length}
                  onSwitch={show}
                />
              )}
            </View>
            <ContactList contacts={found[kind]} view={`${kind} ${sought}`} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
