import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';
import {usePendingCallback} from '../utilities/usePendingCallback';

/** Returns a scroll view's `refreshControl`, which spins for a pull only and not for background refetches. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const [refresh, isRefreshing] = usePendingCallback(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
