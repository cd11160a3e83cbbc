import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {Touchable} from '../basics/Touchable';
import type {SingleChoiceProps} from './SegmentedControl';
import {tabListProps} from './tabListProps';

/** At this scale, four labels still fit the width of a phone. */
const MAX_LABEL_FONT_SCALE = 1.5;

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SingleChoiceProps<Value>) {
  return (
    <View style={[styles.bar, style]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View {...tabListProps} style={styles.tabs}>
          {options.map(option => (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              hitSlop={spacing.sm}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                option.value === value && styles.selectedTab,
              ]}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                color={
                  option.value === value ? 'textPrimary' : 'textSecondary'
                }>
                {option.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1, borderBottomColor: colors.border},
  tabs: {flexDirection: 'row', gap: spacing.xxl},
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: {borderBottomColor: colors.accent},
});
