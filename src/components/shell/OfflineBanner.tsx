import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import type {StyleProp, ViewStyle} from 'react-native';
import {useIsOnline} from '../../offline/connectivity';
import {useNow} from '../../utils';
import {Banner} from '../feedback/Banner';
import {useIsLargeText} from '../layout/useIsLargeText';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';

type OfflineBannerProps = {
  query: {
    dataUpdatedAt: number;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
  };
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while the server is reachable. */
export function OfflineBanner({query, style}: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  // The banner does not scroll away, so it omits what would add a line.
  const hasMessage = !useIsNarrowLayout();
  const hasAction = !useIsLargeText();
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="You’re offline"
      message={
        hasMessage ? formatLastUpdate(query.dataUpdatedAt, now) : undefined
      }
      action={
        hasAction
          ? {
              label: 'Retry',
              isLoading: query.isFetching,
              onPress: () => query.refetch(),
            }
          : undefined
      }
      style={style}
    />
  );
}

/** In the device's time zone. `updatedAt` is 0 for a query without data. */
function formatLastUpdate(updatedAt: number, now: Date): string | undefined {
  if (updatedAt === 0) {
    return undefined;
  }
  return isSameDay(updatedAt, now)
    ? `Last updated at ${format(updatedAt, 'HH:mm')}`
    : `Last updated ${format(updatedAt, 'd MMM, HH:mm')}`;
}
