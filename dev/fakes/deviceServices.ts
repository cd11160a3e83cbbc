import {v4 as generateUuid} from 'uuid';

import type {AppleSignIn} from '../../src/services/appleSignIn';
import type {Connectivity} from '../../src/services/connectivity';
import type {Geolocation} from '../../src/services/geolocation';
import type {Links} from '../../src/services/links';
import type {Services} from '../../src/services/types';
import type {VideoCompressor} from '../../src/services/videoCompressor';
import {APP_SETTINGS_URL, type FakeDevice} from './FakeDevice';
import {createFakeNotifications} from './localNotifications';

function createFakeConnectivity(device: FakeDevice): Connectivity {
  return {
    subscribe(listener) {
      let wasAirplaneMode = device.state.isAirplaneMode;
      listener(!wasAirplaneMode);
      return device.stateChanges.subscribe(({isAirplaneMode}) => {
        if (isAirplaneMode !== wasAirplaneMode) {
          wasAirplaneMode = isAirplaneMode;
          listener(!isAirplaneMode);
        }
      });
    },
  };
}

function createFakeLinks(device: FakeDevice, initialUrl: string | null): Links {
  async function openUrl(url: string) {
    device.update({openedUrls: [...device.state.openedUrls, url]});
  }

  return {
    openUrl,
    openAppSettings: () => openUrl(APP_SETTINGS_URL),
    async openDirections(destination) {
      device.update({
        openedDirections: [...device.state.openedDirections, destination],
      });
    },
    getInitialUrl: async () => initialUrl,
    subscribeToUrls: listener => device.incomingUrls.subscribe(listener),
  };
}

function createFakeGeolocation(device: FakeDevice): Geolocation {
  return {
    requestPermission: async () => device.state.locationPermission,
    async getCurrentPosition() {
      const {locationPermission, position} = device.state;
      if (locationPermission !== 'granted' || position === null) {
        throw new Error(
          `No position is available; locationPermission is "${locationPermission}".`,
        );
      }
      return position;
    },
  };
}

/** Its identity tokens are accepted only by the development server's fake Apple client. */
function createFakeAppleSignIn(device: FakeDevice): AppleSignIn {
  return {
    isAvailable: true,
    async requestCredential() {
      const {appleEmail} = device.state;
      if (appleEmail === null) {
        return null;
      }
      return {
        identityToken: `preview:${appleEmail}`,
        authorizationCode: generateUuid(),
        nonce: generateUuid(),
        fullName: 'Alex Morgan',
      };
    },
  };
}

const fakeVideoCompressor: VideoCompressor = {
  async compress(video, {onProgress, signal}) {
    if (signal.aborted) {
      throw new Error('The compression was aborted.');
    }
    onProgress(1);
    return video;
  },
};

/** Creates the fakes that the preview and Jest share. `initialUrl` launched the app. */
export function createDeviceServices(
  device: FakeDevice,
  initialUrl: string | null,
) {
  return {
    appleSignIn: createFakeAppleSignIn(device),
    clipboard: {
      setText: clipboardText => device.update({clipboardText}),
    },
    clock: {getNow: () => device.getNow()},
    connectivity: createFakeConnectivity(device),
    crashReporter: {
      recordError: error =>
        device.update({
          recordedErrors: [...device.state.recordedErrors, String(error)],
        }),
    },
    generateId: () => generateUuid(),
    geolocation: createFakeGeolocation(device),
    links: createFakeLinks(device, initialUrl),
    notifications: createFakeNotifications(device),
    sharing: {
      shareLink: async link =>
        device.update({sharedLinks: [...device.state.sharedLinks, link]}),
    },
    videoCompressor: fakeVideoCompressor,
  } satisfies Partial<Services>;
}
