import SystemGeolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import type {Coordinates, Geolocation} from '../geolocation';
import type {PermissionStatus} from '../permission';

const POSITION_TIMEOUT_MS = 15_000;
const PROMPT_TIMEOUT_MS = 60_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

function getIosPermissionStatus(error: GeolocationError): PermissionStatus {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'blocked';
    case error.TIMEOUT:
      return 'denied';
    default:
      return 'granted';
  }
}

/**
 * `requestAuthorization` calls back only when the authorization changes, so a
 * second call never settles. A position request shows the same prompt and
 * always settles.
 */
function requestIosPermission(): Promise<PermissionStatus> {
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

export function createGeolocation(): Geolocation {
  const isIos = Platform.OS === 'ios';
  SystemGeolocation.setRNConfiguration({
    skipPermissionRequests: !isIos,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  return {
    requestPermission: isIos ? requestIosPermission : requestAndroidPermission,
    getCurrentPosition,
  };
}
