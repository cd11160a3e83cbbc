import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  Platform,
  Text,
} from 'react-native';

import {createTestEnvironment, renderScreen} from '../../dev/testing';
import {TestSafeArea} from '../../dev/testing/TestSafeArea';
import {AppProviders} from '../AppProviders';
import {
  Avatar,
  Button,
  DateSeparator,
  Field,
  FormScreen,
  SectionHeader,
  Sheet,
  showToast,
  StackHeader,
} from '.';

function DirtyForm() {
  return (
    <FormScreen header={<StackHeader />} hasUnsavedChanges>
      <Text>Form</Text>
    </FormScreen>
  );
}

test.each([
  ['Discard', 'Previous'],
  ['Keep editing', 'Subject'],
])(
  'leaving a form with changes and choosing %s ends on %s',
  async (name, expectedRouteName) => {
    const {getCurrentRouteName} = await renderScreen(DirtyForm);

    await fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    await fireEvent.press(await screen.findByRole('button', {name}));

    expect(getCurrentRouteName()).toBe(expectedRouteName);
  },
);

test('Android’s back closes an open sheet', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  function SheetOpener() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      </>
    );
  }
  await renderScreen(SheetOpener);
  await fireEvent.press(screen.getByRole('button', {name: 'Open'}));
  await screen.findByText('Content');
  // Android calls the newest listener first, until one handles the event.
  const listeners = addListener.mock.calls
    .map(([, listener]) => listener)
    .reverse();

  await act(() => listeners.some(listener => listener()));

  platform.restore();
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('with a screen reader', () => {
  function SheetToggle() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      </>
    );
  }

  async function openSheet() {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await renderScreen(SheetToggle);
    await fireEvent.press(screen.getByRole('button', {name: 'Open'}));
    return screen.findByRole('button', {name: 'Done'});
  }

  test('an open sheet hides the screen behind it', async () => {
    await openSheet();

    expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
  });

  test('closing a sheet exposes the screen again', async () => {
    await fireEvent.press(await openSheet());

    expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
  });
});

test('at 200% text, a header’s title takes the space between its buttons', async () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 2});

  await renderScreen(() => <StackHeader title="New event" />);

  getDimensions.mockRestore();
  expect(screen.getByText('New event')).toHaveStyle({flex: 1});
});

test('VoiceOver reads a field’s error', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');

  await render(<Field label="Email" error="Enter your email." />);

  platform.restore();
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter your email.', {queue: true});
});

test('an earlier night that is still running is not labelled Tonight', async () => {
  await renderScreen(() => (
    <DateSeparator nightDate="2027-01-14" timeZone="Europe/Berlin" />
  ));

  expect(screen.getByText(/Still on/)).toBeOnTheScreen();
});

test('an overline keeps the case of DJs', async () => {
  await render(<SectionHeader title="Similar DJs" />);

  expect(screen.getByText('DJs')).toHaveStyle({textTransform: 'none'});
});

test('a toast can be shown from outside React', async () => {
  await renderScreen(() => null);

  await act(() => showToast('That event is no longer listed.'));

  expect(screen.getByText('That event is no longer listed.')).toBeOnTheScreen();
});

test('an avatar whose image fails shows the initials', async () => {
  await renderScreen(() => (
    <Avatar id="dj-1" name="Pia Halden" url="https://media.example.com/1.jpg" />
  ));
  const [image] = screen.container.queryAll(
    element => element.type === 'Image',
  );

  await fireEvent(image, 'error');

  expect(
    screen.getByText('PH', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

describe('after a render error', () => {
  const error = new Error('Render failed.');
  let isBroken: boolean;

  function BreakableScreen() {
    if (isBroken) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }

  async function renderBrokenScreen() {
    const recordError = jest.fn();
    const {services} = await createTestEnvironment({
      services: {crashReporter: {recordError}},
    });
    await render(
      <AppProviders services={services}>
        <BreakableScreen />
      </AppProviders>,
      {wrapper: TestSafeArea},
    );
    await screen.findByText('Something went wrong');
    return recordError;
  }

  beforeEach(() => {
    isBroken = true;
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the error is reported', async () => {
    const recordError = await renderBrokenScreen();

    expect(recordError).toHaveBeenCalledWith(error);
  });

  test('Try again renders the content again', async () => {
    await renderBrokenScreen();
    isBroken = false;

    await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });
});
