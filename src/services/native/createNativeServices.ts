import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {v4 as generateUuid} from 'uuid';

import type {Services} from '../types';
import {getBundleUrl, resolveApiBaseUrl} from './apiBaseUrl';
import {appleSignIn} from './appleSignIn';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {geolocation} from './geolocation';
import {links} from './links';
import {createLocalNotifications} from './localNotifications';
import {mediaPicker} from './mediaPicker';
import {NativeGradient} from './NativeGradient';
import {NativeMap} from './NativeMap';
import {NativeVideo} from './NativeVideo';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';
import {UnavailableMap} from './UnavailableMap';
import {videoCompressor} from './videoCompressor';

/** The root component's props, from SceneDelegate.swift or MainActivity.kt. */
interface BuildSettings {
  /** The value of SETLIGHT_API_URL; empty when it is not set. */
  apiUrl: string;
  isMapAvailable: boolean;
}

export function createNativeServices({
  apiUrl,
  isMapAvailable,
}: BuildSettings): Services {
  const crashReporter = createCrashReporter();

  return {
    apiBaseUrl: resolveApiBaseUrl(apiUrl, getBundleUrl()),
    storage: createAsyncStorage('setlight'),
    secureStorage,
    connectivity: createConnectivity(),
    clock: {getNow: () => new Date()},
    generateId: () => generateUuid(),
    sharing,
    clipboard,
    links,
    geolocation,
    appleSignIn,
    notifications: createLocalNotifications(crashReporter.recordError),
    crashReporter,
    mediaPicker,
    documentPicker,
    videoCompressor,
    files,
    Map: isMapAvailable ? NativeMap : UnavailableMap,
    Video: NativeVideo,
    Gradient: NativeGradient,
  };
}
