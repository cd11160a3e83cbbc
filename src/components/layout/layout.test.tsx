import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  Text,
  TextInput,
} from 'react-native';

import {renderScreen} from '../../../dev/testing';
import {EqualColumns} from './EqualColumns';
import {FormScreen} from './FormScreen';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';
import {useRevealFocusedInput} from './useRevealFocusedInput';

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

test('at 200% text, a header’s title takes the space between its buttons', async () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 2});

  await renderScreen(() => <StackHeader title="New event" />);

  getDimensions.mockRestore();
  expect(screen.getByText('New event')).toHaveStyle({flex: 1});
});

test('past 200% text, a column is no wider than at 200%', async () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 3.6});

  await renderScreen(() => (
    <EqualColumns>
      <Text>Column</Text>
    </EqualColumns>
  ));

  getDimensions.mockRestore();
  expect(screen.getByText('Column').parent).toHaveStyle({flexBasis: 240});
});

function showKeyboard() {
  return act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

describe('the padding of a screen', () => {
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'ios');
  });
  afterEach(() => platform.restore());

  test('clears a keyboard that the previous screen opened', async () => {
    await showKeyboard();

    await renderScreen(() => <Screen testID="screen" />);

    expect(screen.getByTestId('screen')).toHaveStyle({paddingBottom: 300});
  });

  test('excludes the tab bar that the keyboard covers', async () => {
    await renderScreen(() => (
      <BottomTabBarHeightContext value={80}>
        <Screen testID="screen" />
      </BottomTabBarHeightContext>
    ));

    await showKeyboard();

    expect(screen.getByTestId('screen')).toHaveStyle({paddingBottom: 220});
  });
});

describe('when the keyboard opens', () => {
  /** Returns `scrollTo` of a scroll view that is at offset 100 and ends at y = 400. */
  async function focusInput({bottom, isInsideScrollView = true}) {
    const scrollView = {
      scrollTop: 100,
      scrollTo: jest.fn(),
      contains: () => isInsideScrollView,
      getBoundingClientRect: () => ({bottom: 400}),
    };
    await renderHook(() => useRevealFocusedInput({current: scrollView}));
    const getFocusedInput = jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({getBoundingClientRect: () => ({bottom})});
    await showKeyboard();
    getFocusedInput.mockRestore();
    return scrollView.scrollTo;
  }

  test('a covered input scrolls into view, with room for its error', async () => {
    const scrollTo = await focusInput({bottom: 550});

    expect(scrollTo).toHaveBeenCalledWith({y: 290});
  });

  test('a visible input does not move', async () => {
    const scrollTo = await focusInput({bottom: 200});

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('an input in a sheet does not scroll the screen behind it', async () => {
    const scrollTo = await focusInput({bottom: 550, isInsideScrollView: false});

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
