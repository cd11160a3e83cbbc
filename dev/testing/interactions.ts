import {fireEvent, screen, userEvent} from '@testing-library/react-native';

/** Unlike `fireEvent.press`, this does not wait for the promise of an async handler. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
