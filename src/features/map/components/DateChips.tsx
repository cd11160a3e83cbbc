import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, type ScrollViewInstance} from 'react-native';

import {Chip, Sheet} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {spacing} from '../../../theme';
import {formatNightRange, type DateFilter} from '../dateFilter';
import {NightRangePicker} from './NightRangePicker';

type DateChipsProps = {
  filter: DateFilter;
  /** The current night in the selected city. */
  tonight: string;
  onChange: (filter: DateFilter) => void;
};

export function DateChips({filter, tonight, onChange}: DateChipsProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isNarrow = useIsNarrowLayout();
  const range = typeof filter === 'string' ? undefined : filter;
  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        // The chip of a picked range is the last one and may not fit.
        onContentSizeChange={() =>
          range && scrollRef.current?.scrollToEnd({animated: false})
        }
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        <Chip
          label="Today"
          isSelected={filter === 'today'}
          onPress={() => onChange('today')}
        />
        <Chip
          label="This week"
          isSelected={filter === 'thisWeek'}
          onPress={() => onChange('thisWeek')}
        />
        <Chip
          label={range ? formatNightRange(range) : 'Pick dates'}
          icon={isNarrow ? undefined : 'calendar-range'}
          isSelected={range !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </ScrollView>
      <Sheet
        title="Pick your nights"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}>
        <NightRangePicker
          tonight={tonight}
          initialRange={range}
          onConfirm={nextRange => {
            setIsPickerOpen(false);
            onChange(nextRange);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  chips: {
    gap: spacing.sm,
    paddingTop: spacing.flyerGap,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
