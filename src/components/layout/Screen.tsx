import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../theme';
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
  return (
    // Android draws edge to edge and does not resize for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={styles.screen}>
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {zIndex: 1, pointerEvents: 'box-none'},
  floatingHeader: {position: 'absolute', top: 0, left: 0, right: 0},
  content: {flex: 1},
});
