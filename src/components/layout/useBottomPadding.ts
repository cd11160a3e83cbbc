import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';

/** The padding that keeps the end of scrolling content above the home bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.xl + (hasTabBar ? 0 : insets.bottom);
}
