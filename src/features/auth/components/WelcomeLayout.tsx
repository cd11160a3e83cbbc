import type {ReactNode} from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import collage from '../../../assets/images/welcome-collage.jpg';
import {AppText, Screen, Scrim, Wordmark} from '../../../components';
import {spacing} from '../../../theme';
import {useKeyboardHeight} from '../../../utils';

const WORDMARK_WIDTHS = {full: 280, compact: 146};
const MAX_WORDMARK_WIDTH_RATIO = 0.72;
/** How far the scrim behind the status bar extends below it. */
const TOP_SCRIM_OVERHANG = 36;

/** The collage takes the height that `children` and the keyboard leave. */
export function WelcomeLayout({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const {width} = useWindowDimensions();
  const wordmarkWidth = isKeyboardOpen
    ? WORDMARK_WIDTHS.compact
    : Math.min(WORDMARK_WIDTHS.full, width * MAX_WORDMARK_WIDTH_RATIO);
  const paddingBottom = Math.max(
    isKeyboardOpen ? 0 : insets.bottom + spacing.xs,
    spacing.lg,
  );

  return (
    <Screen isEdgeToEdge>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View style={[styles.hero, {minHeight: insets.top + spacing.sm}]}>
          <Image aria-hidden source={collage} style={styles.collage} />
          <Scrim
            edge="top"
            height={insets.top + TOP_SCRIM_OVERHANG}
            opacities={[0.85, 0.6, 0]}
          />
          <Scrim opacities={[0, 0.7, 1]} locations={[0.55, 0.85, 1]} />
        </View>
        <View style={[styles.form, {paddingBottom}]}>
          <Wordmark width={wordmarkWidth} />
          {!isKeyboardOpen && (
            <View role="heading" accessible style={styles.tagline}>
              <AppText variant="title">Follow the DJs.</AppText>
              <AppText variant="title" color="textSecondary">
                Find the night.
              </AppText>
            </View>
          )}
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  hero: {flex: 1},
  collage: {position: 'absolute', width: '100%', height: '100%'},
  form: {gap: spacing.buttonGap, paddingHorizontal: spacing.gutter},
  tagline: {marginBottom: spacing.md},
});
