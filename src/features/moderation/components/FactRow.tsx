import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';
import {colors, spacing} from '../../../theme';

type FactRowProps = {label: string; children: ReactNode};

/** A labelled value below a hairline, inside a card. */
export function FactRow({label, children}: FactRowProps) {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <AppText variant="caption" align="right">
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 42,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  value: {flex: 1, alignItems: 'flex-end'},
});
