import {
  CommonActions,
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {colors} from '../theme';
import {BackgroundSync} from './BackgroundSync';
import {usePendingLinks} from './DeepLinkProvider';
import {getScreenAnimation} from './screenAnimations';
import {SCREEN_GROUPS, Stack} from './screens';

type ScreenGroup = keyof typeof SCREEN_GROUPS;

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.background,
  },
};

/** Render it with `group` as its key, so that each group starts a new stack. */
export function RootNavigator({group}: {group: ScreenGroup}) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const {links, removeLink} = usePendingLinks();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    for (const link of links) {
      if (link.name === 'Welcome') {
        removeLink(link);
        if (group === 'signedOut') {
          navigationRef.dispatch(
            CommonActions.navigate(link.name, link.params, {pop: true}),
          );
        }
      } else if (group === 'main') {
        removeLink(link);
        navigationRef.dispatch(StackActions.push(link.name, link.params));
      }
    }
  }, [group, isReady, links, navigationRef, removeLink]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={({route}) => ({
          headerShown: false,
          animation: getScreenAnimation(route.name, isMotionReduced),
        })}>
        {SCREEN_GROUPS[group]}
      </Stack.Navigator>
      {group === 'main' && isReady && <BackgroundSync />}
    </NavigationContainer>
  );
}
