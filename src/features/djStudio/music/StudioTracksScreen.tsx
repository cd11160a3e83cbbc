import {useState} from 'react';

import {useDeleteTrack, useTrackPreviews} from '../../../api/djStudio';
import {Banner, IconTile, ListRow, RoundButton} from '../../../components';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {formatPlaybackTime, type RootScreenProps} from '../../../utils';
import {DeletionSheet} from '../DeletionSheet';
import {MusicList} from './MusicList';

export function StudioTracksScreen({
  route,
  navigation,
}: RootScreenProps<'StudioTracks'>) {
  const {djId} = route.params;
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
          <ListRow
            key={track.id}
            leading={<IconTile icon="music-note" tone="accent" />}
            title={track.title}
            subtitle={`${formatPlaybackTime(track.durationSec)} preview`}
            trailing={
              <RoundButton
                icon="trash-can-outline"
                variant="plain"
                accessibilityLabel={`Delete ${track.title}`}
                onPress={() => setDeletingId(track.id)}
              />
            }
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
