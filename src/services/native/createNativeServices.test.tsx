import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import SystemClipboard from '@react-native-clipboard/clipboard';
import {render, screen} from '@testing-library/react-native';

import {createNativeServices} from './createNativeServices';
import {NativeMap} from './NativeMap';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {},
}));
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  getInitialNotification: async () => null,
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-linear-gradient', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-video', () => ({}));

function createServices(buildSettings = {}) {
  return createNativeServices({
    apiUrl: 'https://api.example',
    isMapAvailable: true,
    ...buildSettings,
  });
}

test('the API address comes from the build settings', () => {
  expect(createServices().apiBaseUrl).toBe('https://api.example');
});

test('a build with a map uses the native map', () => {
  expect(createServices().Map).toBe(NativeMap);
});

test('a build without a map key shows a notice instead', async () => {
  const services = createServices({isMapAvailable: false});

  await render(<services.Map />);

  expect(screen.getByText(/The map isn’t available/)).toBeOnTheScreen();
});

test('storage uses the database name of version 1.0.0', () => {
  createServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('setlight');
});

test('clipboard.setText writes to the system clipboard', () => {
  createServices().clipboard.setText('SL-1234');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('SL-1234');
});
