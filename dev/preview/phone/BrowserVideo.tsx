import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import type {VideoProps} from '../../../src/services/video';

export function BrowserVideo({
  ref,
  uri,
  isAudioOnly,
  isPaused,
  isMuted,
  isRepeating,
  resizeMode = 'cover',
  onReady,
  onProgress,
  onEnd,
  onError,
  style,
  testID,
}: VideoProps) {
  const elementRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seekTo(positionSeconds) {
      elementRef.current!.currentTime = positionSeconds;
    },
  }));

  useEffect(() => {
    if (isPaused) {
      elementRef.current?.pause();
    } else {
      // `play` rejects when a pause interrupts it; load failures reach `onError`.
      elementRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  const videoElement = (
    <video
      ref={elementRef}
      src={uri}
      hidden={isAudioOnly}
      muted={isMuted}
      loop={isRepeating}
      playsInline
      data-testid={testID}
      style={{...FILL_STYLE, objectFit: resizeMode}}
      onLoadedData={onReady}
      onTimeUpdate={({currentTarget}) =>
        onProgress?.({
          positionSeconds: currentTarget.currentTime,
          durationSeconds: currentTarget.duration || 0,
        })
      }
      onEnded={onEnd}
      onError={() => onError?.(new Error(`Cannot play ${uri}.`))}
    />
  );
  return isAudioOnly ? videoElement : <View style={style}>{videoElement}</View>;
}

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;
