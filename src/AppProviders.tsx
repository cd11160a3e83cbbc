import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, SheetProvider, ToastHost} from './components';
import {AudioOutput} from './features/player/AudioOutput';
import {DeepLinkProvider} from './navigation/DeepLinkProvider';
import {ServicesProvider} from './services/ServicesProvider';
import type {Services} from './services/types';
import {SessionProvider} from './session/SessionProvider';
import {colors} from './theme';

type AppProvidersProps = {services: Services; children: ReactNode};

/** `SessionProvider` remounts its children at sign-in and at sign-out. */
export function AppProviders({services, children}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          {/* Outside the boundary, so that a retry does not reopen the launching link. */}
          <DeepLinkProvider>
            <ErrorBoundary
              onError={error => services.crashReporter.recordError(error)}>
              <SessionProvider>
                <SheetProvider>{children}</SheetProvider>
                <AudioOutput />
              </SessionProvider>
            </ErrorBoundary>
          </DeepLinkProvider>
          <ToastHost />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
