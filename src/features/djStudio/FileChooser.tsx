import {StyleSheet} from 'react-native';

import {AppText, IconTile, Touchable, type IconName} from '../../components';
import {colors, radii, spacing} from '../../theme';

type FileChooserProps = {
  icon: IconName;
  label: string;
  description: string;
  onPress: () => void;
};

/** Opens the picker of a form that has no file yet. */
export function FileChooser({
  icon,
  label,
  description,
  onPress,
}: FileChooserProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.chooser}>
      <IconTile icon={icon} tone="accent" size={56} />
      <AppText variant="heading" align="center" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chooser: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: {marginTop: spacing.sm},
});
