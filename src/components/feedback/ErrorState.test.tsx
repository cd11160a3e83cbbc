import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {ErrorState} from './ErrorState';

describe('a compact error on a short screen', () => {
  let getDimensions;
  beforeEach(() => {
    getDimensions = jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 1});
  });
  afterEach(() => getDimensions.mockRestore());

  test('is a row without a heading', async () => {
    await render(<ErrorState isCompact onRetry={jest.fn()} />);

    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('can be retried', async () => {
    const onRetry = jest.fn();
    await render(<ErrorState isCompact onRetry={onRetry} />);

    await pressButton('Try again');

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
