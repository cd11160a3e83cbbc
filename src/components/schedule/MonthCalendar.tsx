import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import chunk from 'lodash/chunk';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../theme';
import type {LocalDate} from '../../utils/wallClock';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import {RoundButton} from '../controls/RoundButton';

type MonthCalendarProps = {
  /** Today in the venue's time zone. */
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
};

/** Selects a calendar date, which never passes through the device's zone. */
export function MonthCalendar({
  today,
  value,
  onChange,
  minDate = '',
}: MonthCalendarProps) {
  const [month, setMonth] = useState(startOfMonth(parseISO(value || today)));
  const weeks = chunk(
    eachDayOfInterval({
      start: startOfISOWeek(month),
      end: endOfISOWeek(endOfMonth(month)),
    }),
    7,
  );

  function renderDay(day: Date) {
    const date = format(day, 'yyyy-MM-dd');
    if (!isSameMonth(day, month)) {
      return <View key={date} style={styles.cell} />;
    }
    const isSelected = date === value;
    const isDisabled = date < minDate;
    const color = isDisabled ? 'controlOutline' : 'textPrimary';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={format(day, 'EEEE d MMMM yyyy')}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={[
          styles.cell,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText variant="label" isTabular color={isSelected ? 'white' : color}>
          {format(day, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <RoundButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          variant="neutral"
          isDisabled={format(month, 'yyyy-MM-dd') <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText
          variant="heading"
          align="center"
          aria-live="polite"
          style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <RoundButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          variant="neutral"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(day => (
          <AppText
            key={day.getDay()}
            variant="micro"
            color="textMuted"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}>
            {format(day, 'EEE')}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeks.map((days, index) => (
          <View key={index} style={styles.week}>
            {days.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  month: {flex: 1},
  weekdays: {flexDirection: 'row', paddingVertical: spacing.md},
  // Room for six weeks, so that the month buttons stay under the finger.
  weeks: {minHeight: 6 * sizes.touchTarget},
  week: {flexDirection: 'row'},
  cell: {flex: 1},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  today: {backgroundColor: colors.surfaceRaised},
  selected: {backgroundColor: colors.accentFill},
});
