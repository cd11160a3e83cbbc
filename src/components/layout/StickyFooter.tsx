import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import {useKeyboardHeight} from '../../utils';

type StickyFooterProps = ViewProps & {isRow?: boolean};

export function StickyFooter({
  isRow = false,
  style,
  ...viewProps
}: StickyFooterProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset + spacing.xs, spacing.md);
  return (
    <View
      {...viewProps}
      style={[styles.footer, isRow && styles.row, {paddingBottom}, style]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.buttonGap,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: {flexDirection: 'row'},
});
