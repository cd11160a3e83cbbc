import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {TestSafeArea} from '../../dev/testing/TestSafeArea';
import {useKeyboardHeight} from './useKeyboardHeight';

afterEach(() => jest.restoreAllMocks());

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
