import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {colors} from '../../theme';
import {BlurredArtwork} from '../artwork/BlurredArtwork';
import {Scrim} from '../artwork/Scrim';
import {AppText} from '../basics/AppText';
import {StackHeader} from './StackHeader';

const TITLE_FADE_DISTANCE = 60;

export type CollapsingHeaderProps = {
  title: string;
  /** The source of the blurred background. */
  artwork: {id: string; url: string | null};
  trailing?: ReactNode;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the artwork has passed under the header. */
  collapseOffset: number;
};

/** The header of an edge-to-edge `Screen`. Its title and background fade in. */
export function CollapsingHeader({
  title,
  artwork,
  trailing,
  scrollOffset,
  collapseOffset,
}: CollapsingHeaderProps) {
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
        <BlurredArtwork {...artwork} opacity={0.5} />
        <Scrim opacities={[0.3, 0.55, 1]} />
      </Animated.View>
      <StackHeader
        isOverArtwork
        center={
          <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
            <AppText variant="headerTitle" align="center" numberOfLines={1}>
              {title}
            </AppText>
          </Animated.View>
        }
        trailing={trailing}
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
