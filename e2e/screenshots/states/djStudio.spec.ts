import type {Page} from '@playwright/test';

import {createDjAccount, openDjStudio} from '../../support/djStudio';
import {test} from '../../support/fixtures';
import {clickButton} from '../../support/navigation';
import type {ApiPath, Phone} from '../../support/Phone';
import {
  captureQueryStates,
  captureRoutedScreen,
  captureState,
  EMPTY_PAGE,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';

const DJ_STUDIO = ['Profile', /DJ Studio/];

const SCREENS: RoutedScreen[] = [
  {name: 'dj-studio', apiPath: '/me/dj', buttonNames: DJ_STUDIO},
  {
    name: 'studio-tracks',
    apiPath: /^\/djs\/[^/]+\/previews$/,
    buttonNames: [...DJ_STUDIO, /Track previews/],
    emptyText: 'No tracks yet',
  },
  {
    name: 'studio-mixes',
    apiPath: /^\/djs\/[^/]+\/mixes$/,
    buttonNames: [...DJ_STUDIO, /Mixes/],
    emptyText: 'No mixes yet',
  },
  {
    name: 'join-lineup',
    apiPath: /\/joinable-events$/,
    buttonNames: [...DJ_STUDIO, 'Join a lineup'],
  },
  {
    name: 'flag-duplicate',
    apiPath: '/djs',
    buttonNames: [...DJ_STUDIO, 'Flag a duplicate page'],
    hasOfflineBanner: false,
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'dj', screen),
  );
}

/**
 * For a list that opens only after DJ Studio has loaded some of its items, and
 * so shows its loading and error states as a section of DJ Studio.
 */
async function captureOfflineAndEmpty(
  {page, phone}: {page: Page; phone: Phone},
  {
    name,
    apiPath,
    emptyText,
  }: {name: string; apiPath: ApiPath; emptyText: string},
) {
  await phone.setAirplaneMode(true);
  await captureState(page, `${name}-offline`, 'You’re offline');

  // The list refetches when the socket reconnects.
  await phone.stubRequests(apiPath, EMPTY_PAGE);
  await phone.setAirplaneMode(false);
  await captureState(page, `${name}-empty`, emptyText);
}

for (const list of [
  {
    name: 'studio-clips',
    apiPath: '/me/clips',
    buttonName: 'See all',
    emptyText: 'No clips yet',
  },
  {
    name: 'studio-lineups',
    apiPath: /\/lineup-slots$/,
    buttonName: 'All lineups',
    emptyText: 'Find an event you’re playing',
  },
]) {
  test(list.name, async ({page, phone, server}) => {
    await phone.launch({account: await server.getDemoAccount('dj')});
    await openDjStudio(page);
    await clickButton(page, list.buttonName);
    await captureOfflineAndEmpty({page, phone}, list);
  });
}

test('linked-sources', async ({page, phone, server}) => {
  const account = await createDjAccount(server);
  for (const hostName of ['giglist', 'failing', 'refusing']) {
    await account.api.post('/linked-sources', {
      djId: account.djId,
      url: `${hostName}.example/resident`,
    });
  }
  await phone.launch({account});
  await openDjStudio(page);
  await clickButton(page, /See all 3 sources/);
  await captureOfflineAndEmpty(
    {page, phone},
    {
      name: 'linked-sources',
      apiPath: '/linked-sources',
      emptyText: 'Never type a gig twice',
    },
  );
});

test('linked-source', async ({page, phone, server}) => {
  const account = await createDjAccount(server, 'Mira Osk');
  await account.api.post('/linked-sources', {
    djId: account.djId,
    url: 'giglist.example/mira-osk',
  });
  await phone.launch({account});
  await openDjStudio(page);
  await captureQueryStates(
    {page, phone},
    {name: 'linked-source', apiPath: /^\/linked-sources\/[^/]+\/events$/},
    () => clickButton(page, /giglist/),
  );
});

test('dj-studio-sections', async ({page, phone, server}) => {
  await captureQueryStates(
    {page, phone},
    {
      name: 'dj-studio-sections',
      apiPath: /^\/me\/clips$|^\/linked-sources$|\/lineup-slots$/,
      hasOfflineBanner: false,
    },
    async () => {
      await phone.launch({account: await server.getDemoAccount('dj')});
      await openDjStudio(page);
    },
  );
});

test('dj-setup', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openDjStudio(page);
  await captureQueryStates(
    {page, phone},
    {name: 'dj-setup', apiPath: '/djs', hasOfflineBanner: false},
    () => page.getByLabel('Your DJ name').fill('Zephyrine Quill'),
  );
});

test('studio-hidden', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('dj');
  const studio = await account.api.get('/me/dj');
  await phone.stubRequests('/me/dj', {
    ...studio,
    dj: {...studio.dj, isRemoved: true},
  });
  await phone.launch({account});
  await openDjStudio(page);
  await captureState(page, 'studio-hidden', 'Your page is hidden');
});
