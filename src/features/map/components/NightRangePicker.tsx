import {useState} from 'react';

import {AppText, Button} from '../../../components';
import {MonthCalendar} from '../../../components/schedule/MonthCalendar';
import {addNights} from '../../../utils';
import {
  formatNightRange,
  MAX_NIGHT_COUNT,
  type NightRange,
} from '../dateFilter';

/** Extends a range of one night to `night` if it can, or starts a new range. */
function addNightToRange(
  range: NightRange | undefined,
  night: string,
): NightRange {
  if (range && range.firstNight === range.lastNight) {
    const [firstNight, lastNight] = [range.firstNight, night].sort();
    if (lastNight < addNights(firstNight, MAX_NIGHT_COUNT)) {
      return {firstNight, lastNight};
    }
  }
  return {firstNight: night, lastNight: night};
}

type NightRangePickerProps = {
  tonight: string;
  initialRange: NightRange | undefined;
  onConfirm: (range: NightRange) => void;
};

export function NightRangePicker({
  tonight,
  initialRange,
  onConfirm,
}: NightRangePickerProps) {
  // The first press starts a new range, whatever `initialRange` is.
  const [pickedRange, setPickedRange] = useState<NightRange>();
  const range = pickedRange ?? initialRange;

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        Tap the first and last, up to {MAX_NIGHT_COUNT} nights.
      </AppText>
      <MonthCalendar
        today={tonight}
        minDate={tonight}
        selection={
          range && {firstDate: range.firstNight, lastDate: range.lastNight}
        }
        onSelect={night => setPickedRange(addNightToRange(pickedRange, night))}
      />
      <Button
        label={range ? `Show ${formatNightRange(range)}` : 'Choose a night'}
        isDisabled={!range}
        onPress={() => range && onConfirm(range)}
      />
    </>
  );
}
