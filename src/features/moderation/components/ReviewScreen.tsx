import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {hasErrorStatus} from '../../../api/apiError';
import {
  EmptyState,
  QueryContent,
  ScrollScreen,
  StackHeader,
  StickyFooter,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import type {StartAction} from '../moderatorActions';
import {useModeratorSheet} from '../useModeratorSheet';
import {ReviewSkeleton} from './ReviewSkeleton';

type ReviewScreenProps<Review> = {
  title: string;
  query: UseQueryResult<Review>;
  renderDecision: (review: Review, startAction: StartAction) => ReactNode;
  children: (review: Review, startAction: StartAction) => ReactNode;
};

/** The details of one queue item, above the buttons that decide it. */
export function ReviewScreen<Review>({
  title,
  query,
  renderDecision,
  children,
}: ReviewScreenProps<Review>) {
  const {startAction, sheet} = useModeratorSheet();
  const navigation = useNavigation();

  if (hasErrorStatus(query.error, 404)) {
    return (
      <ScrollScreen header={<StackHeader title={title} />}>
        <EmptyState
          icon="file-hidden"
          title="Nothing to review"
          message="This was withdrawn or deleted, so it needs no decision."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        query.data ? (
          <StickyFooter>{renderDecision(query.data, startAction)}</StickyFooter>
        ) : null
      }
      onRefresh={query.refetch}>
      {query.data ? (
        <OfflineBanner query={query} style={styles.banner} />
      ) : null}
      <QueryContent query={query} skeleton={<ReviewSkeleton />}>
        {review => children(review, startAction)}
      </QueryContent>
      {sheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm},
});
