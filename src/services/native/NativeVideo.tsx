import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Video, {
  ViewType,
  type OnLoadData,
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
  const source = useMemo(
    () => ({uri, bufferConfig: {cacheSizeMB: ANDROID_CACHE_SIZE_MB}}),
    [uri],
  );

  useImperativeHandle(ref, () => ({
    seekTo: positionSeconds => playerRef.current?.seek(positionSeconds),
  }));

  function handleLoad({duration}: OnLoadData) {
    durationSecondsRef.current = duration;
    // Audio has no first frame, so iOS never calls onReadyForDisplay for it.
    if (isAudioOnly) {
      onReady?.();
    }
  }

  return (
    <Video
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
      onProgress={({currentTime}) =>
        onProgress?.({
          positionSeconds: currentTime,
          durationSeconds: durationSecondsRef.current,
        })
      }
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
