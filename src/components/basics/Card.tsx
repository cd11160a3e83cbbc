import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../../theme';

export function Card({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
