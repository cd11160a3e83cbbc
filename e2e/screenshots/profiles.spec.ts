import type {Page} from '@playwright/test';

import {createDjAccount} from '../support/djStudio';
import {expect, test} from '../support/fixtures';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {clickButton, getButton} from '../support/navigation';
import {
  captureQueryStates,
  captureState,
  EMPTY_PAGE,
} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

test('DJ profile', async ({page, phone, server}) => {
  const djId = await server.getDemoId('djs', 'Madra Vey');
  const account = await server.createAccount();
  await phone.launch({account, link: `setlight://djs/${djId}`});
  await expect(getButton(page, /Watch clip/)).toBeVisible();
  await captureScreen(page, 'dj/overview');

  await scrollDown(page, 600);
  await clickButton(page, /^Play /);
  await expect(page.getByTestId('mini-player').last()).toContainText('0:01');
  await clickButton(page, /^Pause$/);
  await captureScreen(page, 'dj/previews');

  await clickButton(page, 'Close player');
  for (const tabName of ['Gigs', 'Mixes', 'Clips']) {
    await page.getByRole('tab', {name: tabName}).click();
    await captureScreen(page, `dj/${tabName.toLowerCase()}`);
  }
});

test('DJ profile states', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const djId = await server.getDemoId('djs', 'Otis Varrow');
  const link = `setlight://djs/${djId}`;
  const dj = await account.api.get(`/djs/${djId}`);
  await phone.launch({account, link});
  await expect(getButton(page, 'Claim this page')).toBeVisible();
  await captureScreen(page, 'dj/unclaimed');

  const variants = {
    'long-pending': {
      name: LONG_DJ_NAME,
      photoUrl: null,
      bio: 'Selector of slow, strange and heavy records. '.repeat(8),
      myPendingClaimId: crypto.randomUUID(),
    },
    blocked: {name: `${LONG_DJ_NAME} II`, isBlocked: true},
  };
  for (const [name, overrides] of Object.entries(variants)) {
    const restore = await phone.stubRequests(`/djs/${djId}`, {
      ...dj,
      ...overrides,
    });
    await phone.restart(link);
    await expect(page.getByText(overrides.name).last()).toBeVisible();
    await captureScreen(page, `dj/${name}`);
    await restore();
  }

  const unknownId = crypto.randomUUID();
  await phone.restart(`setlight://djs/${unknownId}`);
  await expect(page.getByText('This DJ isn’t listed')).toBeVisible();
  await captureScreen(page, 'dj/not-found');
});

test('DJ profile without content', async ({page, phone, server}) => {
  const account = await createDjAccount(server, 'Edda Marlow');
  await phone.launch({account, link: `setlight://djs/${account.djId}`});
  await page.getByText('No previews available').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dj/own-empty');

  for (const [tabName, actionLabel] of [
    ['Gigs', 'Add a gig'],
    ['Clips', 'Post a clip'],
    ['Mixes', 'Add a mix'],
  ]) {
    await page.getByRole('tab', {name: tabName}).click();
    await getButton(page, actionLabel).scrollIntoViewIfNeeded();
    await captureScreen(page, `dj/own-empty-${tabName.toLowerCase()}`);
  }
});

test('DJ profile whose sections fail', async ({page, phone, server}) => {
  const djId = await server.getDemoId('djs', 'Madra Vey');
  await phone.failRequests(/^\/djs\/[^/]+\/\w+$/);
  await phone.launch({
    account: await server.createAccount(),
    link: `setlight://djs/${djId}`,
  });
  await page.getByText('That didn’t load').first().waitFor();
  await scrollDown(page, 600);
  await captureScreen(page, 'dj/sections-error');

  await clickButton(page, 'More options');
  await captureState(page, 'dj-menu', 'Report page');
});

test('brand profile', async ({page, phone, server}) => {
  const brandId = await server.getDemoId('brands', 'Madhouse Nights');
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://brands/${brandId}`,
  });
  await expect(getButton(page, /Hollow Frequencies/)).toBeVisible();
  await scrollDown(page, 420);
  await captureScreen(page, 'brand/upcoming');

  await captureQueryStates(
    {page, phone},
    {
      name: 'brand-past',
      apiPath: `/brands/${brandId}/events`,
      hasOfflineBanner: false,
    },
    () => page.getByRole('tab', {name: 'Past'}).click(),
  );

  await phone.restart(`setlight://brands/${crypto.randomUUID()}`);
  await captureState(page, 'brand-not-found', 'This brand isn’t listed');
});

test('brand with long names', async ({page, phone, server}) => {
  const account = await server.createAccount({roles: ['promoter']});
  const brand = await account.api.post('/brands', {
    name: 'Gesellschaft für Unterirdische Klangforschung',
    kind: 'collective',
  });
  const link = `setlight://brands/${brand.id}`;
  await phone.launch({account, link});
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'brand/long-empty');

  const eventId = await server.getDemoId('events', 'Low Tide');
  const event = createLongEvent(await account.api.get(`/events/${eventId}`));
  await phone.stubRequests(`/brands/${brand.id}/events`, {
    ...EMPTY_PAGE,
    items: [event, {...event, id: 'event-2', status: 'cancelled'}],
  });
  await phone.launch({account, link});
  await page.getByText('Cancelled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'brand/long-events');
});
