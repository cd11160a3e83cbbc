import SystemGeolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import type {Coordinates, Geolocation} from '../geolocation';
import type {PermissionStatus} from '../permission';

const POSITION_TIMEOUT_MS = 15_000;
const PROMPT_TIMEOUT_MS = 60_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

/** Only its message tells an iOS restriction from an unavailable position. */
const IOS_RESTRICTION_PATTERN = /not authorized/;

/** Applies to the position requests that follow. */
function setPromptEnabled(isEnabled: boolean): void {
  SystemGeolocation.setRNConfiguration({
    skipPermissionRequests: !isEnabled,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
}

function getIosPermissionStatus(error: GeolocationError): PermissionStatus {
  if (
    error.code === error.PERMISSION_DENIED ||
    IOS_RESTRICTION_PATTERN.test(error.message)
  ) {
    return 'blocked';
  }
  return error.code === error.TIMEOUT ? 'denied' : 'granted';
}

/**
 * `requestAuthorization` calls back only when the authorization changes, so a
 * second call never settles. A position request shows the same prompt and
 * always settles.
 */
function requestIosPermission(): Promise<PermissionStatus> {
  setPromptEnabled(true);
  return new Promise(resolve => {
    SystemGeolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(getIosPermissionStatus(error)),
      {timeout: PROMPT_TIMEOUT_MS, maximumAge: 0},
    );
  });
}

async function requestAndroidPermission(): Promise<PermissionStatus> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === 'never_ask_again' ? 'blocked' : result;
}

function getCurrentPosition(): Promise<Coordinates> {
  // After "Allow Once" has expired, iOS would otherwise prompt again.
  setPromptEnabled(false);
  return new Promise((resolve, reject) => {
    SystemGeolocation.getCurrentPosition(
      ({coords}) =>
        resolve({latitude: coords.latitude, longitude: coords.longitude}),
      ({code, message}) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      {timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS},
    );
  });
}

export const geolocation: Geolocation = {
  requestPermission:
    Platform.OS === 'ios' ? requestIosPermission : requestAndroidPermission,
  getCurrentPosition,
};
