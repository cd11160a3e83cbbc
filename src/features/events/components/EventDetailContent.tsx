import type {UseQueryResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {EventCard, EventDetail} from '../../../api/generated';
import {
  AppText,
  PullToRefresh,
  Screen,
  SectionHeader,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {colors, sizes, spacing} from '../../../theme';
import {EventFooter} from './EventFooter';
import {EventHeader} from './EventHeader';
import {EventSummary} from './EventSummary';
import {Lineup} from './Lineup';
import {ParallaxFlyer, useFlyerHeight} from './ParallaxFlyer';
import {VenueCard} from './VenueCard';

type EventDetailContentProps = {
  /** A cached card until `query` has data. */
  event: EventCard;
  query: UseQueryResult<EventDetail>;
  startsAtLineup: boolean;
};

export function EventDetailContent({
  event,
  query,
  startsAtLineup,
}: EventDetailContentProps) {
  const detail = query.data;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isLineupScrollPendingRef = useRef(startsAtLineup);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({contentOffset}) =>
    scrollOffset.set(contentOffset.y),
  );
  const headerHeight = useSafeAreaInsets().top + sizes.stackHeader;
  const flyerHeight = useFlyerHeight(event);

  function scrollToLineup({nativeEvent}: LayoutChangeEvent) {
    if (isLineupScrollPendingRef.current) {
      isLineupScrollPendingRef.current = false;
      const y = nativeEvent.layout.y - headerHeight;
      scrollRef.current?.scrollTo({y, animated: false});
    }
  }

  return (
    <Screen
      isEdgeToEdge
      testID="event-detail"
      header={
        <EventHeader
          event={event}
          detail={detail}
          scrollOffset={scrollOffset}
          collapseOffset={flyerHeight - headerHeight}
        />
      }
      footer={<EventFooter event={event} />}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        refreshControl={
          <PullToRefresh
            onRefresh={query.refetch}
            progressViewOffset={headerHeight}
          />
        }>
        <ParallaxFlyer event={event} scrollOffset={scrollOffset} />
        <View style={styles.section}>
          <OfflineBanner query={query} style={styles.banner} />
          <EventSummary event={event} detail={detail} />
        </View>
        <View onLayout={scrollToLineup} style={styles.section}>
          <Lineup event={event} lineupDjs={detail?.lineupDjs} />
        </View>
        <View style={[styles.section, styles.lastSection]}>
          {detail?.description ? (
            <>
              <SectionHeader variant="title" title="About" />
              <AppText selectable color="textSecondary">
                {detail.description}
              </AppText>
            </>
          ) : null}
          <SectionHeader variant="title" title="Venue" />
          <VenueCard venue={event.venue} />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  lastSection: {paddingBottom: spacing.xxl},
  banner: {marginTop: spacing.lg},
});
