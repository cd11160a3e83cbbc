import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {Button} from './Button';

afterEach(() => jest.mocked(Dimensions.get).mockRestore());

test.each([
  [1, 1],
  [2, 0],
])(
  'at font scale %d, a button has %d icons',
  async (fontScale, expectedIconCount) => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width: 320, height: 568, scale: 2, fontScale});

    await render(<Button label="Tickets" trailingIcon="open-in-new" />);

    const icons = screen.container.queryAll(
      element => element.props['aria-hidden'],
    );
    expect(icons).toHaveLength(expectedIconCount);
  },
);
