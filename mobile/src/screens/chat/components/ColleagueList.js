import { nameFilter, nameKey } from '@turna/common/turkish';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../api/directory/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { LongList } from '../../../components/LongList';
import { SearchField } from '../../../components/SearchField';
import { RowsSkeleton } from '../../../components/Skeleton';
import { useLayout } from '../../../hooks/useLayout';
import { channelText } from '../../../strings/chat';
import { commonText } from '../../../strings/common';
import { PersonRow } from './PersonRow';

/** The directory with a search field, between whatever scrolls `above` and `below` that field. */
export function ColleagueList({ exceptIds, above, below, rowPropsOf }) {
  const directory = useDirectory();
  const { listEnd } = useLayout();
  const [typed, setTyped] = useState('');
  const active = directory.data?.active;
  const keys = useMemo(
    () => active?.map(({ name, title }) => nameKey(`${name} ${title ?? ''}`)),
    [active],
  );
  const matches = nameFilter(typed);
  const excepted = new Set(exceptIds);

  return (
    <View className="w-full max-w-[560px] flex-1 self-center">
      <LongList
        data={active?.filter(({ id }, index) => !excepted.has(id) && matches(keys[index])) ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow person={item} typed={typed} {...rowPropsOf(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: listEnd }}
        ListHeaderComponent={
          <View className="px-4 pb-1 pt-2">
            {above}
            <SearchField
              label={channelText.searchDirectory}
              value={typed}
              onChangeText={setTyped}
            />
            {below}
          </View>
        }
        ListEmptyComponent={
          <Loaded query={directory} skeleton={<RowsSkeleton lines={2} />}>
            {() => (
              <EmptyState
                icon={SearchX}
                title={typed ? commonText.noResults : channelText.nobodyLeft}
              />
            )}
          </Loaded>
        }
      />
    </View>
  );
}
