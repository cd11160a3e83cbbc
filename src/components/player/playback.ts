import {useSyncExternalStore} from 'react';
import type {DjSummary, TrackPreview} from '../../api/generated';
import type {PlaybackProgress} from '../../services/video';
import {createStore} from '../../utils/createStore';
import {createEmitter} from '../../utils/emitter';

export type PlayerDj = Pick<DjSummary, 'id' | 'name' | 'photoThumbUrl'>;

export type Audio = {
  kind: 'trackPreview' | 'mix';
  id: string;
  title: string;
  url: string;
};

export type QueueEntry = {
  dj: PlayerDj;
  /** Without it, the entry stands for the DJ's track previews, not yet fetched. */
  audio?: Audio;
};

export type PlaybackStatus = 'playing' | 'paused' | 'failed';

type PlaybackState = {
  /** The first entry is the current one. Empty while the player is closed. */
  queue: QueueEntry[];
  status: PlaybackStatus;
};

export const playbackStore = createStore<PlaybackState>({
  queue: [],
  status: 'paused',
});

/** Null until the current entry reports a position. */
export const progressStore = createStore<PlaybackProgress | null>(null);

/** Emits the position to seek to, in seconds. */
export const seekRequests = createEmitter<number>();

export function createTrackPreviewEntries(
  dj: PlayerDj,
  trackPreviews: TrackPreview[],
): QueueEntry[] {
  return trackPreviews.map(({id, title, url}) => ({
    dj,
    audio: {kind: 'trackPreview', id, title, url},
  }));
}

function setQueue(queue: QueueEntry[], status: PlaybackStatus): void {
  progressStore.setState(null);
  playbackStore.setState({queue, status: queue.length > 0 ? status : 'paused'});
}

export function playQueue(queue: QueueEntry[]): void {
  setQueue(queue, 'playing');
}

export function playNext(): void {
  playQueue(playbackStore.getState().queue.slice(1));
}

export function closePlayer(): void {
  setQueue([], 'paused');
}

export function replaceCurrentEntry(entries: QueueEntry[]): void {
  const {queue, status} = playbackStore.getState();
  setQueue([...entries, ...queue.slice(1)], status);
}

export function failPlayback(): void {
  setQueue(playbackStore.getState().queue, 'failed');
}

export function pausePlayback(): void {
  const {queue, status} = playbackStore.getState();
  if (status === 'playing') {
    playbackStore.setState({queue, status: 'paused'});
  }
}

/** Pauses, resumes, or loads a failed entry again. */
export function togglePlayback(): void {
  const {queue, status} = playbackStore.getState();
  playbackStore.setState({
    queue,
    status: status === 'playing' ? 'paused' : 'playing',
  });
}

export function seekForward(offsetSeconds: number): void {
  const progress = progressStore.getState();
  if (progress) {
    const {positionSeconds, durationSeconds} = progress;
    const target = Math.min(positionSeconds + offsetSeconds, durationSeconds);
    progressStore.setState({positionSeconds: target, durationSeconds});
    seekRequests.emit(target);
  }
}

export type PlaybackControl = {
  isCurrent: boolean;
  isPlaying: boolean;
  toggle: () => void;
};

/**
 * The state of one play button. `toggle` plays `getQueue()`, unless the current
 * entry satisfies `matchesEntry`, in which case it pauses or resumes.
 */
export function usePlaybackControl(
  matchesEntry: (entry: QueueEntry) => boolean,
  getQueue: () => QueueEntry[],
): PlaybackControl {
  const status = useSyncExternalStore(playbackStore.subscribe, () => {
    const state = playbackStore.getState();
    const [entry] = state.queue;
    return entry && matchesEntry(entry) ? state.status : null;
  });
  return {
    isCurrent: status !== null,
    isPlaying: status === 'playing',
    toggle: () => (status ? togglePlayback() : playQueue(getQueue())),
  };
}
