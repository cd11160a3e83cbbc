import {
  CommonActions,
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {colors} from '../theme';
import {BackgroundSync} from './BackgroundSync';
import {usePendingLinks} from './DeepLinkProvider';
import {MainTabs} from './MainTabs';
import {RootStack} from './navigators';
import {
  accountScreens,
  onboardingScreens,
  signedOutScreens,
} from './screens/accountsScreens';
import {discoveryScreens} from './screens/discoveryScreens';
import {djStudioScreens} from './screens/djStudioScreens';
import {eventsScreens} from './screens/eventsScreens';
import {importsScreens} from './screens/importsScreens';
import {moderationScreens} from './screens/moderationScreens';
import {notificationsScreens} from './screens/notificationsScreens';
import {profilesScreens} from './screens/profilesScreens';
import {promoterScreens} from './screens/promoterScreens';

const SCREEN_GROUPS = {
  signedOut: signedOutScreens,
  onboarding: onboardingScreens,
  main: (
    <>
      <RootStack.Screen name="Tabs" component={MainTabs} />
      {eventsScreens}
      {profilesScreens}
      {discoveryScreens}
      {notificationsScreens}
      {accountScreens}
      {djStudioScreens}
      {importsScreens}
      {promoterScreens}
      {moderationScreens}
    </>
  ),
};

export type ScreenGroup = keyof typeof SCREEN_GROUPS;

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
      <RootStack.Navigator screenOptions={{headerShown: false}}>
        {SCREEN_GROUPS[group]}
      </RootStack.Navigator>
      {group === 'main' && isReady && <BackgroundSync />}
    </NavigationContainer>
  );
}
