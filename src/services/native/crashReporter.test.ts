import * as firebaseApp from '@react-native-firebase/app';
import * as crashlytics from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('createCrashReporter', () => {
  const error = new Error('Render failed');

  function setUpFirebase({isLinked, apps}) {
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockReturnValueOnce(isLinked ? {} : null);
    jest.mocked(firebaseApp.getApps).mockReturnValue(apps);
  }

  test('sends an error to Crashlytics', () => {
    setUpFirebase({isLinked: true, apps: [{}]});

    createCrashReporter().recordError(error);

    expect(crashlytics.recordError).toHaveBeenCalledWith('instance', error);
  });

  test.each([[{code: 'E_DISK', message: 'Disk full'}], ['Disk full']])(
    'sends the thrown value %j as an Error',
    value => {
      setUpFirebase({isLinked: true, apps: [{}]});

      createCrashReporter().recordError(value);

      expect(
        jest.mocked(crashlytics.recordError).mock.calls[0][1],
      ).toStrictEqual(new Error('Disk full'));
    },
  );

  test.each([
    ['not linked', {isLinked: false, apps: [{}]}],
    ['not configured', {isLinked: true, apps: []}],
  ])('drops an error when Firebase is %s', (_state, firebase) => {
    setUpFirebase(firebase);

    createCrashReporter().recordError(error);

    expect(crashlytics.recordError).not.toHaveBeenCalled();
  });
});
