import type {BottomSheetScrollViewMethods} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import {TextInput, type View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Leaves room for the label above the input. */
const TOP_MARGIN = 48;

/**
 * A sheet rises with the keyboard until it reaches `topInset`. From there, this
 * scrolls the focused input to the sheet's top. The library reverts any scroll
 * while the sheet moves, so the scroll waits for `animatedPosition`.
 */
export function useRevealSheetInput(topInset: number, keyboardHeight: number) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const animatedPosition = useSharedValue(0);
  const [isFullHeight, setIsFullHeight] = useState(false);

  useAnimatedReaction(
    () => animatedPosition.get() === topInset,
    (isAtTop, wasAtTop) => {
      if (isAtTop !== Boolean(wasAtTop)) {
        scheduleOnRN(setIsFullHeight, isAtTop);
      }
    },
    [topInset],
  );

  const revealInput = useCallback(() => {
    if (!isFullHeight || keyboardHeight === 0) {
      return;
    }
    const content = contentRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (input && content?.contains(input)) {
      const inputOffset =
        input.getBoundingClientRect().top - content.getBoundingClientRect().top;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, inputOffset - TOP_MARGIN),
      });
    }
  }, [isFullHeight, keyboardHeight]);

  useEffect(revealInput, [revealInput]);

  return {scrollViewRef, contentRef, animatedPosition, revealInput};
}
