import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';
import {colors, spacing} from '../../../theme';

type FactRowProps = {label: string; children: ReactNode};

/** A labelled value below a hairline, inside a card. A long value wraps under its label. */
export function FactRow({label, children}: FactRowProps) {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {typeof children === 'string' ? (
        <AppText variant="caption" style={styles.value}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    minHeight: 42,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  value: {maxWidth: '100%'},
});
