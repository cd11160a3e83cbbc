import {StyleSheet} from 'react-native';

import {useLinkedSources} from '../../api/imports';
import {
  Button,
  EmptyState,
  QueryContent,
  ScreenTitle,
  ScrollScreen,
  StackHeader,
  StickyFooter,
} from '../../components';
import {SourceList} from '../../components/linkedSources/SourceList';
import {ListGroupSkeleton} from '../../components/lists/ListGroupSkeleton';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';

export function LinkedSourcesScreen({
  route,
  navigation,
}: RootScreenProps<'LinkedSources'>) {
  const {djId} = route.params;
  const query = useLinkedSources(djId);
  const addAction = {
    label: 'Add a source',
    icon: 'plus',
    onPress: () => navigation.navigate('AddLinkedSource', {djId}),
  } as const;

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        query.data?.length ? (
          <StickyFooter>
            <Button {...addAction} />
          </StickyFooter>
        ) : undefined
      }
      onRefresh={query.refetch}
      contentStyle={styles.content}>
      <ScreenTitle
        title="Linked sources"
        subtitle="We check your links every 6 hours and add new gigs to your page."
      />
      {query.data && <OfflineBanner query={query} />}
      <QueryContent query={query} skeleton={<ListGroupSkeleton />}>
        {sources =>
          sources.length > 0 ? (
            <SourceList sources={sources} />
          ) : (
            <EmptyState
              icon="link-variant"
              title="Never type a gig twice"
              message="Link the page or calendar where your dates already are."
              action={addAction}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
});
