import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { messageOf } from '../api/ApiError';
import { commonText } from '../strings/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Draws `children(data)` whenever a query has data, even old data; else its error, or the skeleton. */
export function Loaded({ query, skeleton, children }) {
  const { data, error, refetch } = query;
  if (data !== undefined) return children(data);
  if (!error)
    return (
      <View role="progressbar" aria-label={commonText.loading}>
        {skeleton}
      </View>
    );
  if ([400, 404].includes(error.status))
    return <EmptyState icon={SearchX} title={commonText.notFound} hint={commonText.notFoundHint} />;

  const retry = (
    <Button small kind="secondary" title={commonText.retry} onPress={() => refetch()} />
  );
  return (
    <EmptyState
      icon={CloudOff}
      title={commonText.loadFailed}
      hint={messageOf(error)}
      action={retry}
    />
  );
}
