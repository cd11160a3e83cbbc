import {StyleSheet, View} from 'react-native';
import {FLYER_ASPECT_RATIO} from '../../theme';
import {FallbackGradient} from './FallbackGradient';
import {RemoteImage} from './RemoteImage';
import {Scrim} from './Scrim';

type BlurredArtworkProps = {id: string; url?: string | null; opacity?: number};

/** Fills its parent with the blurred top-left area of the image at `url`. */
export function BlurredArtwork({id, url, opacity = 1}: BlurredArtworkProps) {
  return (
    <View aria-hidden style={[styles.frame, {opacity}]}>
      <View style={styles.enlarged}>
        <RemoteImage
          url={url}
          blurRadius={44}
          fallback={<FallbackGradient id={id} />}
        />
      </View>
    </View>
  );
}

type HeaderBackdropProps = Omit<BlurredArtworkProps, 'opacity'> & {
  height?: number;
};

/** The `backdrop` of a `Screen`: artwork color that fades into the background. */
export function HeaderBackdrop({id, url, height = 260}: HeaderBackdropProps) {
  return (
    <View style={[styles.header, {height}]}>
      <BlurredArtwork id={id} url={url} opacity={url ? 0.5 : 0.9} />
      <Scrim opacities={[0.3, 0.55, 1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden'},
  // The offset keeps the transparent edge of the blur outside the frame.
  enlarged: {
    position: 'absolute',
    top: -80,
    left: -80,
    width: '400%',
    aspectRatio: FLYER_ASPECT_RATIO,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
