import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render, waitFor} from '@testing-library/react-native';
import type {ComponentType} from 'react';

import {AppProviders} from '../../src/AppProviders';
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from './environment';
import {TestSafeArea} from './TestSafeArea';

type ScreenComponent = ComponentType<any>;

interface ScreenOptions extends EnvironmentOptions {
  /** The screen's route params. */
  params?: object;
  /** Other screens by route name, for a test that follows a navigation. */
  screens?: Record<string, ScreenComponent>;
}

interface ScreenEnvironment extends TestEnvironment {
  /** The `{name, params}` of each navigation to a route that is not in `screens`. */
  navigations: NavigationAction['payload'][];
  /** Returns `Subject` for the screen under test, and `Previous` after it goes back. */
  getCurrentRouteName(): string | undefined;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/** Renders one screen, or any component, on a stack inside the app's real providers. */
export async function renderScreen(
  Screen: ScreenComponent,
  {params, screens, ...options}: ScreenOptions = {},
): Promise<ScreenEnvironment> {
  const environment = await createTestEnvironment(options);
  const navigationRef = createNavigationContainerRef<Record<string, object>>();
  const navigations: ScreenEnvironment['navigations'] = [];
  const screensByName = {Previous: PreviousScreen, Subject: Screen, ...screens};

  await render(
    <AppProviders services={environment.services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{routes: [{name: 'Previous'}, {name: 'Subject', params}]}}
        onUnhandledAction={({payload}) => navigations.push(payload)}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {Object.entries(screensByName).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
    {wrapper: TestSafeArea},
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return {
    ...environment,
    navigations,
    getCurrentRouteName: () => navigationRef.getCurrentRoute()?.name,
  };
}
