import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {RadioMark} from './RadioMark';

type ChoiceCardProps = TouchableProps & {isSelected: boolean};

/** One of several cards in a row, which together form a radio group. */
export function ChoiceCard({
  isSelected,
  style,
  children,
  ...touchableProps
}: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.card, isSelected && styles.selected, style]}>
      {children}
      <View style={styles.mark}>
        <RadioMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  mark: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
