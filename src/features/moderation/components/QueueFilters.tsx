import sum from 'lodash/sum';
import {ScrollView, StyleSheet} from 'react-native';
import type {QueueCounts, QueueKind} from '../../../api/generated';
import {Chip} from '../../../components';
import {spacing} from '../../../theme';

const FILTERS: {kind: QueueKind | undefined; label: string}[] = [
  {kind: undefined, label: 'All'},
  {kind: 'claim', label: 'Claims'},
  {kind: 'report', label: 'Reports'},
  {kind: 'duplicate', label: 'Duplicates'},
];

type QueueFiltersProps = {
  value: QueueKind | undefined;
  counts: QueueCounts | undefined;
  onChange: (kind: QueueKind | undefined) => void;
};

export function QueueFilters({value, counts, onChange}: QueueFiltersProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {FILTERS.map(({kind, label}) => {
        const count =
          counts && (kind ? counts[kind] : sum(Object.values(counts)));
        return (
          <Chip
            key={label}
            role="radio"
            label={count ? `${label} ${count}` : label}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.gutter, marginTop: spacing.sm},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
