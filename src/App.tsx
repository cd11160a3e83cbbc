import {LogBox, StatusBar} from 'react-native';
import {AppProviders} from './AppProviders';
import {SessionNavigator} from './navigation/SessionNavigator';
import type {Services} from './services/types';

// @gorhom/bottom-sheet causes this Reanimated warning, which is harmless.
LogBox.ignoreLogs([/Dependencies should only be used on the web/]);

export function App({services}: {services: Services}) {
  return (
    <AppProviders services={services}>
      <StatusBar barStyle="light-content" />
      <SessionNavigator />
    </AppProviders>
  );
}
