import {Children, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {spacing} from '../../theme';
import {useFontScale} from './useFontScale';

/** In points at a font scale of 1. */
const MIN_COLUMN_WIDTH = 120;

type EqualColumnsProps = {style?: StyleProp<ViewStyle>; children: ReactNode};

/** Gives buttons or fields equal widths, and wraps them when the text is large. */
export function EqualColumns({style, children}: EqualColumnsProps) {
  const flexBasis = MIN_COLUMN_WIDTH * useFontScale();
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.buttonGap},
  column: {flexGrow: 1},
});
