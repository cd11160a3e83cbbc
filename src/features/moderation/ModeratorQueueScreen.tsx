import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {QueueKind} from '../../api/generated';
import {useQueueCounts, useReviewQueue} from '../../api/moderation';
import {
  Badge,
  EmptyState,
  PagedList,
  PullToRefresh,
  RoundButton,
  Screen,
  ScreenTitle,
  StackHeader,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {QueueEntry} from './components/QueueEntry';
import {QueueFilters} from './components/QueueFilters';
import {ReviewSkeleton} from './components/ReviewSkeleton';
import {useModeratorSheet} from './useModeratorSheet';

const EMPTY_MESSAGES = {
  all: 'New claims, reports and possible duplicates appear here.',
  claim: 'No claims are waiting for a decision.',
  report: 'No reports are open.',
  duplicate: 'No DJ pages look like duplicates.',
};

export function ModeratorQueueScreen({
  navigation,
}: RootScreenProps<'ModeratorQueue'>) {
  const [kind, setKind] = useState<QueueKind>();
  const queue = useReviewQueue(kind);
  const counts = useQueueCounts();
  const {startAction, sheet} = useModeratorSheet();
  const openLog = () => navigation.navigate('ModerationLog');

  return (
    <Screen
      header={
        <StackHeader
          trailing={
            <View style={styles.headerEnd}>
              <Badge
                label="Moderator"
                icon="shield-check"
                style={styles.badge}
              />
              <RoundButton
                icon="history"
                accessibilityLabel="Moderation log"
                variant="surface"
                onPress={openLog}
              />
            </View>
          }
        />
      }>
      <PagedList
        query={queue}
        items={queue.items}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <QueueEntry item={item} onAction={startAction} />
        )}
        refreshControl={
          <PullToRefresh
            onRefresh={() => Promise.all([queue.refetch(), counts.refetch()])}
          />
        }
        ListHeaderComponent={
          <>
            <ScreenTitle title="Review queue" />
            <QueueFilters
              value={kind}
              counts={counts.data}
              onChange={setKind}
            />
            {queue.data && (
              <OfflineBanner query={queue} style={styles.banner} />
            )}
          </>
        }
        skeleton={<ReviewSkeleton />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title="All clear"
            message={EMPTY_MESSAGES[kind ?? 'all']}
            action={{label: 'View the log', onPress: openLog}}
          />
        }
      />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerEnd: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.buttonGap,
  },
  badge: {alignSelf: 'center'},
  banner: {marginTop: spacing.md},
});
