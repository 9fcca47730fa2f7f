import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/tokens';

/** Returns the pull-to-refresh control of a scroll view, or nothing without `onRefresh`. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.elevatedBackground}
    />
  );
}
