import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../theme';
import {useKeyboardHeight} from '../../utils';
import {MiniPlayer} from '../player/MiniPlayer';

export type ScreenProps = {
  header?: ReactNode;
  footer?: ReactNode;
  /** Drawn behind everything, for example a `HeaderBackdrop`. */
  backdrop?: ReactNode;
  /** Starts the content under the status bar, with `header` floating over it. */
  isEdgeToEdge?: boolean;
  testID?: string;
  children: ReactNode;
};

/** Keeps the header below the status bar and the footer above the keyboard. */
export function Screen({
  header,
  footer,
  backdrop,
  isEdgeToEdge = false,
  testID,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  // `KeyboardAvoidingView` would miss a keyboard that the previous screen opened.
  const paddingBottom = Math.max(useKeyboardHeight() - tabBarHeight, 0);
  return (
    <View testID={testID} style={[styles.screen, {paddingBottom}]}>
      {backdrop}
      <View
        style={[
          styles.header,
          isEdgeToEdge && styles.floatingHeader,
          {paddingTop: insets.top},
        ]}>
        {header}
      </View>
      <View style={styles.content}>{children}</View>
      <MiniPlayer isAboveFooter={Boolean(footer)} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {zIndex: 1, pointerEvents: 'box-none'},
  floatingHeader: {position: 'absolute', top: 0, left: 0, right: 0},
  content: {flex: 1},
});
