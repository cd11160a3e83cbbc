import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {z} from 'zod';

import {getErrorMessage} from '../../api/apiError';
import {useBrand, useSaveBrand} from '../../api/brands';
import {
  BrandKind,
  type BrandDetail,
  type UploadedMedia,
} from '../../api/generated';
import {
  Button,
  ConfirmSheet,
  Field,
  FormScreen,
  QueryContent,
  ScreenTitle,
  ScrollScreen,
  SegmentedControl,
  showToast,
  StackHeader,
  TextButton,
  TextField,
} from '../../components';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {ImageUploadField} from '../../components/uploads/ImageUploadField';
import {useFileUpload} from '../../components/uploads/useFileUpload';
import {usePersistedState} from '../../offline/usePersistedState';
import {useServices} from '../../services/ServicesProvider';
import type {RootScreenProps} from '../../utils';
import {getFieldErrors} from '../../utils/fieldErrors';
import {FormSkeleton} from './components/FormSkeleton';

const KIND_OPTIONS = [
  {value: BrandKind.series, label: 'Series'},
  {value: BrandKind.collective, label: 'Collective'},
  {value: BrandKind.label, label: 'Label'},
];

const brandSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1, 'Give the brand a name.'),
  kind: z.enum(BrandKind),
  description: z.string().trim(),
});

type BrandDraft = z.input<typeof brandSchema> & {
  logo: UploadedMedia | null;
  /** True once a request to create the brand may have reached the server. */
  hasBeenSent: boolean;
};

export function BrandEditorScreen({route}: RootScreenProps<'BrandEditor'>) {
  const brandId = route.params?.brandId;
  return brandId ? <SavedBrandForm brandId={brandId} /> : <BrandForm />;
}

function SavedBrandForm({brandId}: {brandId: string}) {
  const brandQuery = useBrand(brandId);
  if (brandQuery.data) {
    return <BrandForm brand={brandQuery.data} />;
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      <QueryContent query={brandQuery} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}

/** What is typed stays on the device until it is saved or discarded. */
function BrandForm({brand}: {brand?: BrandDetail}) {
  const navigation = useNavigation();
  const [newBrandId] = useState(useServices().generateId);
  const draftName = `brandDraft/${brand?.id ?? 'new'}`;
  const [storedDraft, setStoredDraft, clearStoredDraft] =
    usePersistedState<BrandDraft | null>(draftName, null);
  const logoUpload = useFileUpload('logo', draftName);
  const saving = useSaveBrand(finishEditing);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  const draft: BrandDraft = storedDraft ?? {
    id: brand?.id ?? newBrandId,
    name: brand?.name ?? '',
    kind: brand?.kind ?? 'series',
    description: brand?.description ?? '',
    logo: brand?.logoMediaId
      ? {id: brand.logoMediaId, url: brand.logoUrl}
      : null,
    hasBeenSent: false,
  };
  const validation = brandSchema.safeParse(draft);
  const errors = showsErrors ? getFieldErrors(validation.error) : {};
  const submitLabel = brand ? 'Save changes' : 'Create brand';
  const updateDraft = (changes: Partial<BrandDraft>) =>
    setStoredDraft(stored => ({...(stored ?? draft), ...changes}));

  function discardAndClose() {
    setIsDiscardSheetOpen(false);
    clearStoredDraft();
    logoUpload.discardFile();
    // A save can finish after the user has left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function saveBrand() {
    setShowsErrors(true);
    if (!validation.data) {
      return;
    }
    updateDraft({hasBeenSent: true});
    saving.mutate({
      brand: {...validation.data, logoMediaId: draft.logo?.id ?? null},
      isNew: !brand,
      isRetry: draft.hasBeenSent,
    });
  }

  function finishEditing({name}: BrandDetail) {
    showToast(brand ? 'Saved' : `${name} is live`, {tone: 'success'});
    discardAndClose();
  }

  function renderHeaderAction() {
    if (storedDraft) {
      return (
        <TextButton
          label="Discard"
          color="dangerText"
          onPress={() => setIsDiscardSheetOpen(true)}
        />
      );
    }
    return (
      brand && (
        <Button
          label="View page"
          variant="neutral"
          size="small"
          onPress={() =>
            navigation.navigate('BrandProfile', {brandId: brand.id})
          }
        />
      )
    );
  }

  return (
    <FormScreen
      header={<StackHeader trailing={renderHeaderAction()} />}
      footer={
        <SubmitFooter
          label={logoUpload.file ? 'Waiting for your logo' : submitLabel}
          errorMessage={
            saving.error && !logoUpload.file
              ? getErrorMessage(saving.error)
              : null
          }
          isDisabled={logoUpload.file !== null}
          isLoading={saving.isPending}
          onPress={saveBrand}
        />
      }>
      <ScreenTitle
        title={brand ? 'Edit brand' : 'New brand'}
        subtitle="Fans who follow it hear about every night you post under it."
      />
      <TextField
        label="Name"
        value={draft.name}
        error={errors.name}
        maxLength={80}
        autoCapitalize="words"
        onChangeText={name => updateDraft({name})}
      />
      <Field label="Kind">
        <SegmentedControl
          options={KIND_OPTIONS}
          value={draft.kind}
          onChange={kind => updateDraft({kind})}
        />
      </Field>
      <ImageUploadField
        label="Logo"
        kind="logo"
        name={draftName}
        value={draft.logo}
        onChange={logo => updateDraft({logo})}
      />
      <TextField
        label="Description"
        placeholder="Who you are and what you sound like"
        value={draft.description}
        maxLength={1000}
        multiline
        onChangeText={description => updateDraft({description})}
      />
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        title={brand ? 'Discard your changes?' : 'Discard this brand?'}
        message="This can’t be undone."
        confirmLabel={brand ? 'Discard changes' : 'Discard brand'}
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardAndClose}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </FormScreen>
  );
}
