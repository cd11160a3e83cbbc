import {useState} from 'react';

import {useAddTrack} from '../../../api/djStudio';
import {formatFileSize} from '../../../api/media';
import {
  AppText,
  IconTile,
  ListGroup,
  ListRow,
  RoundButton,
  showToast,
  TextField,
} from '../../../components';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {usePersistedState} from '../../../offline/usePersistedState';
import {useServices} from '../../../services/ServicesProvider';
import type {RootScreenProps} from '../../../utils';
import {FileChooser} from '../FileChooser';
import {UploadFormScreen} from '../UploadFormScreen';

const MAX_TITLE_LENGTH = 120;

/** "Harbour_Fog.wav" becomes "Harbour Fog". */
function suggestTitle(fileName: string): string {
  const title = fileName.replace(/\.\w+$/, '').replace(/_/g, ' ');
  return title.trim().slice(0, MAX_TITLE_LENGTH);
}

export function AddTrackScreen({
  route,
  navigation,
}: RootScreenProps<'AddTrack'>) {
  const {djId} = route.params;
  const {documentPicker} = useServices();
  const addTrack = useAddTrack(djId);
  const upload = useFileUpload('track', djId);
  // Null until the user types, while the field follows the file's name.
  const [typedTitle, setTypedTitle, clearTypedTitle] = usePersistedState<
    string | null
  >(`draft/track/${djId}`, null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const title = typedTitle ?? suggestTitle(upload.file?.name ?? '');
  const isTitleMissing = title.trim() === '';

  async function addAndClose() {
    setHasSubmitted(true);
    if (isTitleMissing) {
      return;
    }
    const isAdded = await upload.submitFile(media =>
      addTrack.mutateAsync({mediaId: media.id, title}),
    );
    if (isAdded) {
      clearTypedTitle();
      showToast('Track added', {tone: 'success'});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <UploadFormScreen
      title="New track"
      upload={upload}
      fileErrorTitle="Can’t use this file"
      submitLabel="Add track"
      onSubmit={addAndClose}>
      {upload.file ? (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="music-note" tone="accent" />}
            title={upload.file.name}
            subtitle={formatFileSize(upload.file.sizeBytes)}
            trailing={
              <RoundButton
                icon="close"
                variant="plain"
                accessibilityLabel="Remove file"
                isDisabled={upload.isBusy}
                onPress={upload.discardFile}
              />
            }
          />
        </ListGroup>
      ) : (
        <FileChooser
          icon="music-note-plus"
          label="Choose a track"
          description="MP3, M4A, WAV, AIFF, FLAC or Ogg, up to 50 MB."
          onPress={() =>
            upload.selectFile(() => documentPicker.pickDocument('audio'))
          }
        />
      )}
      <TextField
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        readOnly={upload.isBusy}
        value={title}
        error={
          hasSubmitted && upload.file && isTitleMissing
            ? 'Give the track a title.'
            : undefined
        }
        onChangeText={setTypedTitle}
      />
      <AppText variant="caption" color="textSecondary">
        We keep 30 seconds from after the intro and delete the rest. Only upload
        music that you have the right to share.
      </AppText>
    </UploadFormScreen>
  );
}
