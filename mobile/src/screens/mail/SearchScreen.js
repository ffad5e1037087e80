import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { useClock } from '../../hooks/useClock';
import { searchText } from '../../strings/mail';
import { SearchFilters } from './components/SearchFilters';
import { SearchResults } from './components/SearchResults';
import { filtersOf, NO_FILTERS } from './searchParams';

export function SearchScreen({ route: { key, params = {} }, navigation }) {
  const { today } = useClock();
  const { q = '' } = params;
  const filters = filtersOf(params, today);
  const isFiltered = Object.values(filters).some(Boolean);

  // On a wide screen a result may be open beside the search, and closes with it.
  function leave() {
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex((route) => route.key === key));
  }

  const header = (
    <SearchHeader q={q} label={searchText.field} autoFocus={!q && !isFiltered} onLeave={leave} />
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
