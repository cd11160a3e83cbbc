import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary, ToastHost} from './components';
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
          <ErrorBoundary
            onError={error => services.crashReporter.recordError(error)}>
            <DeepLinkProvider>
              <SessionProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                <AudioOutput />
              </SessionProvider>
            </DeepLinkProvider>
          </ErrorBoundary>
          <ToastHost />
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
