import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {useMe} from '../../api/me';
import {Avatar, FormTextField} from '../../components';
import {MeEditor} from './components/MeEditor';
import {useMeForm} from './useMeForm';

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
  const {control, editorState} = useMeForm({
    name: 'me/name',
    initialValues: {displayName: me?.displayName ?? ''},
    schema: nameFormSchema,
  });
  const displayName = useWatch({control, name: 'displayName'});

  return (
    <MeEditor title="Edit profile" state={editorState}>
      {me && (
        <Avatar id={me.id} name={displayName} size={72} style={styles.avatar} />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="DJ and brand names are set in their studios."
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => editorState.saveChanges()}
      />
    </MeEditor>
  );
}

const styles = StyleSheet.create({avatar: {alignSelf: 'center'}});
