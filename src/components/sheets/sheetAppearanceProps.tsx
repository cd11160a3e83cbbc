import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {colors, motion, radii} from '../../theme';

function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * The appearance that modal sheets and the map's event sheet share. The
 * library's background and handle are screen-reader stops that do nothing.
 */
export const sheetAppearanceProps = {
  // The default makes the sheet one element and hides its content from VoiceOver.
  accessible: false,
  animationConfigs: motion.sheetSpring,
  backgroundComponent: Background,
  backgroundStyle: {backgroundColor: colors.surface, borderRadius: radii.sheet},
  handleComponent: Handle,
};

const styles = StyleSheet.create({
  background: {pointerEvents: 'none'},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.controlOutline,
  },
});
