import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {createStore, useStore} from '../../utils';

const openSheetCountStore = createStore(0);
const screenReaderStore = createStore(false);

function addToOpenSheetCount(delta: number): void {
  openSheetCountStore.setState(openSheetCountStore.getState() + delta);
}

/** Hides `SheetProvider`'s children from screen readers while `isOpen` is true. */
export function useHideBackground(isOpen: boolean): void {
  useEffect(() => {
    if (isOpen) {
      addToOpenSheetCount(1);
      return () => addToOpenSheetCount(-1);
    }
  }, [isOpen]);
}

function useIsScreenReaderEnabled(): boolean {
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(screenReaderStore.setState);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      screenReaderStore.setState,
    );
    return () => subscription.remove();
  }, []);
  return useStore(screenReaderStore);
}

/**
 * Renders the modal sheets above `children`. `aria-modal` alone does not confine
 * a screen reader: Android ignores it, and iOS applies it only to sibling views.
 */
export function SheetProvider({children}: {children: ReactNode}) {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isHidden = useStore(openSheetCountStore) > 0 && isScreenReaderEnabled;
  return (
    <BottomSheetModalProvider>
      <View
        // Without this, a change of `isHidden` would reparent the native screens.
        collapsable={false}
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        style={styles.background}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1},
});
