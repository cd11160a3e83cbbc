import {screen} from '@testing-library/react-native';

import {buildPage, renderScreen} from '../../../dev/testing';
import {buildManagedEvent} from '../../../dev/testing/promoterBuilders';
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
