import {useState} from 'react';
import {StyleSheet} from 'react-native';
import DateTimePicker, {type DateType} from 'react-native-ui-datepicker';

import {AppText, Button, Icon} from '../../../components';
import {colors, radii, sizes, typography} from '../../../theme';
import {
  formatNightRange,
  MAX_NIGHT_COUNT,
  type NightRange,
} from '../dateFilter';

const WEEK_ROW_COUNT = 6;
const ARROWS = {
  IconPrev: <Icon name="chevron-left" size={26} />,
  IconNext: <Icon name="chevron-right" size={26} />,
};

// The picker runs in UTC, so that the device's zone cannot shift a date.
function convertToPickerDate(night: string | undefined): Date | undefined {
  return night ? new Date(`${night}T00:00:00Z`) : undefined;
}

function convertToNight(date: DateType): string | undefined {
  return date ? new Date(date.valueOf()).toISOString().slice(0, 10) : undefined;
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
  const [{firstNight, lastNight}, setSelection] = useState<Partial<NightRange>>(
    initialRange ?? {},
  );
  const [year, month] = (initialRange?.firstNight ?? tonight)
    .split('-')
    .map(Number);
  const range = firstNight && {firstNight, lastNight: lastNight ?? firstNight};

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        Tap the first and last, up to {MAX_NIGHT_COUNT} nights.
      </AppText>
      <DateTimePicker
        mode="range"
        timeZone="UTC"
        year={year}
        month={month - 1}
        startDate={convertToPickerDate(firstNight)}
        endDate={convertToPickerDate(lastNight)}
        max={MAX_NIGHT_COUNT - 1}
        disabledDates={date => (convertToNight(date) ?? '') < tonight}
        onChange={({startDate, endDate}) =>
          setSelection({
            firstNight: convertToNight(startDate),
            lastNight: convertToNight(endDate),
          })
        }
        allowRangeReset
        disableMonthPicker
        disableYearPicker
        firstDayOfWeek={1}
        weekdaysFormat="short"
        containerHeight={WEEK_ROW_COUNT * sizes.touchTarget}
        components={ARROWS}
        styles={pickerStyles}
      />
      <Button
        label={range ? `Show ${formatNightRange(range)}` : 'Choose a night'}
        isDisabled={!range}
        onPress={() => range && onConfirm(range)}
      />
    </>
  );
}

const pickerStyles = StyleSheet.create({
  month_selector_label: {...typography.heading, color: colors.textPrimary},
  year_selector_label: {...typography.heading, color: colors.textPrimary},
  button_prev: {padding: 9},
  button_next: {padding: 9},
  weekday_label: {...typography.micro, color: colors.textMuted},
  day: {borderRadius: radii.tile},
  day_label: {...typography.label, color: colors.textPrimary},
  disabled_label: {color: colors.controlOutline},
  selected: {backgroundColor: colors.accentFill},
  selected_label: {color: colors.white},
  range_fill: {backgroundColor: colors.accentTint},
  range_middle: {backgroundColor: colors.transparent},
  range_middle_label: {color: colors.accentText},
});
