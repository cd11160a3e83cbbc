import type {Page} from '@playwright/test';
import {expect, test} from '../support/fixtures';
import {getButton, openFromProfile} from '../support/navigation';
import type {Phone} from '../support/Phone';
import {captureScreen} from '../support/screenshots';

const EMPTY_PAGE = {items: [], nextCursor: null};

interface ScreenOptions {
  name: string;
  apiPath: string | RegExp;
  openScreen: () => Promise<void>;
}

/** Captures the loading and error states, and leaves "Try again" showing. */
async function captureLoadingAndError(
  page: Page,
  phone: Phone,
  {name, apiPath, openScreen}: ScreenOptions,
) {
  const releaseRequests = await phone.holdRequests(apiPath);
  await openScreen();
  await captureScreen(page, `${name}-loading`);
  // An unanswered request times out, which the app reports as being offline.
  await expect(getButton(page, 'Try again')).toBeVisible();
  await releaseRequests();
  const restoreRequests = await phone.failRequests(apiPath);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await restoreRequests();
}

test('review states', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await captureLoadingAndError(page, phone, {
    name: 'moderation/claim-review',
    apiPath: /^\/moderation\/claims\/[^/]+$/,
    openScreen: () => getButton(page, 'View image').click(),
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByLabel('Uploaded evidence')).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'moderation/claim-review-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'moderation/queue-offline');
});

test('log states', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await captureLoadingAndError(page, phone, {
    name: 'moderation/log',
    apiPath: '/moderation/actions',
    openScreen: () => getButton(page, 'Moderation log').click(),
  });
  await phone.stubRequests('/moderation/actions', EMPTY_PAGE);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await captureScreen(page, 'moderation/log-empty');
});

test('claim states', async ({page, phone, server}) => {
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

  await captureLoadingAndError(page, phone, {
    name: 'claims/status',
    apiPath: /^\/claims\/[\da-f-]{36}$/,
    openScreen: () => getButton(page, 'Retry').click(),
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('With a moderator')).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'claims/status-offline');

  // Other screenshots show the demo data's queue.
  const [claim] = (await account.api.get('/claims')).items;
  await account.api.delete(`/claims/${claim.id}`);
});

test('blocked accounts states', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await captureLoadingAndError(page, phone, {
    name: 'safety/blocked-accounts',
    apiPath: '/blocks',
    openScreen: () => openFromProfile(page, 'Blocked accounts'),
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'safety/blocked-accounts-empty');
});
