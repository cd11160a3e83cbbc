import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {colors} from '../../theme';

type PullToRefreshProps = Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> & {onRefresh: () => Promise<unknown>};

/**
 * A `refreshControl` whose spinner shows only for a refresh that the user
 * started, not for a background refetch.
 */
export function PullToRefresh({onRefresh, ...props}: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
}
