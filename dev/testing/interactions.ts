import {screen, userEvent} from '@testing-library/react-native';

/** Unlike `fireEvent.press`, this does not wait for the promise of an async handler. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}
