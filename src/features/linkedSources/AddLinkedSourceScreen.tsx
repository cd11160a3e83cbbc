import {useWatch} from 'react-hook-form';

import type {LinkedSource} from '../../api/imports';
import {
  FormScreen,
  FormTextField,
  ScreenTitle,
  SegmentedControl,
  StackHeader,
} from '../../components';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import type {RootScreenProps} from '../../utils';
import {CalendarFileField} from './components/CalendarFileField';
import {OwnScheduleSwitch} from './components/OwnScheduleSwitch';
import {useSourceForm} from './hooks/useSourceForm';
import type {SourceKind} from './sourceForm';

const KIND_OPTIONS: {value: SourceKind; label: string}[] = [
  {value: 'url', label: 'Link'},
  {value: 'file', label: 'Calendar file'},
];
const SUBMIT_LABELS = {url: 'Find my gigs', file: 'Import gigs'};

export function AddLinkedSourceScreen({
  route,
  navigation,
}: RootScreenProps<'AddLinkedSource'>) {
  const {replacedFile} = route.params;
  const {form, pickFile, submitForm} = useSourceForm(route.params, showSource);
  const {control, formState, setValue} = form;
  const [kind, file, isOwnSchedule] = useWatch({
    control,
    name: ['kind', 'file', 'isOwnSchedule'],
  });
  const {errors} = formState;

  function showSource({id, djId}: LinkedSource) {
    // Navigating from a closed screen would replace the one that is showing.
    if (!navigation.isFocused()) {
      return;
    }
    if (replacedFile) {
      navigation.goBack();
    } else {
      navigation.replace('LinkedSourceDetail', {djId, sourceId: id});
    }
  }

  return (
    <FormScreen
      header={<StackHeader backIcon="close" />}
      footer={
        <SubmitFooter
          label={SUBMIT_LABELS[kind]}
          errorMessage={errors.root?.server?.message}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <ScreenTitle
        title={replacedFile ? 'New version' : 'Add a source'}
        subtitle={
          replacedFile
            ? `Updates the gigs from ${replacedFile.name}.`
            : 'Your gigs appear on your page and reach your followers.'
        }
      />
      {!replacedFile && (
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={value => setValue('kind', value)}
        />
      )}
      {kind === 'url' ? (
        <FormTextField
          control={control}
          name="url"
          label="Page or calendar link"
          hint="Your page on a listing site, your own site, or a calendar feed (webcal://). We check it every 6 hours."
          placeholder="https://"
          icon="link-variant"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      ) : (
        <CalendarFileField
          file={file}
          error={errors.file?.message}
          onPick={pickFile}
        />
      )}
      <OwnScheduleSwitch
        value={isOwnSchedule}
        onValueChange={value => setValue('isOwnSchedule', value)}
      />
    </FormScreen>
  );
}
