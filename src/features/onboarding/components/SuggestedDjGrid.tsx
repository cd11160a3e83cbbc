import times from 'lodash/times';
import {StyleSheet, View} from 'react-native';

import type {DjSummary} from '../../../api/generated';
import type {useSuggestedDjs} from '../../../api/suggestions';
import {
  EmptyState,
  PagedList,
  ScreenTitle,
  Skeleton,
  SkeletonGroup,
  useIsLargeText,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {radii, spacing} from '../../../theme';
import {DJ_TILE_ASPECT_RATIO, DjTile} from './DjTile';

const CELL_PADDING = spacing.md / 2;

type SuggestedDjGridProps = {
  title: string;
  subtitle: string;
  query: ReturnType<typeof useSuggestedDjs>;
};

function renderCell({item: dj}: {item: DjSummary}) {
  return (
    <View style={styles.cell}>
      <DjTile dj={dj} />
    </View>
  );
}

export function SuggestedDjGrid({
  title,
  subtitle,
  query,
}: SuggestedDjGridProps) {
  const isLargeText = useIsLargeText();
  return (
    <PagedList
      query={query}
      items={query.data?.items}
      numColumns={isLargeText ? 1 : 2}
      keyExtractor={dj => dj.id}
      renderItem={renderCell}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle title={title} subtitle={subtitle} />
          {query.data && <OfflineBanner query={query} />}
        </View>
      }
      isCompact
      skeleton={<GridSkeleton />}
      empty={
        <EmptyState
          isCompact
          icon="account-music-outline"
          title="No DJs to suggest yet"
          message="New DJs appear as events are listed. You can follow them from any lineup."
          style={styles.cell}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {times(6, index => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <View style={styles.skeletonTile}>
            <Skeleton height="100%" radius={radii.card} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter - CELL_PADDING},
  header: {
    gap: spacing.md,
    paddingHorizontal: CELL_PADDING,
    marginBottom: spacing.md,
  },
  cell: {padding: CELL_PADDING},
  skeleton: {flexDirection: 'row', flexWrap: 'wrap'},
  skeletonCell: {width: '50%'},
  skeletonTile: {aspectRatio: DJ_TILE_ASPECT_RATIO},
});
