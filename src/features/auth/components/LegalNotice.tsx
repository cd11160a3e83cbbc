import {StyleSheet, View} from 'react-native';

import {AppText, Touchable, useFontScale} from '../../../components';
import {useLegalPages} from '../../../components/account/useLegalPages';
import {getHitSlop, spacing} from '../../../theme';

const LINK_HEIGHT = 16;
const SPACE_WIDTH = 3;

export function LegalNotice() {
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  const fontScale = useFontScale();
  return (
    <View style={[styles.notice, {columnGap: SPACE_WIDTH * fontScale}]}>
      <AppText variant="micro" color="textSecondary">
        By continuing you accept the
      </AppText>
      <LegalLink label="Terms" onPress={openTerms} />
      <AppText variant="micro" color="textSecondary">
        and
      </AppText>
      <LegalLink label="Privacy Policy" onPress={openPrivacyPolicy} />
    </View>
  );
}

function LegalLink({label, onPress}: {label: string; onPress: () => void}) {
  return (
    <Touchable role="link" hitSlop={getHitSlop(LINK_HEIGHT)} onPress={onPress}>
      <AppText variant="micro" color="textSecondary" style={styles.link}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
  link: {textDecorationLine: 'underline'},
});
