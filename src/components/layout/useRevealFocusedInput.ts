import {useEffect, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollViewInstance} from 'react-native';

/** Leaves room for the hint or error below the input. */
const BOTTOM_MARGIN = 40;

/**
 * Scrolls the focused input above the keyboard. Android does this when a scroll
 * view shrinks, but iOS leaves a multiline input hidden.
 */
export function useRevealFocusedInput(
  scrollViewRef: RefObject<ScrollViewInstance | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !scrollView?.contains(input)) {
        return;
      }
      const overflow =
        input.getBoundingClientRect().bottom +
        BOTTOM_MARGIN -
        scrollView.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollView.scrollTo({y: scrollView.scrollTop + overflow});
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
