import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type {EventCard, EventDetail} from '../../../api/generated';
import {
  AppText,
  BlurredArtwork,
  RoundButton,
  Scrim,
  StackHeader,
} from '../../../components';
import {useShare} from '../../../components/sharing/useShare';
import {colors} from '../../../theme';
import {EventMenu} from './EventMenu';

const TITLE_FADE_DISTANCE = 60;

type EventHeaderProps = {
  event: EventCard;
  detail: EventDetail | undefined;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the flyer has passed under the header. */
  collapseOffset: number;
};

export function EventHeader({
  event,
  detail,
  scrollOffset,
  collapseOffset,
}: EventHeaderProps) {
  const {shareEvent} = useShare();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [collapseOffset - TITLE_FADE_DISTANCE, collapseOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <>
      <Animated.View style={[styles.background, fadeStyle]}>
        <BlurredArtwork id={event.id} url={event.flyerThumbUrl} opacity={0.5} />
        <Scrim opacities={[0.3, 0.55, 1]} />
      </Animated.View>
      <StackHeader
        isOverArtwork
        center={
          <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
            <AppText variant="heading" align="center" numberOfLines={1}>
              {event.title}
            </AppText>
          </Animated.View>
        }
        trailing={
          <>
            {event.status !== 'draft' && (
              <RoundButton
                icon="export-variant"
                accessibilityLabel="Share"
                variant="overlay"
                onPress={() => shareEvent(event)}
              />
            )}
            <EventMenu event={event} detail={detail} />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  title: {pointerEvents: 'none'},
});
