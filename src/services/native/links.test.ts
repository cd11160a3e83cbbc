import {Linking, Platform} from 'react-native';

import {links} from './links';

afterEach(() => jest.clearAllMocks());

test.each([
  [{latitude: 52.5, longitude: -13.4}, '52.5,-13.4'],
  [null, 'A%20%26%20B%2C%20Dock%20%231'],
])('directions to coordinates %j query %s', async (coordinates, query) => {
  await links.openDirections({name: 'A & B', address: 'Dock #1', coordinates});

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${query}`,
      android: `geo:0,0?q=${query}`,
    }),
  );
});

test.each([
  ['setlight://events/1', 'setlight://events/1'],
  [undefined, null],
])('the launching URL %s is returned as %s', async (url, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await links.getInitialUrl()).toBe(expected);
});

test('a URL that arrives later reaches the listener', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);

  jest
    .mocked(Linking.addEventListener)
    .mock.calls[0][1]({url: 'setlight://djs/1'});

  expect(listener).toHaveBeenCalledWith('setlight://djs/1');
});
