import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSession } from '../api/session/context';
import { useTheme } from '../theme/ThemeProvider';

/** The `refreshControl` of a list that shows a topic's data. */
export function usePullToRefresh(topic) {
  const { refresh } = useSession();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh(topic);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
