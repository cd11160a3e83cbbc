import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * While `isEnabled` and its screen is focused, Android's back calls `onBack`
 * and does not navigate. The handler that was enabled last takes precedence.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);

  // Not a dependency: resubscribing would move it ahead of an open sheet's.
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onBack();
    }
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
