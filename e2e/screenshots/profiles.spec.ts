import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {captureScreen} from '../support/screenshots';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).first();
}

test('DJ profile', async ({page, phone, server}) => {
  const djId = await server.getDemoId('djs', 'Madra Vey');
  const account = await server.createAccount();
  await phone.launch({account, link: `setlight://djs/${djId}`});
  await expect(getButton(page, /Watch clip/)).toBeVisible();
  await captureScreen(page, 'dj/overview');

  await scrollDown(page, 600);
  await getButton(page, /^Play /).click();
  await expect(page.getByTestId('mini-player').last()).toContainText('0:01');
  await getButton(page, /^Pause$/).click();
  await captureScreen(page, 'dj/previews');

  await getButton(page, 'Close player').click();
  for (const tabName of ['Gigs', 'Mixes', 'Clips']) {
    await page.getByRole('tab', {name: tabName}).click();
    await captureScreen(page, `dj/${tabName.toLowerCase()}`);
  }

  await getButton(page, /Watch clip/).click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'dj/clip-viewer');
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
    blocked: {name: 'Otis Varrow II', isBlocked: true},
  };
  for (const [name, overrides] of Object.entries(variants)) {
    const restore = await phone.stubRequests(`/djs/${djId}`, {
      ...dj,
      ...overrides,
    });
    await phone.restart(link);
    await expect(
      page.getByRole('heading', {name: overrides.name}),
    ).toBeVisible();
    await captureScreen(page, `dj/${name}`);
    await restore();
  }

  const unknownId = crypto.randomUUID();
  const releaseRequests = await phone.holdRequests(`/djs/${unknownId}`);
  await phone.openDeepLink(`setlight://djs/${unknownId}`);
  await captureScreen(page, 'dj/loading');

  await releaseRequests();
  await phone.restart(`setlight://djs/${unknownId}`);
  await expect(page.getByText('This DJ isn’t listed')).toBeVisible();
  await captureScreen(page, 'dj/not-found');
});

test('brand, lineup player and venue', async ({page, phone, server}) => {
  const brandId = await server.getDemoId('brands', 'Madhouse Nights');
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://brands/${brandId}`,
  });
  await expect(getButton(page, /Hollow Frequencies/)).toBeVisible();
  await captureScreen(page, 'brand/upcoming');

  await getButton(page, /Hollow Frequencies/).click();
  await getButton(page, 'Play Madra Vey').click();
  await expect(page.getByTestId('mini-player').last()).toContainText('0:01');
  await captureScreen(page, 'player/lineup');

  await getButton(page, /^Pause$/).click();
  await getButton(page, /^Kesselwerk/).click();
  await expect(
    page.getByTestId('venue-profile').getByTestId('event-row').first(),
  ).toBeVisible();
  await captureScreen(page, 'venue/upcoming');

  await phone.setAirplaneMode(true);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'brand/offline');

  await phone.setAirplaneMode(false);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'player/feed');
});

test('brand with a long name and no events', async ({page, phone, server}) => {
  const account = await server.createAccount({roles: ['promoter']});
  const brand = await account.api.post('/brands', {
    name: 'Gesellschaft für Unterirdische Klangforschung',
    kind: 'collective',
  });
  const link = `setlight://brands/${brand.id}`;
  await phone.launch({account, link});
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'brand/long-empty');

  await phone.failRequests(`/brands/${brand.id}`);
  await phone.launch({account, link});
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'brand/error');
});
