import type {TrackPreview} from '../../../api/generated';
import {ListRow, RoundButton} from '../../../components';
import {
  createTrackPreviewEntries,
  usePlaybackControl,
  type PlayerDj,
} from '../../../components/player/playback';
import {PlayButton} from '../../../components/player/PlayButton';
import {formatPlaybackTime} from '../../../utils';

type TrackRowProps = {dj: PlayerDj; track: TrackPreview; onDelete: () => void};

export function TrackRow({dj, track, onDelete}: TrackRowProps) {
  const control = usePlaybackControl(
    entry => entry.audio?.id === track.id,
    () => createTrackPreviewEntries(dj, [track]),
  );
  return (
    <ListRow
      leading={<PlayButton control={control} name={track.title} />}
      title={track.title}
      subtitle={`${formatPlaybackTime(track.durationSec)} preview`}
      trailing={
        <RoundButton
          icon="trash-can-outline"
          variant="plain"
          accessibilityLabel={`Delete ${track.title}`}
          onPress={onDelete}
        />
      }
    />
  );
}
