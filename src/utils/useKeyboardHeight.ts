import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** The height of the keyboard in points; 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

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

  return height;
}
