import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing, type Tone} from '../../theme';
import {IconArtwork} from '../artwork/IconArtwork';
import {AppText} from '../basics/AppText';
import type {IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Button, type ButtonProps} from '../controls/Button';
import {useIsShortScreen} from '../layout/useIsShortScreen';

export type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the artwork that is drawn from `icon`. */
  artwork?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;
  /** For one section of a screen, or for a sheet. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  title,
  message,
  icon = 'music-note',
  tone = 'accent',
  artwork,
  action,
  isCompact = false,
  style,
}: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  const isFullSize = !isCompact && !isShortScreen;
  const titleVariant = isShortScreen ? 'title' : 'display';
  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.compact : styles.centered,
        isFullSize && styles.fullSize,
        isShortScreen && styles.shortScreen,
        style,
      ]}>
      {artwork ??
        (isCompact ? (
          <IconTile icon={icon} tone={tone} size={48} />
        ) : (
          <IconArtwork icon={icon} tone={tone} scale={isFullSize ? 1 : 0.7} />
        ))}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : titleVariant}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'neutral' : 'primary'}
          size={isFullSize ? 'large' : 'medium'}
          style={[styles.action, !isCompact && styles.wideAction]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs},
  compact: {paddingVertical: spacing.xxl, paddingHorizontal: spacing.sm},
  centered: {flexGrow: 1, justifyContent: 'center'},
  fullSize: {gap: spacing.md, paddingVertical: 40},
  shortScreen: {paddingVertical: spacing.md},
  title: {maxWidth: 320, marginTop: spacing.md},
  message: {maxWidth: 300},
  action: {marginTop: spacing.md},
  wideAction: {minWidth: 220, paddingHorizontal: spacing.xl},
});
