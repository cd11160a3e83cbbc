import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {TestSafeArea} from '../../dev/testing/TestSafeArea';
import {useKeyboardHeight} from './useKeyboardHeight';

afterEach(async () => {
  await act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  jest.restoreAllMocks();
});

test.each([
  ['ios', 'keyboardWillShow', 300],
  ['android', 'keyboardDidShow', 334],
])(
  'on %s, %s gives the height from the bottom of the screen',
  async (platform, eventName, expectedHeight) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const {result} = await renderHook(useKeyboardHeight, {
      wrapper: TestSafeArea,
    });

    await act(() =>
      DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 300}}),
    );

    expect(result.current).toBe(expectedHeight);
  },
);

test('on Android, a hardware keyboard has no height', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {result} = await renderHook(useKeyboardHeight, {wrapper: TestSafeArea});

  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: -34}}),
  );

  expect(result.current).toBe(0);
});
