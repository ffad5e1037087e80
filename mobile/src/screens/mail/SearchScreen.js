import { CommonActions } from '@react-navigation/native';
import { searchLimits } from '@turna/common/limits';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useClock } from '../../hooks/useClock';
import { commonText } from '../../strings/common';
import { searchText } from '../../strings/mail';
import { SearchFilters } from './components/SearchFilters';
import { SearchResults } from './components/SearchResults';
import { filtersOf, NO_FILTERS } from './searchParams';

const TYPING_PAUSE_MS = 200;

export function SearchScreen({ route: { key, params = {} }, navigation }) {
  const { today } = useClock();
  const { q = '' } = params;
  const [typed, setTyped] = useState(q);
  const filters = filtersOf(params, today);
  const isFiltered = Object.values(filters).some(Boolean);

  useEffect(() => {
    if (typed.trim() === q) return undefined;
    const timer = setTimeout(
      () => navigation.setParams({ q: typed.trim() || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed, q, navigation]);

  // On a wide screen a result may be open beside the search, and closes with it.
  function leave() {
    const { routes } = navigation.getState();
    navigation.dispatch(
      CommonActions.reset({
        routes: routes.slice(
          0,
          routes.findIndex((route) => route.key === key),
        ),
      }),
    );
  }

  const header = (
    <View className="mt-2 min-h-[52px] flex-row items-center gap-1.5 pl-3.5 pr-4">
      <IconButton icon={ChevronLeft} label={commonText.back} onPress={leave} />
      <View className="flex-1">
        <SearchField
          autoFocus={!q && !isFiltered}
          label={searchText.field}
          maxLength={searchLimits.queryLength}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      <SearchFilters filters={filters} days={params.days} onChange={navigation.setParams} />
      {q || isFiltered ? (
        <SearchResults
          search={{ q, ...filters }}
          onClearFilters={isFiltered && (() => navigation.setParams(NO_FILTERS))}
        />
      ) : (
        <EmptyState icon={Search} title={searchText.invitation} hint={searchText.hint} />
      )}
    </Screen>
  );
}
