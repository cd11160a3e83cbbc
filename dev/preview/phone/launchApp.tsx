import type {ReactElement} from 'react';

import {App} from '../../../src/App';
import type {Services} from '../../../src/services/types';
import {createDeviceServices} from '../../fakes/deviceServices';
import {FakeDevice} from '../../fakes/FakeDevice';
import {API_BASE_URL, createDevSession} from '../devApi';
import {
  DEVICE_STATE_KEY,
  SECURE_STORAGE_PREFIX,
  SESSION_KEY,
  STORAGE_PREFIX,
} from '../storageKeys';
import {enforceAirplaneMode} from './airplaneMode';
import {BrowserGradient} from './BrowserGradient';
import {BrowserMap} from './BrowserMap';
import {BrowserVideo} from './BrowserVideo';
import {browserFiles} from './files';
import {emulateFontScale} from './fontScale';
import './phone.css';
import {browserDocumentPicker, browserMediaPicker} from './pickers';
import {createBrowserStorage} from './storage';

function restoreDevice(): FakeDevice {
  const device = new FakeDevice(
    JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  );
  device.stateChanges.subscribe(state =>
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );
  return device;
}

function createServices(
  device: FakeDevice,
  initialUrl: string | null,
): Services {
  const deviceServices = createDeviceServices(device, initialUrl);
  return {
    ...deviceServices,
    apiBaseUrl: API_BASE_URL,
    storage: createBrowserStorage(STORAGE_PREFIX),
    secureStorage: createBrowserStorage(SECURE_STORAGE_PREFIX),
    links: {
      ...deviceServices.links,
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return deviceServices.links.openUrl(url);
      },
    },
    files: browserFiles,
    mediaPicker: browserMediaPicker,
    documentPicker: browserDocumentPicker,
    Map: BrowserMap,
    Video: BrowserVideo,
    Gradient: BrowserGradient,
  };
}

/** Reads two query parameters, once: `account` signs in, and `link` is a launching deep link. */
export async function launchApp(): Promise<ReactElement> {
  const parameters = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', '/');

  const email = parameters.get('account');
  if (email) {
    const session = await createDevSession(email);
    localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  const device = restoreDevice();
  enforceAirplaneMode(device);
  emulateFontScale(device);
  window.fakeDevice = device;
  return <App services={createServices(device, parameters.get('link'))} />;
}
