import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {FeedItem} from '../../../api/generated';
import {PullToRefresh, type PagedQueryState} from '../../../components';
import {useClipMute} from '../../../components/player/useClipMute';
import {useIsInForeground} from '../../../offline/connectivity';
import {useDataSaver} from '../../../offline/preferences';
import {sizes} from '../../../theme';
import {useActivePage} from '../useActivePage';
import {ClipPage} from './ClipPage';
import {FlyerPage} from './FlyerPage';

/** The number of remaining items at which the next ones are requested. */
const LOAD_MORE_THRESHOLD = 4;

type FeedPagerProps = {
  query: PagedQueryState;
  items: FeedItem[];
  initialIndex?: number;
  /** The height of the home bar, on a screen without a tab bar. */
  bottomInset?: number;
};

/** Full-screen pages. Only the visible clip has a player. */
export function FeedPager({
  query,
  items,
  initialIndex = 0,
  bottomInset = 0,
}: FeedPagerProps) {
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [isMuted, setIsMuted] = useClipMute();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isMotionReduced = useReducedMotion();
  const {isDataSaverOn} = useDataSaver();
  useScrollToTop(listRef);

  const {activeIndex, setScrolledIndex} = useActivePage({
    items,
    initialIndex,
    pageHeight,
    listRef,
  });
  const nextPosterUrl = getPosterUrl(items[activeIndex + 1]);

  // Unlike `onEndReached`, this retries a failed request at the next swipe.
  const loadMore = useEffectEvent(() => query.loadMore?.());
  useEffect(() => {
    if (items.length - activeIndex <= LOAD_MORE_THRESHOLD) {
      loadMore();
    }
  }, [activeIndex, items.length]);

  useEffect(() => {
    if (nextPosterUrl) {
      // The page loads the poster itself if the prefetch fails.
      Promise.allSettled([Image.prefetch(nextPosterUrl)]);
    }
  }, [nextPosterUrl]);

  function renderPage({item, index}: {item: FeedItem; index: number}) {
    const isActive = index === activeIndex;
    return (
      // The key resets the playback state of a recycled page.
      <View
        key={item.id}
        testID="feed-page"
        aria-hidden={!isActive}
        style={[styles.page, {height: pageHeight, paddingBottom: bottomInset}]}>
        {item.clip && (
          <ClipPage
            item={item}
            clip={item.clip}
            isActive={isActive}
            isSuspended={!isFocused || !isInForeground}
            isAutoplayEnabled={!isDataSaverOn && !isMotionReduced}
            isMuted={isMuted}
            onMutedChange={setIsMuted}
          />
        )}
        {!item.clip && item.upcomingEvent && (
          <FlyerPage item={item} event={item.upcomingEvent} />
        )}
      </View>
    );
  }

  return (
    <View
      testID="feed-pager"
      style={styles.pager}
      onLayout={({nativeEvent}) => setPageHeight(nativeEvent.layout.height)}>
      {pageHeight > 0 && (
        <FlashList
          ref={listRef}
          testID="feed-list"
          data={items}
          renderItem={renderPage}
          keyExtractor={item => item.id}
          initialScrollIndex={initialIndex || undefined}
          // `pagingEnabled` rounds to the list's height, as does each page.
          pagingEnabled
          drawDistance={pageHeight}
          maintainVisibleContentPosition={{disabled: true}}
          showsVerticalScrollIndicator={false}
          onScroll={({nativeEvent}) =>
            setScrolledIndex(
              Math.round(nativeEvent.contentOffset.y / pageHeight),
            )
          }
          refreshControl={
            <PullToRefresh
              onRefresh={query.refetch}
              progressViewOffset={insets.top + sizes.tabHeader}
            />
          }
        />
      )}
    </View>
  );
}

function getPosterUrl(item: FeedItem | undefined): string | null | undefined {
  return item?.clip ? item.clip.posterUrl : item?.upcomingEvent?.flyerUrl;
}

const styles = StyleSheet.create({
  pager: {flex: 1},
  // With large text, the upcoming event stays visible and the top overflows.
  page: {justifyContent: 'flex-end', overflow: 'hidden'},
});
