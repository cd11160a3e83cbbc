import {useState} from 'react';

import {ConfirmSheet, TextButton, TextField} from '../../../components';
import type {RootScreenProps} from '../../../utils';
import {FileChooser} from '../FileChooser';
import {UploadFormScreen} from '../UploadFormScreen';
import {ChosenVideo} from './ChosenVideo';
import {SourceEventField} from './SourceEventField';
import {
  MAX_CAPTION_LENGTH,
  MAX_CLIP_SECONDS,
  useClipDraft,
} from './useClipDraft';

export function PostClipScreen({
  route,
  navigation,
}: RootScreenProps<'PostClip'>) {
  const {djId} = route.params;
  const {draft, upload, updateDraft, chooseVideo, postClip, discardClip} =
    useClipDraft(djId);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  async function postAndClose() {
    // The upload can finish after this screen has closed.
    if ((await postClip()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function discardAndClose() {
    setIsDiscardSheetOpen(false);
    discardClip();
    navigation.goBack();
  }

  return (
    <UploadFormScreen
      title="New clip"
      headerAction={
        upload.file &&
        !upload.isBusy && (
          <TextButton
            label="Discard"
            color="dangerText"
            onPress={() => setIsDiscardSheetOpen(true)}
          />
        )
      }
      upload={upload}
      fileErrorTitle="Can’t use this video"
      submitLabel="Post clip"
      onSubmit={postAndClose}>
      {upload.file ? (
        <ChosenVideo
          file={upload.file}
          durationSeconds={draft.durationSeconds}
          isUploading={upload.isBusy}
          onReplace={chooseVideo}
        />
      ) : (
        <FileChooser
          icon="movie-open-plus-outline"
          label="Choose a video"
          description={`A highlight from your set, up to ${MAX_CLIP_SECONDS} seconds. Vertical looks best.`}
          onPress={chooseVideo}
        />
      )}
      <SourceEventField
        djId={djId}
        event={draft.event}
        isDisabled={upload.isBusy}
        onChange={event => updateDraft({event})}
      />
      <TextField
        label="Caption (optional)"
        placeholder="What was this moment?"
        hint={`${draft.caption.length}/${MAX_CAPTION_LENGTH}`}
        multiline
        maxLength={MAX_CAPTION_LENGTH}
        readOnly={upload.isBusy}
        value={draft.caption}
        onChangeText={caption => updateDraft({caption})}
      />
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        title="Discard this clip?"
        message="The video stays in your photo library."
        confirmLabel="Discard clip"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardAndClose}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </UploadFormScreen>
  );
}
