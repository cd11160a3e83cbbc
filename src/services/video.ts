import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface PlaybackProgress {
  positionSeconds: number;
  durationSeconds: number;
}

export interface VideoHandle {
  seekTo(positionSeconds: number): void;
}

/** Playback pauses while the app is in the background. */
export interface VideoProps {
  ref?: Ref<VideoHandle>;
  uri: string;
  /** Plays the sound and occupies no space. */
  isAudioOnly?: boolean;
  isPaused: boolean;
  /** A muted player leaves other apps' audio playing. */
  isMuted?: boolean;
  isRepeating?: boolean;
  /** `cover` by default. */
  resizeMode?: 'cover' | 'contain';
  /** Called when the first frame, or the audio, is ready to play. */
  onReady?: () => void;
  /** Called about four times a second during playback. */
  onProgress?: (progress: PlaybackProgress) => void;
  /** Not called while `isRepeating` is set. */
  onEnd?: () => void;
  /**
   * Called when headphones are unplugged and, on Android, when another app
   * takes the audio focus.
   */
  onInterrupt?: () => void;
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}
