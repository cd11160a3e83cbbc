import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {TestSafeArea} from '../../../dev/testing/TestSafeArea';
import {SubmitFooter} from './SubmitFooter';

function renderFailedFooter() {
  return render(
    <SubmitFooter label="Save" errorMessage="No signal." onPress={jest.fn()} />,
    {wrapper: TestSafeArea},
  );
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

test('submitting dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderFailedFooter();

  await pressButton('Retry');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the error banner is hidden while the keyboard is open', async () => {
  await renderFailedFooter();
  const message = screen.getByText('No signal.');

  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );

  expect(message).not.toBeOnTheScreen();
});
