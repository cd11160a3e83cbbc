import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText, useFontScale} from '../../../components';
import {colors, radii, spacing} from '../../../theme';
import {formatTime} from '../../../utils';
import {createTimeScale} from '../timeScale';
import {getSetStatus, type DjSet, type Timetable} from '../timetable';
import {NOW_LINE_HEIGHT, SetBlock} from './SetBlock';

const TIME_COLUMN_WIDTH = 48;
const LABEL_HEIGHT = 20;
const ROOM_HEADER_HEIGHT = 24;
const MIN_COLUMN_WIDTH = 112;
const BLOCK_GAP = 4;
const MAX_LABEL_FONT_SCALE = 1.1;

type TimetableGridProps = {
  timetable: Timetable;
  /** The sets to flag as conflicting. */
  conflictingSets: DjSet[];
  timeZone: string;
  nowMs: number;
};

/** One column per room. Columns that do not fit scroll horizontally. */
export function TimetableGrid(props: TimetableGridProps) {
  const {timetable, conflictingSets, timeZone, nowMs} = props;
  const {columns, sets} = timetable;
  const {width} = useWindowDimensions();
  const fontScale = useFontScale();
  const scale = createTimeScale(sets, timeZone, fontScale);
  const columnWidth = Math.max(
    getColumnWidth(width, columns.length),
    MIN_COLUMN_WIDTH * fontScale,
  );
  const hasRooms = columns.some(column => column.room);
  const headerHeight = hasRooms ? ROOM_HEADER_HEIGHT * fontScale : 0;
  const getLabelTop = (instantMs: number) =>
    headerHeight + scale.getOffset(instantMs) - LABEL_HEIGHT / 2;
  const nowOffset = scale.getOffset(nowMs);
  const hasNowLine = nowOffset >= 0 && nowOffset <= scale.height;
  const visibleHoursMs = scale.hoursMs.filter(
    hourMs =>
      !hasNowLine ||
      Math.abs(scale.getOffset(hourMs) - nowOffset) >= LABEL_HEIGHT,
  );

  return (
    <View>
      {visibleHoursMs.map(hourMs => (
        <View
          key={hourMs}
          aria-hidden
          style={[styles.hour, {top: getLabelTop(hourMs)}]}>
          <AppText
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            isTabular>
            {formatTime(hourMs, timeZone)}
          </AppText>
        </View>
      ))}
      {hasNowLine && (
        <NowLine top={getLabelTop(nowMs)} label={formatTime(nowMs, timeZone)} />
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.columnScroller}
        contentContainerStyle={styles.columns}>
        {columns.map(column => (
          <View key={column.sets[0].id} style={{width: columnWidth}}>
            {hasRooms && (
              <AppText
                role="heading"
                variant="overline"
                color="textSecondary"
                numberOfLines={1}
                style={{height: headerHeight}}>
                {column.room ?? 'Room to be announced'}
              </AppText>
            )}
            <View style={{height: scale.height}}>
              {column.sets.map(set => {
                const top = scale.getOffset(set.startMs);
                return (
                  <SetBlock
                    key={set.id}
                    set={set}
                    status={getSetStatus(set, column, nowMs)}
                    hasConflict={conflictingSets.includes(set)}
                    timeZone={timeZone}
                    nowOffset={nowOffset}
                    top={top + BLOCK_GAP / 2}
                    height={scale.getOffset(set.endMs) - top - BLOCK_GAP}
                  />
                );
              })}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

/** A third column shows in part, which signals that the columns scroll. */
function getColumnWidth(screenWidth: number, columnCount: number): number {
  const availableWidth = screenWidth - 2 * spacing.gutter - TIME_COLUMN_WIDTH;
  const visibleCount = Math.min(columnCount, 2.1);
  return (availableWidth - (visibleCount - 1) * spacing.sm) / visibleCount;
}

/** Drawn behind the columns; each playing block continues it. */
function NowLine({top, label}: {top: number; label: string}) {
  return (
    <View aria-hidden style={[styles.now, {top}]}>
      <View style={styles.nowLabel}>
        <AppText
          variant="micro"
          color="background"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          isTabular>
          {label}
        </AppText>
      </View>
      <View style={styles.nowLine} />
    </View>
  );
}

const styles = StyleSheet.create({
  hour: {position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center'},
  columnScroller: {marginLeft: TIME_COLUMN_WIDTH, marginRight: -spacing.gutter},
  columns: {gap: spacing.sm, paddingRight: spacing.gutter},
  now: {
    position: 'absolute',
    left: -6,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowLabel: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TIME_COLUMN_WIDTH,
    height: LABEL_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryAccentText,
  },
  nowLine: {
    flex: 1,
    height: NOW_LINE_HEIGHT,
    backgroundColor: colors.secondaryAccentText,
  },
});
