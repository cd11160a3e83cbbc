import type {UseQueryResult} from '@tanstack/react-query';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import type {VenuePin} from '../../../api/generated';
import {AppText, Banner} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {useIsOnline} from '../../../offline/connectivity';
import {colors, radii, spacing} from '../../../theme';
import type {DateFilter} from '../dateFilter';

type MapStatusProps = {
  query: UseQueryResult<VenuePin[]>;
  filter: DateFilter;
  hasSelection: boolean;
  hasVisiblePin: boolean;
  onShowAll: () => void;
  onShowWeek: () => void;
};

/** Says why the map shows no pins, or old ones. */
export function MapStatus({
  query,
  filter,
  hasSelection,
  hasVisiblePin,
  onShowAll,
  onShowWeek,
}: MapStatusProps) {
  const isOnline = useIsOnline();
  // The banner covers the map, so a narrow layout omits its message.
  const isNarrow = useIsNarrowLayout();
  if (!isOnline) {
    return <OfflineBanner query={query} isCollapsible={hasSelection} />;
  }
  if (query.isPending) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary">
          Finding nights
        </AppText>
      </View>
    );
  }
  if (query.data === undefined) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="We couldn’t load the events"
        message={getErrorMessage(query.error)}
        action={{label: 'Retry', onPress: () => query.refetch()}}
      />
    );
  }
  if (hasVisiblePin || hasSelection) {
    return null;
  }
  if (query.data.length > 0) {
    return (
      <Banner
        tone="accent"
        icon="map-marker-outline"
        title="Nothing in this area"
        action={{label: 'Show all', onPress: onShowAll}}
      />
    );
  }
  const isToday = filter === 'today';
  return (
    <Banner
      tone="accent"
      icon="weather-night"
      title={isToday ? 'Nothing on today' : 'Nothing on these nights'}
      message={isNarrow ? undefined : 'Try other dates or cities.'}
      action={isToday ? {label: 'This week', onPress: onShowWeek} : undefined}
    />
  );
}

const styles = StyleSheet.create({
  loading: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
