import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createTestEnvironment} from '../../../dev/testing';
import {TestSafeArea} from '../../../dev/testing/TestSafeArea';
import {AppProviders} from '../../AppProviders';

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
