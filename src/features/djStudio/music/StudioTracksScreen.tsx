import {useState} from 'react';

import {useDeleteTrack, useTrackPreviews} from '../../../api/djStudio';
import type {RootScreenProps} from '../../../utils';
import {DeletionSheet} from '../DeletionSheet';
import {UnsentFileBanner} from '../UnsentFileBanner';
import {MusicList} from './MusicList';
import {TrackRow} from './TrackRow';

export function StudioTracksScreen({
  route,
  navigation,
}: RootScreenProps<'StudioTracks'>) {
  const {dj} = route.params;
  const djId = dj.id;
  const tracksQuery = useTrackPreviews(djId);
  const deleteTrack = useDeleteTrack();
  const [deletingId, setDeletingId] = useState<string | null>(null);

  return (
    <>
      <MusicList
        title="Track previews"
        description="Fans hear 30 seconds of your own tracks on every event you play."
        query={tracksQuery}
        empty={{icon: 'music-note', title: 'No tracks yet'}}
        addLabel="Add a track"
        onAdd={() => navigation.navigate('AddTrack', {djId})}
        renderRow={track => (
          <TrackRow
            key={track.id}
            dj={dj}
            track={track}
            onDelete={() => setDeletingId(track.id)}
          />
        )}>
        <UnsentFileBanner kind="track" djId={djId} />
      </MusicList>
      <DeletionSheet
        targetId={deletingId}
        mutation={deleteTrack}
        title="Delete this track?"
        message="Its preview stops playing on your events."
        confirmLabel="Delete"
        onClose={() => setDeletingId(null)}
      />
    </>
  );
}
