import {StyleSheet} from 'react-native';
import {useFeed} from '../../api/feed';
import {useLibrary} from '../../api/library';
import {
  HeaderBackdrop,
  QueryContent,
  Screen,
  ScrollScreen,
  Wordmark,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {TabHeader} from '../../components/shell/TabHeader';
import {spacing} from '../../theme';
import {EmptyFeed} from './components/EmptyFeed';
import {FeedPager} from './components/FeedPager';
import {FeedSkeleton} from './components/FeedSkeleton';

/** Selects the blue fallback gradient. */
const BACKDROP_ID = '0';

export function FeedScreen() {
  const feedQuery = useFeed();
  const hasFollows = useLibrary().followedDjIds.length > 0;
  const header = <TabHeader title={<Wordmark />} isOverArtwork />;

  if (feedQuery.items.length > 0) {
    return (
      <Screen
        isEdgeToEdge
        header={
          <>
            {header}
            <OfflineBanner
              query={feedQuery}
              isCollapsible
              style={styles.banner}
            />
          </>
        }>
        <FeedPager query={feedQuery} items={feedQuery.items} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      backdrop={<HeaderBackdrop id={BACKDROP_ID} height={420} />}
      onRefresh={feedQuery.refetch}>
      <QueryContent query={feedQuery} skeleton={<FeedSkeleton />}>
        {() =>
          hasFollows && feedQuery.isFetching ? (
            <FeedSkeleton />
          ) : (
            <>
              <OfflineBanner query={feedQuery} style={styles.inlineBanner} />
              <EmptyFeed hasFollows={hasFollows} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md, marginHorizontal: spacing.gutter},
  inlineBanner: {marginTop: spacing.md},
});
