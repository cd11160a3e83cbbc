import {NavigationContext} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {useAndroidBack} from './useAndroidBack';

let listeners = [];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, added) => {
    listeners = [added, ...listeners];
    return {
      remove: () => {
        listeners = listeners.filter(listener => listener !== added);
      },
    };
  });
});

afterEach(() => jest.restoreAllMocks());

/** Android calls the newest listener first, until one handles the event. */
const pressBack = () => listeners.some(listener => listener());

function Handler({isEnabled = true, onBack, children = null}) {
  useAndroidBack(isEnabled, () => onBack());
  return children;
}

test('the handler enabled last keeps precedence when its parent renders', async () => {
  const closeSheet = jest.fn();
  const createScreen = isSheetOpen => (
    <Handler onBack={jest.fn()}>
      <Handler isEnabled={isSheetOpen} onBack={closeSheet} />
    </Handler>
  );
  const {rerender} = await render(createScreen(false));
  await rerender(createScreen(true));

  pressBack();

  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('a screen below the focused one leaves back to the navigator', async () => {
  await render(
    <NavigationContext value={{isFocused: () => false}}>
      <Handler onBack={jest.fn()} />
    </NavigationContext>,
  );

  expect(pressBack()).toBe(false);
});
