import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  ListGroup,
  QueryContent,
  ScrollScreen,
  StackHeader,
  StickyFooter,
  type EmptyStateProps,
} from '../../../components';
import {ListGroupSkeleton} from '../../../components/lists/ListGroupSkeleton';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';

type MusicListProps<Item> = {
  title: string;
  description: string;
  query: UseQueryResult<Item[]>;
  renderRow: (item: Item) => ReactElement;
  empty: Pick<EmptyStateProps, 'icon' | 'title'>;
  addLabel: string;
  onAdd: () => void;
  /** Rendered above the list. */
  children?: ReactNode;
};

/** The layout that the screens of tracks and of mixes share. */
export function MusicList<Item>({
  title,
  description,
  query,
  renderRow,
  empty,
  addLabel,
  onAdd,
  children,
}: MusicListProps<Item>) {
  const addAction = {label: addLabel, icon: 'plus', onPress: onAdd} as const;
  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        query.data?.length ? (
          <StickyFooter>
            <Button {...addAction} />
          </StickyFooter>
        ) : null
      }
      onRefresh={query.refetch}
      contentStyle={styles.content}>
      {query.data && <OfflineBanner query={query} />}
      {children}
      <QueryContent
        query={query}
        skeleton={<MusicListSkeleton description={description} />}>
        {items =>
          items.length === 0 ? (
            <EmptyState {...empty} message={description} action={addAction} />
          ) : (
            <>
              <AppText color="textSecondary">{description}</AppText>
              <ListGroup dividerInset={66}>{items.map(renderRow)}</ListGroup>
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function MusicListSkeleton({description}: {description: string}) {
  return (
    <>
      <AppText color="textSecondary">{description}</AppText>
      <ListGroupSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.sm},
});
