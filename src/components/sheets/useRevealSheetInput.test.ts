import {act, renderHook} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {useRevealSheetInput} from './useRevealSheetInput';

const TOP_INSET = 60;
const ANIMATION_FRAMES_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns `scrollTo` of a sheet whose focused input is 500 points below the content's top. */
async function moveSheet({position, keyboardHeight}) {
  const scrollTo = jest.fn();
  const getFocusedInput = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({getBoundingClientRect: () => ({top: 580})});
  const {result} = await renderHook(() =>
    useRevealSheetInput(TOP_INSET, keyboardHeight),
  );
  result.current.scrollViewRef.current = {scrollTo};
  result.current.contentRef.current = {
    contains: () => true,
    getBoundingClientRect: () => ({top: 80}),
  };

  result.current.animatedPosition.set(position);
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_FRAMES_MS));

  getFocusedInput.mockRestore();
  return scrollTo;
}

test('a full-height sheet scrolls its focused input to the top, with room for its label', async () => {
  const scrollTo = await moveSheet({position: TOP_INSET, keyboardHeight: 300});

  expect(scrollTo).toHaveBeenCalledWith({y: 452});
});

test('a sheet that fits above the keyboard does not scroll', async () => {
  const scrollTo = await moveSheet({position: 200, keyboardHeight: 300});

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a sheet does not scroll while the keyboard is hidden', async () => {
  const scrollTo = await moveSheet({position: TOP_INSET, keyboardHeight: 0});

  expect(scrollTo).not.toHaveBeenCalled();
});
