import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {renderScreen} from '../../../dev/testing';
import {OfflineBanner} from './OfflineBanner';

const QUERY = {dataUpdatedAt: 0, isFetching: false, refetch: jest.fn()};

afterEach(() => jest.restoreAllMocks());

test.each([
  {width: 390, isCollapsible: true, expectedText: 'You’re offline'},
  {width: 320, isCollapsible: false, expectedText: 'You’re offline'},
  {width: 320, isCollapsible: true, expectedText: 'Offline'},
])(
  'width $width with isCollapsible $isCollapsible shows "$expectedText"',
  async ({width, isCollapsible, expectedText}) => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width, height: 844, scale: 2, fontScale: 1});
    const {device} = await renderScreen(() => (
      <OfflineBanner query={QUERY} isCollapsible={isCollapsible} />
    ));

    await act(() => device.update({isAirplaneMode: true}));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
