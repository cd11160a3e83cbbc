import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {getTrackPreviewsQuery} from '../../api/djStudio';
import {showToast, Video} from '../../components';
import {
  closePlayer,
  failPlayback,
  pausePlayback,
  playbackStore,
  playNext,
  progressStore,
  replaceCurrentEntry,
  seekRequests,
  createTrackPreviewEntries,
  type QueueEntry,
} from '../../components/player/playback';
import {useIsInForeground} from '../../offline/connectivity';
import type {VideoHandle} from '../../services/video';
import {useStore} from '../../utils';

/** Plays the current queue entry. Mount it once; unmounting closes the player. */
export function AudioOutput() {
  const {queue, status} = useStore(playbackStore);
  const videoRef = useRef<VideoHandle>(null);
  const isInForeground = useIsInForeground();
  const entry = status === 'failed' ? undefined : queue.at(0);

  useTrackPreviewLoader(entry?.audio ? undefined : entry);
  useEffect(() => closePlayer, []);
  useEffect(
    () =>
      seekRequests.subscribe(position => videoRef.current?.seekTo(position)),
    [],
  );
  useEffect(() => {
    if (!isInForeground) {
      pausePlayback();
    }
  }, [isInForeground]);

  return entry?.audio ? (
    <Video
      key={entry.audio.id}
      ref={videoRef}
      testID="audio-output"
      uri={entry.audio.url}
      isAudioOnly
      isPaused={status === 'paused'}
      onProgress={progressStore.setState}
      onEnd={playNext}
      onInterrupt={pausePlayback}
      onError={failPlayback}
    />
  ) : null;
}

/** Replaces `entry`, the current one, with the track previews of its DJ. */
function useTrackPreviewLoader(entry: QueueEntry | undefined) {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!entry) {
      return;
    }
    const {dj} = entry;
    let isCurrent = true;
    queryClient.fetchQuery(getTrackPreviewsQuery(dj.id)).then(
      trackPreviews => {
        if (!isCurrent) {
          return;
        }
        if (trackPreviews.length === 0) {
          showToast(`No previews available for ${dj.name}`);
        }
        replaceCurrentEntry(createTrackPreviewEntries(dj, trackPreviews));
      },
      () => isCurrent && failPlayback(),
    );
    return () => {
      isCurrent = false;
    };
  }, [entry, queryClient]);
}
