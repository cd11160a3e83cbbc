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

import {colors, radii, sizes, spacing, type ColorName} from '../../theme';
import {formatNightDate} from '../../utils';
import type {LocalDate} from '../../utils/wallClock';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import {RoundButton} from '../controls/RoundButton';
import {useIosAnnouncement} from '../feedback/useIosAnnouncement';

const MAX_WEEK_COUNT = 6;
// Larger text would not fit a seventh of a small screen's width.
const MAX_DAY_FONT_SCALE = 1.5;
const MAX_WEEKDAY_FONT_SCALE = 1.3;

/** Both dates are included. They are equal for a single date. */
type DateRange = {firstDate: LocalDate; lastDate: LocalDate};

type MonthCalendarProps = {
  today: LocalDate;
  minDate?: LocalDate;
  selection?: DateRange;
  onSelect: (date: LocalDate) => void;
};

/**
 * Shows one month, and the selected date or range in it.
 *
 * react-native-ui-datepicker is not used because its day buttons cannot be
 * given a date label or a selected state, and it builds its grid in the
 * device's time zone.
 */
export function MonthCalendar({
  today,
  minDate = '',
  selection,
  onSelect,
}: MonthCalendarProps) {
  const [month, setMonth] = useState(
    startOfMonth(parseISO(selection?.firstDate ?? today)),
  );
  const monthTitle = format(month, 'MMMM yyyy');
  useIosAnnouncement(monthTitle);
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
    return (
      <Day
        key={date}
        date={date}
        isToday={date === today}
        isDisabled={date < minDate}
        selection={selection}
        onPress={() => onSelect(date)}
      />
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
          role="heading"
          variant="heading"
          align="center"
          aria-live="polite"
          style={styles.month}>
          {monthTitle}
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
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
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

type DayProps = {
  date: LocalDate;
  isToday: boolean;
  isDisabled: boolean;
  selection?: DateRange;
  onPress: () => void;
};

function Day({date, isToday, isDisabled, selection, onPress}: DayProps) {
  const isFirst = date === selection?.firstDate;
  const isLast = date === selection?.lastDate;
  const isSelected =
    selection !== undefined &&
    selection.firstDate <= date &&
    date <= selection.lastDate;

  function getTextColor(): ColorName {
    if (isFirst || isLast) {
      return 'white';
    }
    if (isSelected) {
      return 'accentText';
    }
    return isDisabled ? 'controlOutline' : 'textPrimary';
  }

  return (
    <View
      style={[
        styles.cell,
        isSelected && styles.range,
        isFirst && styles.rangeStart,
        isLast && styles.rangeEnd,
      ]}>
      <Touchable
        aria-selected={isSelected}
        accessibilityLabel={formatNightDate(date, 'EEEE d MMMM yyyy')}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.day,
          isToday && !isSelected && styles.today,
          (isFirst || isLast) && styles.endpoint,
        ]}>
        <AppText
          variant="label"
          isTabular
          color={getTextColor()}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
          {formatNightDate(date, 'd')}
        </AppText>
      </Touchable>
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
  // A constant height keeps the month buttons still in a bottom sheet.
  weeks: {minHeight: MAX_WEEK_COUNT * sizes.touchTarget},
  week: {flexDirection: 'row'},
  cell: {flex: 1},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  today: {backgroundColor: colors.surfaceRaised},
  endpoint: {backgroundColor: colors.accentFill},
  range: {backgroundColor: colors.accentTint},
  rangeStart: {
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
  },
  rangeEnd: {
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
  },
});
