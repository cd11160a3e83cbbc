import {Platform, Share} from 'react-native';

import {sharing} from './sharing';

test('shared content holds the URL exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const url = 'https://setlight.example/e/1';

  await sharing.shareLink({title: 'Dawn', message: 'Dawn, Friday', url});

  expect(share.mock.calls[0][0]).toEqual(
    Platform.select({
      ios: {message: 'Dawn, Friday', url},
      android: {title: 'Dawn', message: `Dawn, Friday\n${url}`},
    }),
  );
});
