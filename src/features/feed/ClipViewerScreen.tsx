import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDjClips} from '../../api/feed';
import {
  EmptyState,
  QueryContent,
  Screen,
  ScrollScreen,
  StackHeader,
} from '../../components';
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
      <Screen isEdgeToEdge header={<StackHeader isOverArtwork />}>
        <FeedPager
          query={clipsQuery}
          items={items}
          initialIndex={clipIndex}
          bottomInset={insets.bottom}
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryContent
        query={{...clipsQuery, data: isSearching ? undefined : clipsQuery.data}}
        skeleton={<FeedSkeleton />}>
        {() => (
          <EmptyState
            icon="video-off-outline"
            title="This clip is gone"
            message="It’s no longer on the DJ’s page."
            action={{label: 'Go back', onPress: () => navigation.goBack()}}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
