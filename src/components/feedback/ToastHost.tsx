import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing, tones} from '../../theme';
import {useStore} from '../../utils';
import {AppText} from '../basics/AppText';
import {FadeIn} from '../basics/FadeIn';
import {Icon} from '../basics/Icon';
import {TextButton} from '../controls/TextButton';
import {useIsLargeText} from '../layout/useIsLargeText';
import {TONE_ICONS} from './Banner';
import {hideToast, toastStore} from './toast';

const MESSAGE_TIMEOUT_MS = 4500;
/** Long enough to reach the action with a screen reader. */
const ACTION_TIMEOUT_MS = 10_000;
/** The height of a tab's header at a font scale of 2. */
const LARGE_TEXT_HEADER_HEIGHT = 82;

/** Renders the toast below the header, where no keyboard or footer covers it. */
export function ToastHost() {
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      hideToast,
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const headerHeight = isLargeText ? LARGE_TEXT_HEADER_HEIGHT : sizes.tabHeader;
  const {message, tone = 'neutral', action} = toast;
  return (
    <View
      style={[
        styles.host,
        !action && styles.passive,
        {top: insets.top + headerHeight + spacing.sm},
      ]}>
      <FadeIn
        key={message}
        slideDistance={-12}
        style={[styles.toast, !isLargeText && styles.row]}>
        {!isLargeText && (
          <Icon name={TONE_ICONS[tone]} color={tones[tone].text} />
        )}
        <AppText
          role="alert"
          variant="label"
          style={!isLargeText && styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', left: spacing.md, right: spacing.md},
  passive: {pointerEvents: 'none'},
  toast: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  message: {flex: 1},
});
