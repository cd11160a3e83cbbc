import {useController, type FieldErrors} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {applyFieldErrors} from '../../../api/apiError';
import type {useCreateClaim} from '../../../api/claims';
import type {DjSummary, UploadedMedia} from '../../../api/generated';
import {
  AppText,
  Avatar,
  FormScreen,
  FormTextField,
  HeaderBackdrop,
  hideToast,
  showToast,
  StackHeader,
} from '../../../components';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {usePersistedForm} from '../../../components/forms/usePersistedForm';
import {ProfileName} from '../../../components/profiles/ProfileName';
import {ImageUploadField} from '../../../components/uploads/ImageUploadField';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {spacing} from '../../../theme';
import {
  buildClaimRequest,
  claimFormSchema,
  EMPTY_CLAIM_FORM,
  MAX_NOTE_LENGTH,
  type ClaimFormValues,
} from '../claimForm';
import {CodeFields} from './CodeFields';
import {MethodCards} from './MethodCards';

const AVATAR_SIZE = 60;

type ClaimFormProps = {
  dj: DjSummary;
  createClaim: ReturnType<typeof useCreateClaim>;
};

/** The draft is stored, because posting the code means leaving the app. */
export function ClaimForm({dj, createClaim}: ClaimFormProps) {
  const draftName = `claim/${dj.id}`;
  const {form, setDraft, discardDraft} = usePersistedForm({
    name: draftName,
    initialValues: EMPTY_CLAIM_FORM,
    schema: claimFormSchema,
  });
  const upload = useFileUpload('evidence', draftName);
  const {control, formState, handleSubmit, setError} = form;
  const method = useController({control, name: 'method'}).field;
  const evidence = useController({control, name: 'evidence'});

  function changeMethod(nextMethod: ClaimFormValues['method']) {
    hideToast();
    method.onChange(nextMethod);
  }

  function changeEvidence(media: UploadedMedia | null) {
    evidence.field.onChange(media);
    // An upload can finish after this screen has closed.
    setDraft(draft => ({...(draft ?? form.getValues()), evidence: media}));
  }

  async function sendClaim(values: ClaimFormValues) {
    try {
      await createClaim.mutateAsync(buildClaimRequest(dj.id, values));
      discardDraft();
      upload.discardFile();
    } catch (error) {
      applyFieldErrors(error, setError);
    }
  }

  // The image field takes no focus, so its error can lie outside the viewport.
  function announceMissingImage(errors: FieldErrors<ClaimFormValues>) {
    if (errors.evidence) {
      showToast('Your claim needs an image.', {tone: 'danger'});
    }
  }

  return (
    <FormScreen
      backdrop={
        <HeaderBackdrop id={dj.id} url={dj.photoThumbUrl} height={210} />
      }
      header={<StackHeader isOverArtwork />}
      footer={
        <SubmitFooter
          label="Send claim"
          errorTitle="Not sent yet"
          errorMessage={formState.errors.root?.server?.message}
          isDisabled={method.value === 'evidence' && upload.file !== null}
          isLoading={createClaim.isPending}
          onPress={handleSubmit(sendClaim, announceMissingImage)}
        />
      }>
      <View style={styles.title}>
        <Avatar
          id={dj.id}
          name={dj.name}
          url={dj.photoThumbUrl}
          size={AVATAR_SIZE}
        />
        <View style={styles.name}>
          <AppText variant="overlineLarge">Claim this page</AppText>
          <ProfileName
            name={dj.name}
            reservedWidth={AVATAR_SIZE + spacing.flyerGap}
          />
        </View>
      </View>
      <AppText color="textSecondary">
        Show us that it’s you. Once a moderator agrees, you can edit the page,
        post clips and join lineups.
      </AppText>
      <MethodCards value={method.value} onChange={changeMethod} />
      {method.value === 'code' ? (
        <CodeFields djId={dj.id} control={control} />
      ) : (
        <ImageUploadField
          label="Photo or screenshot"
          kind="evidence"
          name={draftName}
          value={evidence.field.value}
          onChange={changeEvidence}
          hint="It should show your artist name. Only moderators see it, and we delete it 30 days after deciding."
          error={evidence.fieldState.error?.message}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note for the moderator (optional)"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  title: {flexDirection: 'row', alignItems: 'center', gap: spacing.flyerGap},
  name: {flex: 1, gap: 2},
});
