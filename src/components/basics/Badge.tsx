import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing, tones, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({label, tone = 'accent', icon, style}: BadgeProps) {
  const {text, tint} = tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, {backgroundColor: colors[tint]}]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="micro" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a row and in a column.
  container: {flexDirection: 'row'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  label: {flexShrink: 1},
});
