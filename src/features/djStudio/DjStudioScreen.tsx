import {StyleSheet, View} from 'react-native';

import {useDjStudio} from '../../api/djStudio';
import {
  EmptyState,
  QueryContent,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
  SkeletonRow,
  StackHeader,
} from '../../components';
import {useLegalPages} from '../../components/account/useLegalPages';
import {ListGroupSkeleton} from '../../components/lists/ListGroupSkeleton';
import {spacing} from '../../theme';
import {OwnClipRowSkeleton} from './clips/OwnClipRow';
import {StudioHome} from './home/StudioHome';
import {DjSetup} from './setup/DjSetup';

export function DjStudioScreen() {
  const studioQuery = useDjStudio();
  const {openTerms} = useLegalPages();
  const dj = studioQuery.data?.dj;

  if (dj === null) {
    return <DjSetup />;
  }
  if (dj && !dj.isRemoved) {
    return <StudioHome dj={dj} studioQuery={studioQuery} />;
  }
  return (
    <ScrollScreen
      header={<StackHeader title="DJ Studio" />}
      onRefresh={studioQuery.refetch}>
      <QueryContent query={studioQuery} skeleton={<StudioSkeleton />}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="danger"
            title="Your page is hidden"
            message="A moderator took it down after a report. The Terms say how to dispute that."
            action={{label: 'Read the Terms', onPress: openTerms}}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function StudioSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonRow artworkWidth={68} />
      <View style={styles.row}>
        <Skeleton height={44} radius={14} style={styles.cell} />
        <Skeleton height={44} radius={14} style={styles.cell} />
      </View>
      <Skeleton width="30%" height={22} />
      <OwnClipRowSkeleton />
      <Skeleton width="45%" height={22} />
      <ListGroupSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.lg, paddingTop: spacing.md},
  row: {flexDirection: 'row', gap: spacing.buttonGap},
  cell: {flex: 1},
});
