import {StyleSheet, View} from 'react-native';
import type {TrackPreview} from '../../../api/generated';
import {AppText, Equalizer, ListRow} from '../../../components';
import {
  usePlaybackControl,
  type QueueEntry,
} from '../../../components/player/playback';
import {PlayButton} from '../../../components/player/PlayButton';
import {formatPlaybackTime} from '../../../utils';

type TrackPreviewRowProps = {
  trackPreview: TrackPreview;
  /** Starts at 1. */
  position: number;
  getQueue: () => QueueEntry[];
};

export function TrackPreviewRow({
  trackPreview: {id, title, durationSec},
  position,
  getQueue,
}: TrackPreviewRowProps) {
  const control = usePlaybackControl(entry => entry.audio?.id === id, getQueue);
  return (
    <ListRow
      isFlush
      leading={
        <View style={styles.position}>
          {control.isPlaying ? (
            <Equalizer />
          ) : (
            <AppText variant="label" color="textSecondary" isTabular>
              {position}
            </AppText>
          )}
        </View>
      }
      title={title}
      subtitle={formatPlaybackTime(durationSec)}
      onPress={control.toggle}
      trailing={<PlayButton control={control} name={title} />}
    />
  );
}

const styles = StyleSheet.create({
  position: {alignItems: 'center', minWidth: 20},
});
