import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {formatFileSize} from '../../../api/media';
import {
  AppText,
  Banner,
  Button,
  Card,
  ConfirmSheet,
  FormScreen,
  StackHeader,
  TextButton,
  TextField,
  Video,
} from '../../../components';
import type {LocalFile} from '../../../services/files';
import {colors, radii, spacing} from '../../../theme';
import {
  formatPlaybackTime,
  joinDetails,
  type RootScreenProps,
} from '../../../utils';
import {FileChooser} from '../FileChooser';
import {UploadFooter} from '../UploadFooter';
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
  const [isDiscardSheetOpen, setDiscardSheetOpen] = useState(false);

  async function postAndClose() {
    // The upload continues if the user leaves, who must not be moved again.
    if ((await postClip()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function discardAndClose() {
    setDiscardSheetOpen(false);
    discardClip();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title="New clip"
          backIcon="close"
          trailing={
            upload.file &&
            !upload.isBusy && (
              <TextButton
                label="Discard"
                color="dangerText"
                onPress={() => setDiscardSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <UploadFooter
          upload={upload}
          label="Post clip"
          onPress={postAndClose}
        />
      }>
      {upload.errorMessage && !upload.canRetry ? (
        <Banner
          tone="danger"
          title="Can’t use this video"
          message={upload.errorMessage}
        />
      ) : null}
      {upload.file ? (
        <ChosenVideo
          file={upload.file}
          durationSeconds={draft.durationSeconds}
          isLocked={upload.isBusy}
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
        onClose={() => setDiscardSheetOpen(false)}
      />
    </FormScreen>
  );
}

type ChosenVideoProps = {
  file: LocalFile;
  durationSeconds: number;
  isLocked: boolean;
  onReplace: () => void;
};

function ChosenVideo({
  file,
  durationSeconds,
  isLocked,
  onReplace,
}: ChosenVideoProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Card style={styles.card}>
      <View style={styles.frame}>
        <Video
          uri={file.uri}
          isMuted
          isRepeating
          isPaused={isLocked || isMotionReduced || !isFocused}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {joinDetails(
            formatPlaybackTime(durationSeconds),
            formatFileSize(file.sizeBytes),
          )}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Location data is removed.
        </AppText>
        <Button
          label="Replace"
          accessibilityLabel="Replace video"
          variant="neutral"
          size="small"
          isDisabled={isLocked}
          onPress={onReplace}
          style={styles.replace}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.flyerGap, padding: spacing.md},
  frame: {
    width: '38%',
    aspectRatio: 9 / 16,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  details: {flex: 1, justifyContent: 'center', gap: spacing.xs},
  replace: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
