import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {EventCard} from '../../../api/generated';
import {Flyer, RemoteImage, Scrim} from '../../../components';
import {FLYER_ASPECT_RATIO, sizes} from '../../../theme';

type ParallaxFlyerProps = {event: EventCard; scrollOffset: SharedValue<number>};

/** A cancelled event's flyer fades out early, to leave room for the banner. */
export function useFlyerHeight(event: EventCard): number {
  const fullHeight = useWindowDimensions().width / FLYER_ASPECT_RATIO;
  return event.status === 'cancelled' ? fullHeight * 0.86 : fullHeight;
}

/** The full-width flyer. It scrolls at half speed and opens uncropped. */
export function ParallaxFlyer({event, scrollOffset}: ParallaxFlyerProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const height = useFlyerHeight(event);
  const speed = useReducedMotion() ? 0 : 0.5;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(0, scrollOffset.get()) * speed}],
  }));
  const {flyerUrl, title} = event;

  return (
    <View style={[styles.frame, {height}]}>
      <Animated.View style={parallaxStyle}>
        {/* The thumbnail is cached, so it shows while the full image loads. */}
        <Flyer
          id={event.id}
          title={title}
          nightDate={event.nightDate}
          url={event.flyerThumbUrl}
          width={width}
          radius={0}
          topInset={insets.top + sizes.stackHeader}
        />
        <RemoteImage url={flyerUrl} />
      </Animated.View>
      <Scrim edge="top" height={insets.top + 56} opacities={[0.72, 0]} />
      {event.status === 'cancelled' && (
        <Scrim opacities={[0.3, 0.3, 1]} locations={[0, 0.7, 1]} />
      )}
      {flyerUrl && (
        <Pressable
          role="button"
          accessibilityLabel="View the flyer"
          onPress={() => navigation.navigate('Flyer', {url: flyerUrl, title})}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
