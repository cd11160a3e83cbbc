import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {useMe, useUpdateMe} from '../../api/me';
import {FormTextField} from '../../components';
import {MeEditor} from './components/MeEditor';

const MAX_NAME_LENGTH = 60;

const nameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

export function EditNameScreen() {
  const {data: me} = useMe();
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: {displayName: me?.displayName ?? ''},
  });
  const saveName = form.handleSubmit(values => updateMe.mutate(values));

  return (
    <MeEditor
      title="Edit profile"
      updateMe={updateMe}
      hasChanges={form.formState.isDirty}
      onSave={saveName}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="DJ and brand names are set in their studios."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
    </MeEditor>
  );
}
