import {z} from 'zod';

import {useAddMix, useUpdateMix} from '../../../api/djStudio';
import {FormTextField} from '../../../components';
import {useServices} from '../../../services/ServicesProvider';
import type {RootScreenProps} from '../../../utils';
import {httpsUrlSchema} from '../../../utils/httpsUrlSchema';
import {DraftFormScreen} from '../DraftFormScreen';
import {useDraftForm} from '../useDraftForm';

const mixSchema = z.object({
  id: z.string(),
  title: z.string().trim().min(1, 'Give the mix a title.'),
  url: httpsUrlSchema,
});

export function MixEditorScreen({route}: RootScreenProps<'MixEditor'>) {
  const {djId, mix} = route.params;
  const {generateId} = useServices();
  const addMix = useAddMix(djId);
  const updateMix = useUpdateMix();
  const editor = useDraftForm({
    name: `mix/${mix?.id ?? 'new'}`,
    initialValues: {
      id: mix?.id ?? generateId(),
      title: mix?.title ?? '',
      url: mix?.url ?? '',
    },
    schema: mixSchema,
    save: values => (mix ? updateMix : addMix).mutateAsync(values),
    successMessage: 'Mix saved',
  });
  const {control, setFocus} = editor.form;

  return (
    <DraftFormScreen
      title={mix ? 'Edit mix' : 'New mix'}
      submitLabel="Save mix"
      editor={editor}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Friday closing set"
        maxLength={120}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('url')}
      />
      <FormTextField
        control={control}
        name="url"
        label="Link"
        placeholder="https://"
        hint="A link to an audio file plays in Setlight. Any other page opens outside."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={editor.submitForm}
      />
    </DraftFormScreen>
  );
}
