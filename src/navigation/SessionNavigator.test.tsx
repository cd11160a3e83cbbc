import {render, screen, waitFor} from '@testing-library/react-native';

import {
  buildUser,
  createTestEnvironment,
  neverRespond,
} from '../../dev/testing';
import type {EnvironmentOptions} from '../../dev/testing/environment';
import {TestSafeArea} from '../../dev/testing/TestSafeArea';
import {App} from '../App';
import {readStoredLinks} from './pendingLinks';

const EVENT_URL = 'setlight://events/event-1';

async function launchApp(options: EnvironmentOptions) {
  const environment = await createTestEnvironment({
    routes: {'GET /events/:id': neverRespond},
    ...options,
  });
  await render(<App services={environment.services} />, {
    wrapper: TestSafeArea,
  });
  return environment;
}

test('signed in, the launching link opens its screen', async () => {
  const {api} = await launchApp({initialUrl: EVENT_URL});

  await waitFor(() =>
    expect(api.listRequests('GET /events/:id')).toMatchObject([
      {params: {id: 'event-1'}},
    ]),
  );
});

test.each([
  ['signed out', null, 'Email me a sign-in link'],
  ['during onboarding', buildUser({isOnboarded: false}), /^Step \d of 3$/],
])('%s, the launching link stays pending', async (_, user, screenText) => {
  const {services} = await launchApp({user, initialUrl: EVENT_URL});
  await screen.findByText(screenText);

  expect(await readStoredLinks(services)).toMatchObject([
    {name: 'EventDetail'},
  ]);
});

test.each(['setlight://events/..%2Fme', 'setlight://sign-in?token=abc'])(
  'signed in, %s opens the Feed',
  async initialUrl => {
    await launchApp({initialUrl});

    expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
  },
);
