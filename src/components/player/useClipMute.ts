import {useEffect, useState} from 'react';
import {pausePlayback, playbackStore} from './playback';

/** Unmuting a clip pauses the audio player, and starting the player mutes the clip. */
export function useClipMute(): [boolean, (isMuted: boolean) => void] {
  const [isMuted, setIsMuted] = useState(true);

  useEffect(
    () =>
      playbackStore.subscribe(() => {
        if (playbackStore.getState().status === 'playing') {
          setIsMuted(true);
        }
      }),
    [],
  );

  function changeMute(shouldMute: boolean) {
    if (!shouldMute) {
      pausePlayback();
    }
    setIsMuted(shouldMute);
  }

  return [isMuted, changeMute];
}
