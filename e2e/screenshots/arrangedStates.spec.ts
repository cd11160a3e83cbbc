import type {Page} from '@playwright/test';

import {createDjAccount, openDjStudio} from '../support/djStudio';
import {expect, test} from '../support/fixtures';
import {getButton, openFromProfile} from '../support/navigation';
import type {ApiPath, Phone} from '../support/Phone';
import {captureQueryStates, captureState} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

const EMPTY_PAGE = {items: [], nextCursor: null};

test.use({contextOptions: {reducedMotion: 'reduce'}});

/**
 * For a list that opens only after DJ Studio has loaded some of its items, and
 * so has no loading or error state.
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
    await getButton(page, list.buttonName).click();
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
  await getButton(page, /See all 3 sources/).click();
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
    () => getButton(page, /giglist/).click(),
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

test('new-brand', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('promoter')});
  await openFromProfile(page, 'Promoter Studio');
  await getButton(page, 'New brand').click();
  await getButton(page, 'Create brand').click();
  await captureState(page, 'new-brand-invalid', 'Give the brand a name.');

  await page
    .getByLabel('Name', {exact: true})
    .fill('Gesellschaft für Unterirdische Klangforschung');
  await phone.setAirplaneMode(true);
  await getButton(page, 'Create brand').click();
  await captureState(page, 'new-brand-offline', 'Can’t reach Setlight');
});

test('content-review', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await page.getByRole('radio', {name: /^Reports/}).click();
  await captureQueryStates(
    {page, phone},
    {name: 'content-review', apiPath: /^\/moderation\/content\//},
    () => getButton(page, /open report/).click(),
  );
});

test('claim-status', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const dj = await account.api.post('/djs', {
    name: 'The Transcontinental Midnight Sound System Orchestra',
  });
  await phone.launch({account, link: `setlight://djs/${dj.id}`});
  await getButton(page, 'Claim this page').click();
  await expect(getButton(page, /^Copy code/)).toBeVisible();
  await captureScreen(page, 'claims/code-long-name');
  await page.getByLabel(/Link to where/).fill('giglist.example/orchestra');
  await phone.setAirplaneMode(true);
  await getButton(page, 'Send claim').click();
  await captureScreen(page, 'claims/code-offline');
  await phone.setAirplaneMode(false);

  await captureQueryStates(
    {page, phone},
    {name: 'claim-status', apiPath: /^\/claims\/[\da-f-]{36}$/},
    () => getButton(page, 'Retry').click(),
  );

  // Other screenshots show the demo data's queue.
  const [claim] = (await account.api.get('/claims')).items;
  await account.api.delete(`/claims/${claim.id}`);
});

test('search-group', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByRole('textbox', {name: 'Search'}).fill('mad');
  await expect(getButton(page, 'See all')).toBeVisible();
  await captureQueryStates(
    {page, phone},
    {name: 'search-group', apiPath: '/search'},
    () => getButton(page, 'See all').click(),
  );

  await phone.setAirplaneMode(false);
  await getButton(page, 'Back').click();
  await phone.stubRequests('/search', {
    djs: [],
    events: [],
    genres: [],
    brands: [],
  });
  await getButton(page, 'See all').click();
  await captureState(page, 'search-group-empty', 'No matches');
});

test('onboarding', async ({page, phone, server}) => {
  const account = await server.createAccount({isOnboarded: false});
  await captureQueryStates(
    {page, phone},
    {name: 'onboarding-genres', apiPath: '/genres', hasOfflineBanner: false},
    () => phone.launch({account}),
  );

  await page.getByRole('checkbox', {name: 'Techno', exact: true}).click();
  await captureQueryStates(
    {page, phone},
    {name: 'onboarding-djs', apiPath: '/djs/suggestions'},
    () => getButton(page, 'Continue').click(),
  );
});

test('flyer', async ({page, phone, server}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await page.route('**/media/*/full.jpg', route => route.abort());
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  await getButton(page, 'View the flyer').click();
  await captureState(page, 'flyer-error', 'The flyer didn’t load');
});
