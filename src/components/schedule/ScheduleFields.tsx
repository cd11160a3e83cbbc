import {isFriday} from 'date-fns/isFriday';
import {isSaturday} from 'date-fns/isSaturday';
import {parseISO} from 'date-fns/parseISO';
import range from 'lodash/range';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {
  addNights,
  formatDuration,
  formatInZone,
  formatNightDate,
  getNightDate,
  joinDetails,
  useNow,
} from '../../utils';
import {
  resolveSchedule,
  type EventInterval,
  type Schedule,
  type ScheduleErrors,
} from '../../utils/eventSchedule';
import {toLocalDate, type LocalDate} from '../../utils/wallClock';
import {AppText} from '../basics/AppText';
import {Chip} from '../controls/Chip';
import {Field} from '../forms/Field';
import {EqualColumns} from '../layout/EqualColumns';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {Sheet} from '../sheets/Sheet';
import {MonthCalendar} from './MonthCalendar';
import {TimeField} from './TimeField';

const SUGGESTED_DATE_COUNT = 3;

type ScheduleFieldsProps = {
  value: Schedule;
  onChange: (value: Schedule) => void;
  /** The venue's time zone. */
  timeZone: string;
  cityName?: string;
  errors?: ScheduleErrors;
  allowsPastDates?: boolean;
};

/** An event's date, start and end. `resolveSchedule` validates the value. */
export function ScheduleFields({
  value,
  onChange,
  timeZone,
  cityName,
  errors = {},
  allowsPastDates = false,
}: ScheduleFieldsProps) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const now = useNow();
  const today = toLocalDate(now, timeZone);
  const {interval} = resolveSchedule(value, timeZone);

  function selectDate(date: LocalDate) {
    setIsCalendarOpen(false);
    onChange({...value, date});
  }

  return (
    <View style={styles.fields}>
      <Field label="Date" error={errors.date}>
        <ListGroup>
          <ListRow
            icon="calendar-blank-outline"
            title={
              value.date
                ? formatNightDate(value.date, 'EEEE d MMMM yyyy')
                : 'Choose a date'
            }
            onPress={() => setIsCalendarOpen(true)}
          />
        </ListGroup>
        <View style={styles.suggestions}>
          {listWeekendDates(today).map(date => (
            <Chip
              key={date}
              role="radio"
              label={date === today ? 'Tonight' : formatNightDate(date)}
              isSelected={date === value.date}
              onPress={() => selectDate(date)}
            />
          ))}
        </View>
      </Field>
      <EqualColumns>
        <TimeField
          label="Starts"
          value={value.startTime}
          error={errors.startTime}
          onChange={startTime => onChange({...value, startTime})}
        />
        <TimeField
          label="Ends"
          value={value.endTime}
          error={errors.endTime}
          onChange={endTime => onChange({...value, endTime})}
        />
      </EqualColumns>
      {interval && (
        <AppText variant="caption" color="textSecondary">
          {describeInterval(interval, timeZone, cityName)}
        </AppText>
      )}
      <Sheet isOpen={isCalendarOpen} onClose={() => setIsCalendarOpen(false)}>
        <MonthCalendar
          today={today}
          selection={
            value.date
              ? {firstDate: value.date, lastDate: value.date}
              : undefined
          }
          minDate={allowsPastDates ? undefined : getNightDate(now, timeZone)}
          onSelect={selectDate}
        />
      </Sheet>
    </View>
  );
}

function listWeekendDates(today: LocalDate): LocalDate[] {
  return range(14)
    .map(dayCount => addNights(today, dayCount))
    .filter(date => isFriday(parseISO(date)) || isSaturday(parseISO(date)))
    .slice(0, SUGGESTED_DATE_COUNT);
}

function describeInterval(
  {startsAt, endsAt}: EventInterval,
  timeZone: string,
  cityName?: string,
): string {
  const nightDate = getNightDate(startsAt, timeZone);
  const isAfterMidnight = nightDate !== toLocalDate(startsAt, timeZone);
  return joinDetails(
    [startsAt, endsAt]
      .map(instant => formatInZone(instant, timeZone, 'EEE HH:mm'))
      .join(' to '),
    formatDuration(startsAt, endsAt),
    cityName && `${cityName} time`,
    isAfterMidnight && `listed as ${formatNightDate(nightDate, 'EEEE')} night`,
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
