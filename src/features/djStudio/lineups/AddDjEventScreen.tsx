import {useController} from 'react-hook-form';

import {useDjStudio} from '../../../api/djStudio';
import {useCreateEvent} from '../../../api/promoterEvents';
import {AppText, FormTextField} from '../../../components';
import {ScheduleFields} from '../../../components/schedule/ScheduleFields';
import {ImageUploadField} from '../../../components/uploads/ImageUploadField';
import {useFileUpload} from '../../../components/uploads/useFileUpload';
import {VenuePicker} from '../../../components/venues/VenuePicker';
import {useSelectedCity} from '../../../offline/preferences';
import {useServices} from '../../../services/ServicesProvider';
import {resolveSchedule} from '../../../utils/eventSchedule';
import {DraftFormScreen} from '../DraftFormScreen';
import {useDraftForm} from '../useDraftForm';
import {createDjEventValues, djEventSchema} from './djEventForm';

const FORM_NAME = 'djEvent';

export function AddDjEventScreen() {
  const {generateId} = useServices();
  const {city} = useSelectedCity();
  const genreIds = useDjStudio().data?.dj?.genreIds;
  const createEvent = useCreateEvent();
  const flyerUpload = useFileUpload('flyer', FORM_NAME);
  const editor = useDraftForm({
    name: FORM_NAME,
    initialValues: createDjEventValues(generateId()),
    schema: djEventSchema,
    save: ({event, isRetry}): Promise<unknown> => {
      editor.form.setValue('isRetry', true);
      return createEvent.mutateAsync({event: {...event, genreIds}, isRetry});
    },
    successMessage: 'Gig added',
  });
  const {control} = editor.form;
  const venue = useController({control, name: 'venue'});
  const schedule = useController({control, name: 'schedule'});
  const {field: flyer} = useController({control, name: 'flyer'});
  const timeZone = venue.field.value?.timeZone ?? city?.tz ?? 'UTC';

  return (
    <DraftFormScreen
      title="Add a gig"
      submitLabel="Publish gig"
      editor={editor}
      imageUpload={flyerUpload}>
      <FormTextField
        control={control}
        name="title"
        label="Event name"
        autoCapitalize="words"
        maxLength={120}
      />
      <VenuePicker
        value={venue.field.value}
        error={venue.fieldState.error?.message}
        onChange={venue.field.onChange}
      />
      <ScheduleFields
        value={schedule.field.value}
        timeZone={timeZone}
        cityName={venue.field.value?.cityName ?? city?.name}
        allowsPastDates
        errors={
          schedule.fieldState.error &&
          resolveSchedule(schedule.field.value, timeZone).errors
        }
        onChange={schedule.field.onChange}
      />
      <FormTextField
        control={control}
        name="ticketUrl"
        label="Ticket link (optional)"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ImageUploadField
        label="Flyer (optional)"
        kind="flyer"
        name={FORM_NAME}
        value={flyer.value}
        onChange={flyer.onChange}
      />
      <AppText variant="caption" color="textSecondary">
        It goes on your page straight away, with you on the lineup. You can
        change or cancel it in Promoter Studio.
      </AppText>
    </DraftFormScreen>
  );
}
