import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

import {abortPendingRequests} from './FakeApi';

setUpTests();
configureReanimatedLogger({level: ReanimatedLogLevel.error});

// The preset's font scale is 2, which would select every large-text layout.
const display = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: display, screen: display});

// @gorhom/bottom-sheet warns for each scroll view, because Jest has no native view handles.
const logWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") {
    logWarning(...values);
  }
};

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({asyncUtilTimeout: 10_000});

// The cache's garbage collection timers last minutes and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

afterAll(abortPendingRequests);
