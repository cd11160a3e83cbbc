import {useImperativeHandle, useMemo, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video, {
  ViewType,
  type OnLoadData,
  type OnProgressData,
  type VideoRef,
} from 'react-native-video';

import type {VideoProps} from '../video';

const ANDROID_CACHE_SIZE_MB = 200;

export function NativeVideo({
  ref,
  uri,
  isAudioOnly = false,
  isPaused,
  isMuted = false,
  isRepeating = false,
  resizeMode = 'cover',
  onReady,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
  style,
  testID,
}: VideoProps) {
  const playerRef = useRef<VideoRef>(null);
  const durationSecondsRef = useRef(0);
  const lastProgressRef = useRef<{uri: string; positionSeconds: number}>(null);
  // Android's player requests audio focus only if it starts unmuted, so a
  // change of `isMuted` replaces it; `handleLoad` restores the position.
  const playerKey = Platform.OS === 'android' && isMuted ? 'muted' : 'default';
  const source = useMemo(
    () => ({uri, bufferConfig: {cacheSizeMB: ANDROID_CACHE_SIZE_MB}}),
    [uri],
  );

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => playerRef.current?.seek(positionSeconds),
  }));

  function handleLoad({duration}: OnLoadData) {
    durationSecondsRef.current = duration;
    if (lastProgressRef.current?.uri === uri) {
      playerRef.current?.seek(lastProgressRef.current.positionSeconds);
    }
    // Audio has no first frame, so iOS never calls onReadyForDisplay for it.
    if (isAudioOnly) {
      onReady?.();
    }
  }

  function handleProgress({currentTime: positionSeconds}: OnProgressData) {
    lastProgressRef.current = {uri, positionSeconds};
    onProgress?.({
      positionSeconds,
      durationSeconds: durationSecondsRef.current,
    });
  }

  return (
    <Video
      key={playerKey}
      ref={playerRef}
      source={source}
      paused={isPaused}
      muted={isMuted}
      repeat={isRepeating}
      resizeMode={resizeMode}
      disableFocus={isMuted}
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={!isAudioOnly}
      // Android's default SurfaceView ignores opacity and rounded corners.
      viewType={ViewType.TEXTURE}
      shutterColor="transparent"
      onLoad={handleLoad}
      onReadyForDisplay={isAudioOnly ? undefined : onReady}
      onProgress={handleProgress}
      onEnd={isRepeating ? undefined : onEnd}
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({hasAudioFocus}) => {
        if (!hasAudioFocus) {
          onInterrupt?.();
        }
      }}
      onError={({error}) =>
        onError?.(
          new Error(
            `Playback of ${uri} failed: ${error.errorString ?? error.localizedDescription}`,
          ),
        )
      }
      style={isAudioOnly ? styles.audioOnly : style}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  audioOnly: {position: 'absolute', width: 0, height: 0},
});
