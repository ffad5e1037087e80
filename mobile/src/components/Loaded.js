import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { messageOf } from '../api/ApiError';
import { commonText } from '../strings/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const SKELETON_AFTER_MS = 150;

/** What is on the device comes sooner, and a skeleton would only flash and hold it up. */
function Late({ children }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, SKELETON_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return due ? children : <View className="h-11" />;
}

/** Draws `children(data)` whenever a query has data, even old data; else its error, or the skeleton. */
export function Loaded({ query, skeleton, children }) {
  const { data, error, refetch } = query;
  if (data !== undefined) return children(data);
  if (!error)
    return (
      <View role="progressbar" aria-label={commonText.loading}>
        <Late>{skeleton}</Late>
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
