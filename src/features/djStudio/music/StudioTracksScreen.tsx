import {useState} from 'react';

import {useDeleteTrack, useTrackPreviews} from '../../../api/djStudio';
import {Banner} from '../../../components';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import type {RootScreenProps} from '../../../utils';
import {DeletionSheet} from '../DeletionSheet';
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
  const upload = useFileUpload('track', djId);
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const openEditor = () => navigation.navigate('AddTrack', {djId});

  return (
    <>
      <MusicList
        title="Track previews"
        description="Fans hear 30 seconds of your own tracks on every event you play."
        query={tracksQuery}
        empty={{icon: 'music-note', title: 'No tracks yet'}}
        addLabel="Add a track"
        onAdd={openEditor}
        renderRow={track => (
          <TrackRow
            key={track.id}
            dj={dj}
            track={track}
            onDelete={() => setDeletingId(track.id)}
          />
        )}>
        {upload.file && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={
              upload.isBusy ? 'Uploading a track' : 'A track isn’t added yet'
            }
            message={upload.file.name}
            action={{
              label: upload.isBusy ? 'View' : 'Resume',
              onPress: openEditor,
            }}
          />
        )}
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
