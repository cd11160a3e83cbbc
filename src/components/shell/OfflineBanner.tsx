import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useIsOnline} from '../../offline/connectivity';
import {useNow} from '../../utils';
import {Badge} from '../basics/Badge';
import {Banner} from '../feedback/Banner';
import {useIsLargeText} from '../layout/useIsLargeText';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';

type OfflineBannerProps = {
  query: {
    dataUpdatedAt: number;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
  };
  /** Renders a badge in a narrow layout, where a banner would cover controls. */
  isCollapsible?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while the server is reachable. */
export function OfflineBanner({
  query,
  isCollapsible = false,
  style,
}: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  const isNarrow = useIsNarrowLayout();
  // The banner does not scroll away, so it omits what would add a line.
  const hasMessage = !isNarrow;
  const hasAction = !useIsLargeText();
  if (isOnline) {
    return null;
  }
  if (isCollapsible && isNarrow) {
    return (
      <Badge
        label="Offline"
        tone="warning"
        icon="cloud-off-outline"
        style={[styles.badge, style]}
      />
    );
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

const styles = StyleSheet.create({
  badge: {pointerEvents: 'none'},
});
