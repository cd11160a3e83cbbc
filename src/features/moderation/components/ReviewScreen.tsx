import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import {
  QueryContent,
  ScrollScreen,
  StackHeader,
  StickyFooter,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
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

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        query.data ? (
          <StickyFooter>{renderDecision(query.data, startAction)}</StickyFooter>
        ) : null
      }
      onRefresh={query.refetch}>
      {query.data ? <OfflineBanner query={query} /> : null}
      <QueryContent query={query} skeleton={<ReviewSkeleton />}>
        {review => children(review, startAction)}
      </QueryContent>
      {sheet}
    </ScrollScreen>
  );
}
