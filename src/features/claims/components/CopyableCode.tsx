import {StyleSheet} from 'react-native';
import {AppText, Icon, showToast, Touchable} from '../../../components';
import {useServices} from '../../../services/ServicesProvider';
import {colors, radii, spacing} from '../../../theme';

export const LARGE_CODE_HEIGHT = 68;
/** Keeps the code on one line. */
const MAX_CODE_FONT_SCALE = 1.4;

type CopyableCodeProps = {code: string; isLarge?: boolean};

export function CopyableCode({code, isLarge = false}: CopyableCodeProps) {
  const {clipboard} = useServices();

  function copyCode() {
    clipboard.setText(code);
    showToast('Code copied', {tone: 'success'});
  }

  return (
    <Touchable
      accessibilityLabel={`Copy code ${code}`}
      onPress={copyCode}
      style={[styles.box, isLarge && styles.largeBox]}>
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        isTabular
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}>
        {code}
      </AppText>
      <Icon
        name="content-copy"
        color={isLarge ? 'accentText' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  largeBox: {
    minHeight: LARGE_CODE_HEIGHT,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
  code: {flex: 1, letterSpacing: 2},
});
