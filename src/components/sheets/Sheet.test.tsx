import {useNavigation} from '@react-navigation/native';
import {act, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, BackHandler, Keyboard, Platform} from 'react-native';

import {renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {Button} from '../controls/Button';
import {Sheet} from './Sheet';

function SheetScreen({onClose}) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={onClose}>
        <Button label="Done" onPress={() => setIsOpen(false)} />
        <Button label="Navigate" onPress={() => navigation.navigate('Other')} />
      </Sheet>
    </>
  );
}

/** Returns the sheet's `onClose`. */
async function openSheet() {
  const onClose = jest.fn();
  await renderScreen(() => <SheetScreen onClose={onClose} />, {
    screens: {Other: () => null},
  });
  await pressButton('Open');
  await screen.findByRole('button', {name: 'Done'});
  return onClose;
}

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('Android’s back closes a sheet', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await openSheet();
  // Android calls the newest listener first, until one handles the event.
  const listeners = addListener.mock.calls
    .map(([, listener]) => listener)
    .reverse();

  await act(() => listeners.some(listener => listener()));

  platform.restore();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('navigating to another screen closes a sheet', async () => {
  const onClose = await openSheet();

  await pressButton('Navigate');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

describe('with a screen reader', () => {
  beforeEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  });

  test('an open sheet hides the screen behind it', async () => {
    await openSheet();

    expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
  });

  test('the background and the handle are not focus stops', async () => {
    await openSheet();

    expect(screen.queryAllByRole('adjustable')).toEqual([]);
  });

  test('closing a sheet exposes the screen again', async () => {
    await openSheet();

    await pressButton('Done');

    expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
  });
});
