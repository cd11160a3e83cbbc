import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {buildManagedEvent} from '../../../dev/testing/promoterBuilders';
import {StackHeader} from '../../components';
import {PromoterStudioScreen} from './PromoterStudioScreen';

test('the studio lists each event with its saves and ticket clicks', async () => {
  const event = buildManagedEvent({saveCount: 12, ticketClickCount: 1});

  await renderScreen(PromoterStudioScreen, {
    routes: {
      'GET /me/brands': buildPage([]),
      'GET /me/events': buildPage([event]),
    },
  });

  expect(
    await screen.findByText('12 saves · 1 ticket click'),
  ).toBeOnTheScreen();
});

test('the counts are refetched on returning from an event', async () => {
  const event = buildManagedEvent();
  const {api} = await renderScreen(PromoterStudioScreen, {
    routes: {
      'GET /me/brands': buildPage([]),
      'GET /me/events': buildPage([event]),
    },
    screens: {ManagedEvent: () => <StackHeader />},
  });
  await pressButton(/0\ssaves/);
  api.setRoutes({'GET /me/events': buildPage([{...event, saveCount: 3}])});

  await pressButton('Back');

  expect(await screen.findByText(/3 saves/)).toBeOnTheScreen();
});
