import type {DjMix} from '../../api/generated';
import {useOpenUrl} from '../../components';
import {
  pausePlayback,
  usePlaybackControl,
  type PlaybackControl,
  type PlayerDj,
} from '../../components/player/playback';

/** `toggle` plays a direct audio URL in the app, and opens a page URL outside it. */
export function useMixControl(dj: PlayerDj, mix: DjMix): PlaybackControl {
  const {id, title, url} = mix;
  const openUrl = useOpenUrl();
  const control = usePlaybackControl(
    entry => entry.audio?.id === id,
    () => [{dj, audio: {kind: 'mix', id, title, url}}],
  );

  function openPage() {
    pausePlayback();
    openUrl(url);
  }

  return mix.isPlayable ? control : {...control, toggle: openPage};
}
