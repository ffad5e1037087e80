import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchHeader } from '../../components/SearchHeader';
import { everywhereText as words } from '../../strings/joins';
import { Findings } from './components/Findings';

const HAS_WORD = /[\p{L}\p{N}]/u;

export function SearchEverywhereScreen({ route: { params: { q = '' } = {} }, navigation }) {
  return (
    <Screen
      header={
        <SearchHeader
          q={q}
          label={words.field}
          autoFocus={!q}
          onLeave={() => navigation.goBack()}
        />
      }
    >
      {HAS_WORD.test(q) ? (
        <Findings typed={q} />
      ) : (
        <EmptyState icon={Search} title={words.invitation} hint={words.hint} />
      )}
    </Screen>
  );
}
