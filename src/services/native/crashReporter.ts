import get from 'lodash/get';
import {TurboModuleRegistry} from 'react-native';

import type {CrashReporter} from '../crashReporter';

type FirebaseApp = typeof import('@react-native-firebase/app');
type Crashlytics = typeof import('@react-native-firebase/crashlytics');

// Firebase is linked only when its config file exists (react-native.config.js),
// and importing its packages throws otherwise, so both are required lazily.
function isFirebaseConfigured(): boolean {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return false;
  }
  const {getApps}: FirebaseApp = require('@react-native-firebase/app');
  return getApps().length > 0;
}

/** Crashlytics ignores other values, such as a native module's plain object. */
function convertToError(value: unknown): Error {
  return value instanceof Error
    ? value
    : new Error(String(get(value, 'message', value)));
}

/** Without Firebase, the returned reporter drops every report. */
export function createCrashReporter(): CrashReporter {
  if (!isFirebaseConfigured()) {
    return {recordError: () => {}};
  }
  const {
    getCrashlytics,
    recordError,
  }: Crashlytics = require('@react-native-firebase/crashlytics');
  // The first call installs the handlers for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    recordError: error => recordError(crashlytics, convertToError(error)),
  };
}
