import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { useFolders } from '../../../api/mail/hooks';
import { useMailSearch } from '../../../api/mail/search';
import { TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { LongList } from '../../../components/LongList';
import { RowsSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { commonText } from '../../../strings/common';
import { searchText } from '../../../strings/mail';
import { useListBrowsing } from '../hooks/useListBrowsing';
import { MessageRow } from './MessageRow';

const FROM_THE_TOP = { disabled: true };

export function SearchResults({ search, onClearFilters }) {
  const query = useMailSearch(search);
  const { data: folders = [] } = useFolders();
  const clock = useClock();
  const { listEnd } = useLayout();
  const { listRef, open, openedId } = useListBrowsing(query.data?.items ?? []);

  const renderItem = ({ item }) => (
    <MessageRow
      message={item}
      clock={clock}
      lit={item.id === openedId}
      found={{ typed: search.q, folderName: folders.find(({ id }) => id === item.folderId)?.name }}
      onPress={() => open(item)}
    />
  );

  return (
    <Loaded query={query} skeleton={<RowsSkeleton />}>
      {({ items, onDevice }) => (
        <>
          <View className="min-h-11 flex-row items-center justify-between pl-4 pr-2">
            <Text
              aria-live="polite"
              size="caption"
              weight="semibold"
              tone="textMuted"
              className="shrink"
            >
              {searchText.count(items.length, { more: query.hasNextPage, onDevice })}
            </Text>
            {onClearFilters && (
              <TextButton title={searchText.clearFilters} onPress={onClearFilters} />
            )}
          </View>
          <LongList
            key={JSON.stringify(search)}
            ref={listRef}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={FROM_THE_TOP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: listEnd }}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={commonText.noResults}
                hint={onClearFilters ? searchText.tryFewerFilters : searchText.tryOtherWords}
              />
            }
            ListFooterComponent={query.isFetchingNextPage ? <RowsSkeleton rows={1} /> : null}
          />
        </>
      )}
    </Loaded>
  );
}
