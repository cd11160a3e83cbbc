import {Banner} from '../../../components';
import {ScheduleFields} from '../../../components/schedule/ScheduleFields';
import {VenuePicker} from '../../../components/venues/VenuePicker';
import {useSelectedCity} from '../../../offline/preferences';
import type {StepProps} from './stepProps';

export function ScheduleStep({draft, errors, onChange}: StepProps) {
  const {city} = useSelectedCity();
  const areSetsShifted =
    draft.schedule.startTime !== draft.lineupStartTime &&
    draft.slots.some(slot => slot.startTime !== '');
  return (
    <>
      <VenuePicker
        value={draft.venue}
        error={errors.venue}
        onChange={venue => onChange({venue})}
      />
      <ScheduleFields
        value={draft.schedule}
        timeZone={draft.venue?.timeZone ?? city?.tz ?? 'UTC'}
        cityName={draft.venue?.cityName ?? city?.name}
        errors={errors}
        onChange={schedule => onChange({schedule})}
      />
      {areSetsShifted && (
        <Banner
          title="Set times move with the start"
          message="Check them in the next step."
        />
      )}
    </>
  );
}
