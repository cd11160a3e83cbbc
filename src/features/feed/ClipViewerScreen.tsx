import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hasErrorStatus} from '../../api/apiError';
import {useDjClips} from '../../api/feed';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';
import {FeedPager} from './components/FeedPager';
import {FeedSkeleton} from './components/FeedSkeleton';

/** A DJ's clips as feed pages, starting at `clipId`. */
export function ClipViewerScreen({
  route,
  navigation,
}: RootScreenProps<'ClipViewer'>) {
  const {djId, clipId} = route.params;
  const insets = useSafeAreaInsets();
  const clipsQuery = useDjClips(djId);
  const {items, hasNextPage, isFetching, isError, loadMore} = clipsQuery;
  const clipIndex = items.findIndex(item => item.clip?.id === clipId);
  const isSearching = clipIndex === -1 && (hasNextPage || isFetching);

  useEffect(() => {
    if (isSearching && !isError) {
      loadMore();
    }
  }, [isError, isSearching, loadMore]);

  if (clipIndex !== -1) {
    return (
      <Screen
        isEdgeToEdge
        header={
          <>
            <StackHeader isOverArtwork />
            <OfflineBanner
              query={clipsQuery}
              isCollapsible
              style={styles.banner}
            />
          </>
        }>
        <FeedPager
          query={clipsQuery}
          items={items}
          initialIndex={clipIndex}
          bottomInset={insets.bottom}
        />
      </Screen>
    );
  }
  const isClipGone =
    hasErrorStatus(clipsQuery.error, 404) ||
    (clipsQuery.isSuccess && !isSearching);
  return (
    <ScrollScreen header={<StackHeader />}>
      {isClipGone ? (
        <EmptyState
          icon="video-off-outline"
          title="This clip is gone"
          message="It’s no longer on the DJ’s page."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryContent
          query={{...clipsQuery, data: undefined}}
          skeleton={<FeedSkeleton />}>
          {() => null}
        </QueryContent>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.xs, marginHorizontal: spacing.gutter},
});
