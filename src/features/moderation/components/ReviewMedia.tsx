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
import {useClipMute} from '../../../components/player/useClipMute';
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

type ReviewVideoProps = {url: string; posterUrl: string | null};

/** Waits for a press, so that reported content never starts by itself. */
export function ReviewVideo({url, posterUrl}: ReviewVideoProps) {
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);
  // The clip pauses where a feed clip is muted, so that one sound plays at a time.
  const [isPaused, setIsPaused] = useClipMute();

  function togglePlayback() {
    setHasStarted(true);
    setIsPaused(!isPaused);
  }

  function handleError() {
    setHasStarted(false);
    setIsPaused(true);
    showToast('This clip didn’t load.', {tone: 'danger'});
  }

  return (
    <View style={styles.frame}>
      {hasStarted ? (
        <Video
          uri={url}
          isPaused={isPaused || !isFocused}
          isRepeating
          resizeMode="contain"
          onInterrupt={() => setIsPaused(true)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <RemoteImage url={posterUrl} resizeMode="contain" />
      )}
      <View style={hasStarted ? styles.cornerControl : styles.centerControl}>
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          accessibilityLabel={isPaused ? 'Play clip' : 'Pause clip'}
          variant="overlay"
          size={52}
          onPress={togglePlayback}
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
  centerControl: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerControl: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});
