import {useEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {FeedClip, FeedItem} from '../../../api/generated';
import {
  Button,
  FadeIn,
  FallbackGradient,
  RemoteImage,
  RoundButton,
  Video,
} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {useIsOnline} from '../../../offline/connectivity';
import {spacing} from '../../../theme';
import {ClipCaption} from './ClipCaption';
import {ClipMenu} from './ClipMenu';
import {ClipProgress} from './ClipProgress';
import {DjByline} from './DjByline';
import {PageOverlay} from './PageOverlay';
import {SourceEventLink} from './SourceEventLink';

type ClipPageProps = {
  item: FeedItem;
  clip: FeedClip;
  /** True for the page in the viewport. */
  isActive: boolean;
  /** True while another screen or another app is in front. */
  isSuspended: boolean;
  isAutoplayEnabled: boolean;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
};

/** `poster` has no player; `paused` keeps the player and its position. */
type PlaybackState = 'poster' | 'playing' | 'paused' | 'failed';

export function ClipPage({
  item,
  clip,
  isActive,
  isSuspended,
  isAutoplayEnabled,
  isMuted,
  onMutedChange,
}: ClipPageProps) {
  const [chosenState, setChosenState] = useState<PlaybackState>();
  const [isReady, setIsReady] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const state = chosenState ?? (isAutoplayEnabled ? 'playing' : 'poster');
  const isPlaying = state === 'playing';
  const hasPlayer = isActive && (isPlaying || state === 'paused');
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  // In a narrow layout, the offline badge would cover the message.
  const hasErrorMessage = state === 'failed' && (isOnline || !isNarrow);
  const startPlayback = () => setChosenState('playing');
  const toggleMuted = () => onMutedChange(!isMuted);

  useEffect(() => {
    if (!isActive) {
      setChosenState(undefined);
      setIsReady(false);
      setPositionSeconds(0);
    }
  }, [isActive]);

  return (
    <>
      <RemoteImage
        url={clip.posterUrl}
        fallback={<FallbackGradient id={clip.id} />}
      />
      {hasPlayer && (
        <FadeIn isVisible={isReady} style={StyleSheet.absoluteFill}>
          <Video
            testID="clip-video"
            uri={clip.videoUrl}
            isPaused={!isPlaying || isSuspended}
            isMuted={isMuted}
            isRepeating
            onReady={() => setIsReady(true)}
            onProgress={progress =>
              setPositionSeconds(progress.positionSeconds)
            }
            onInterrupt={() => onMutedChange(true)}
            onError={() => setChosenState('failed')}
            style={StyleSheet.absoluteFill}
          />
        </FadeIn>
      )}
      {/* Screen readers use the Play and Unmute buttons instead. */}
      <Pressable
        testID="clip-surface"
        accessible={false}
        focusable={false}
        onPress={isPlaying ? toggleMuted : startPlayback}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.center}>
        {hasErrorMessage && (
          <Button
            label="This clip didn’t load. Try again"
            icon="refresh"
            variant="overlay"
            size="medium"
            onPress={startPlayback}
          />
        )}
        {!isPlaying && !hasErrorMessage && (
          <RoundButton
            icon="play"
            accessibilityLabel="Play clip"
            variant="overlay"
            size={72}
            iconSize={38}
            onPress={startPlayback}
          />
        )}
      </View>
      <ClipMenu clipId={clip.id} dj={item.dj} />
      <PageOverlay upcomingEvent={item.upcomingEvent}>
        <DjByline
          dj={item.dj}
          detail={
            clip.sourceEvent && <SourceEventLink event={clip.sourceEvent} />
          }>
          <RoundButton
            icon={isMuted ? 'volume-off' : 'volume-high'}
            accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
            variant="overlay"
            onPress={toggleMuted}
          />
        </DjByline>
        {clip.caption ? (
          <ClipCaption text={clip.caption} djName={item.dj.name} />
        ) : null}
        <ClipProgress
          positionSeconds={positionSeconds}
          durationSeconds={clip.durationSec}
          isPlaying={isPlaying}
          onToggle={() => setChosenState(isPlaying ? 'paused' : 'playing')}
        />
      </PageOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  center: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 100,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
