import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The points from the screen's bottom to the keyboard's top; 0 while hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // Android emits only the `did` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android's event excludes the navigation bar below the keyboard.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
