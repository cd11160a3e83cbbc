import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing, type ColorName} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {useIsLargeText} from '../layout/useIsLargeText';

export type ListRowProps = Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'accessibilityLabel'
  | 'accessibilityHint'
  | 'testID'
> & {
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Artwork in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** A non-interactive element inside the pressable area. */
  accessory?: ReactNode;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  /** By default, shown on a pressable row that has nothing else at its end. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Removes the horizontal padding, for a row outside a `ListGroup`. */
  isFlush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  value,
  accessory,
  trailing,
  isDestructive = false,
  isDisabled = false,
  isFlush = false,
  onPress,
  hasChevron = Boolean(onPress) && !accessory && !trailing && !isDestructive,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const titleColor = isDestructive ? 'dangerText' : 'textPrimary';
  const content = (
    <>
      {leading}
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'dangerText' : 'textSecondary'}
        />
      )}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isDisabled ? 'textMuted' : titleColor}
          numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {value && isLargeText ? (
          <AppText color="textSecondary">{value}</AppText>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        !isFlush && styles.padded,
        isLargeText && styles.wrappingRow,
        style,
      ]}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.sm,
  },
  padded: {paddingHorizontal: 14},
  content: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingVertical: spacing.sm,
  },
  // Leaves room for icon buttons; a labelled one wraps to its own line.
  wideContent: {flexBasis: '70%'},
  text: {flex: 1, minWidth: 72},
  value: {flexShrink: 1, maxWidth: '55%'},
  chevron: {marginLeft: -spacing.sm, marginRight: -spacing.xs},
});
