import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import clamp from 'lodash/clamp';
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
import {ClipPage} from './ClipPage';
import {FlyerPage} from './FlyerPage';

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
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isMuted, setIsMuted] = useClipMute();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isMotionReduced = useReducedMotion();
  const {isDataSaverOn} = useDataSaver();
  useScrollToTop(listRef);

  const activeIndex = clamp(scrolledIndex, 0, items.length - 1);
  const nextPosterUrl = getPosterUrl(items[activeIndex + 1]);

  // The mini-player changes `pageHeight` when it opens and when it closes.
  const alignActivePage = useEffectEvent((height: number) =>
    listRef.current?.scrollToOffset({
      offset: activeIndex * height,
      animated: false,
    }),
  );
  useEffect(() => {
    alignActivePage(pageHeight);
  }, [pageHeight]);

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
          onEndReached={query.loadMore}
          onEndReachedThreshold={2}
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
  page: {overflow: 'hidden'},
});
