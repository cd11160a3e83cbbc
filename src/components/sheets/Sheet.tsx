import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {useAndroidBack, useKeyboardHeight} from '../../utils';
import {AppText} from '../basics/AppText';
import {sheetAppearanceProps} from './sheetAppearanceProps';
import {useHideBackground} from './SheetProvider';
import {useRevealSheetInput} from './useRevealSheetInput';

export type SheetProps = {
  isOpen: boolean;
  /** Called on a drag down, a press on the backdrop, Android's back and navigation. */
  onClose: () => void;
  title?: string;
  message?: string;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      accessibilityHint="Returns to the screen"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

/** A modal sheet as tall as its content, which scrolls when it overflows. */
export function Sheet({isOpen, onClose, title, message, children}: SheetProps) {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const topInset = insets.top + spacing.sm;
  const {scrollViewRef, contentRef, animatedPosition, revealInput} =
    useRevealSheetInput(topInset, keyboardHeight);
  const navigation = useContext(NavigationContext);
  useAndroidBack(isOpen, onClose);
  useHideBackground(isOpen);

  useEffect(() => {
    if (isOpen && !isPresentedRef.current) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (!isOpen && isPresentedRef.current) {
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // A deep link or a notification can open another screen under the sheet.
  useEffect(
    () =>
      isOpen ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isOpen, navigation, onClose],
  );

  function handleDismiss() {
    // A dismissal that `isOpen` caused must not close the sheet that follows it.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      {...sheetAppearanceProps}
      ref={sheetRef}
      stackBehavior="push"
      topInset={topInset}
      animatedPosition={animatedPosition}
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        // The portal applies the keyboard's padding one render later.
        onContentSizeChange={revealInput}
        keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            {
              paddingBottom:
                Math.max(insets.bottom, keyboardHeight) + spacing.md,
            },
          ]}>
          {title ? (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          ) : null}
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {/* The sheet renders in a portal outside the navigator. */}
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
