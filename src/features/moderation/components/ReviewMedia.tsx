import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  EmptyState,
  RemoteImage,
  RoundButton,
  showToast,
  Video,
} from '../../../components';
import {colors, radii, spacing} from '../../../theme';

export const REVIEW_MEDIA_HEIGHT = 340;

type ReviewImageProps = {url: string; label: string};

/** An uncropped image. iOS zooms it with a pinch. */
export function ReviewImage({url, label}: ReviewImageProps) {
  return (
    <ScrollView
      accessible
      role="img"
      accessibilityLabel={label}
      maximumZoomScale={4}
      style={styles.frame}
      contentContainerStyle={styles.content}>
      <RemoteImage
        url={url}
        resizeMode="contain"
        fallback={
          <EmptyState
            isCompact
            icon="image-off-outline"
            tone="warning"
            title="The image didn’t load"
          />
        }
      />
    </ScrollView>
  );
}

type PlaybackState = 'idle' | 'playing' | 'paused';

type ReviewVideoProps = {url: string; posterUrl: string | null};

/** Waits for a press, so that reported content never starts by itself. */
export function ReviewVideo({url, posterUrl}: ReviewVideoProps) {
  const isFocused = useIsFocused();
  const [playback, setPlayback] = useState<PlaybackState>('idle');
  const isPlaying = playback === 'playing';
  return (
    <View style={styles.frame}>
      {playback === 'idle' ? (
        <RemoteImage url={posterUrl} resizeMode="contain" />
      ) : (
        <Video
          uri={url}
          isPaused={!isPlaying || !isFocused}
          isRepeating
          resizeMode="contain"
          onInterrupt={() => setPlayback('paused')}
          onError={() => {
            setPlayback('idle');
            showToast('This clip didn’t load.', {tone: 'danger'});
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.control}>
        <RoundButton
          icon={isPlaying ? 'pause' : 'play'}
          accessibilityLabel={isPlaying ? 'Pause clip' : 'Play clip'}
          variant="overlay"
          size={52}
          onPress={() => setPlayback(isPlaying ? 'paused' : 'playing')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    height: REVIEW_MEDIA_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {flex: 1, justifyContent: 'center'},
  control: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});
