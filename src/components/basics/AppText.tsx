import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for times and counters. */
  isTabular?: boolean;
};

/** Titles are large already, and header titles and tab labels have a fixed width. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.2,
  display: 1.3,
  title: 1.5,
  headerTitle: 1.4,
  tab: 1.2,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
