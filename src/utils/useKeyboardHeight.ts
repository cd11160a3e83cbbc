import {useEffect, useState} from 'react';
import {Keyboard, Platform, type KeyboardEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function getCurrentHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** The points from the screen's bottom to the keyboard's top; 0 while hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getCurrentHeight);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    function animateHeight(nextHeight: number, event: KeyboardEvent) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }
    // Only iOS emits the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event.endCoordinates.height, event),
      ),
      Keyboard.addListener('keyboardWillHide', event =>
        animateHeight(0, event),
      ),
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // With a hardware keyboard, Android reports a height of 0 or less.
  if (height <= 0) {
    return 0;
  }
  // Android's event excludes the navigation bar below the keyboard.
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
