import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen, TEST_TIME} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {BlockedAccountsScreen} from './BlockedAccountsScreen';

test('an unblocked account leaves the list', async () => {
  const block = {
    id: 'block-1',
    targetType: 'dj',
    targetName: 'Nova',
    createdAt: TEST_TIME,
  };
  const {api} = await renderScreen(BlockedAccountsScreen, {
    routes: {
      'GET /blocks': buildPage([block]),
      'DELETE /blocks/block-1': null,
    },
  });
  await screen.findByText('Nova');
  api.setRoutes({'GET /blocks': buildPage([])});

  await pressButton('Unblock Nova');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(api.listRequests('DELETE /blocks/block-1')).toHaveLength(1);
});
