import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  tones,
  type Tone,
} from '../../theme';
import {AppText} from '../basics/AppText';
import {FadeIn} from '../basics/FadeIn';
import {Icon, type IconName} from '../basics/Icon';
import {Button} from '../controls/Button';
import {useIsLargeText} from '../layout/useIsLargeText';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {useIosAnnouncement} from './useIosAnnouncement';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  tonight: 'clock-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type BannerProps = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  style,
}: BannerProps) {
  const {text, tint} = tones[tone];
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  // Between an icon and a button, a message would wrap after every few words.
  const hasIcon = !isLargeText && !(isNarrow && message && action);
  useIosAnnouncement(
    tone === 'danger' || tone === 'warning' ? title : undefined,
  );
  return (
    <FadeIn
      slideDistance={-12}
      style={[
        styles.banner,
        isLargeText ? styles.column : styles.row,
        {
          backgroundColor: colors[tint],
          borderColor: applyOpacity(colors[text], 0.22),
        },
        style,
      ]}>
      {hasIcon && <Icon name={icon} size={22} color={text} />}
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={!isLargeText && styles.text}>
        <AppText variant="buttonMedium" color={text}>
          {title}
        </AppText>
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
      {action && <Button {...action} variant="overlay" size="small" />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  column: {gap: spacing.sm},
  text: {flex: 1},
});
