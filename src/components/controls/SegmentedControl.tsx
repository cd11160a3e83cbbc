import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, getHitSlop, radii} from '../../theme';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import {SelectionFill} from './SelectionFill';
import {tabListProps} from './tabListProps';

const SEGMENT_HEIGHT = 32;
/** A larger label would break inside a word, since segments have equal widths. */
const MAX_LABEL_FONT_SCALE = 1.4;

export type SingleChoiceProps<Value extends string> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SingleChoiceProps<Value>) {
  return (
    <View {...tabListProps} style={[styles.track, style]}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={getHitSlop(SEGMENT_HEIGHT)}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <SelectionFill isSelected={option.value === value} />
          <AppText
            variant="buttonSmall"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            color={option.value === value ? 'accentText' : 'textSecondary'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {flex: 1, justifyContent: 'center', minHeight: SEGMENT_HEIGHT},
});
