import type {Page} from '@playwright/test';

import {createSavedEvent} from '../support/createSavedEvent';
import {expect, generateEmail, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).last().click();
}

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `accounts/${name}`);
}

test('sign-in', async ({page, phone}) => {
  await phone.launch();
  await captureWithText(page, 'Follow the DJs.', 'welcome');

  await phone.openDeepLink('setlight://sign-in?token=used');
  await captureWithText(page, 'Link expired', 'welcome-link-expired');

  await page.getByLabel('Email address').fill(generateEmail());
  const releaseEmailRequest = await phone.holdRequests('/auth/email');
  await pressButton(page, 'Email me a sign-in link');
  await captureWithText(page, 'Email me a sign-in link', 'welcome-loading');
  await captureWithText(page, 'Check your connection', 'welcome-timeout');

  await releaseEmailRequest();
  await pressButton(page, 'Retry');
  await page.getByLabel('Six-digit code').fill('481');
  await captureWithText(page, 'Check your email', 'code');

  await page.getByLabel('Six-digit code').fill('000000');
  await captureWithText(page, 'That code isn’t right', 'code-wrong');
});

test('onboarding', async ({page, phone, server}) => {
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
  });
  for (const name of ['Techno', 'Dub techno', 'Acid', 'Breaks']) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await captureWithText(page, 'play these sounds', 'onboarding-genres');

  const releaseSuggestions = await phone.holdRequests('/djs/suggestions');
  await pressButton(page, 'Continue');
  await captureWithText(page, '0/5', 'onboarding-djs-loading');
  await releaseSuggestions();
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureWithText(page, '3/5', 'onboarding-djs');

  await pressButton(page, 'Continue with 3');
  await page.getByRole('radio', {name: /Berlin/}).click();
  await captureWithText(page, 'Show me Berlin', 'onboarding-city');

  await phone.update({locationPermission: 'blocked'});
  await pressButton(page, 'Use my location');
  await captureWithText(page, 'Location is off', 'onboarding-city-denied');
});

test('onboarding without suggestions', async ({page, phone, server}) => {
  await phone.stubRequests('/djs/suggestions', {items: [], totalCount: 0});
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
  });
  await page.getByRole('checkbox', {name: 'Disco'}).click();
  await pressButton(page, 'Continue');
  await captureWithText(page, 'No DJs to suggest', 'onboarding-djs-empty');
});

test('profile', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await pressButton(page, 'Profile');
  await captureWithText(page, 'Switch role', 'profile');

  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Delete account', 'profile-end');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'This can’t be undone', 'delete-account');
});

test('profile with a long name, offline', async ({page, phone, server}) => {
  const account = await server.createAccount({roles: ['dj', 'promoter']});
  await account.api.patch('/me', {
    displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await phone.launch({account});
  await pressButton(page, 'Profile');

  await page.getByText('Following', {exact: true}).last().click();
  await captureWithText(page, 'No DJs yet', 'following-empty');
  await pressButton(page, 'Back');

  await pressButton(page, /Roles/);
  await captureWithText(page, 'Always on', 'roles');
  await phone.setAirplaneMode(true);
  await page.getByRole('switch', {name: 'DJ', exact: true}).click();
  await captureWithText(page, 'Can’t reach Setlight', 'roles-error');
  await pressButton(page, 'Back');

  await pressButton(page, /Calendar subscription/);
  await captureWithText(page, 'Subscribe once', 'calendar-offline');
  await pressButton(page, 'Back');

  await page.getByText(/^Maximiliane/).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Switch role', 'profile-offline');
});

test('settings', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await pressButton(page, 'Profile');

  await pressButton(page, 'Edit');
  await captureWithText(page, 'Edit profile', 'edit-name');
  await pressButton(page, 'Back');

  await pressButton(page, /Genres/);
  await captureWithText(page, 'Pick at least one', 'edit-genres');
  await pressButton(page, 'Back');

  await pressButton(page, /Home city/);
  await captureWithText(page, 'United Kingdom', 'city-picker');
  await page.getByLabel('Search cities').fill('zzqq');
  await captureWithText(page, 'No city called', 'city-picker-empty');
  await pressButton(page, 'Close');

  await page.getByText('Following', {exact: true}).last().click();
  await captureWithText(page, /followers/, 'following');
  await pressButton(page, 'Discover DJs');
  await captureWithText(page, 'Picked from your sounds', 'discover');
});

test('calendar subscription', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await pressButton(page, 'Profile');
  await pressButton(page, /Calendar subscription/);
  await page.getByRole('switch', {name: 'Private calendar link'}).click();
  await captureWithText(page, 'Copy link', 'calendar');
});

test('public pages', async ({page, server}) => {
  const paths = {
    event: `/e/${await server.getDemoId('events', 'Hollow Frequencies')}`,
    dj: `/d/${await server.getDemoId('djs', 'Madra Vey')}`,
    brand: `/b/${await server.getDemoId('brands', 'Madhouse Nights')}`,
    privacy: '/privacy',
    'delete-account': '/delete-account',
    'link-expired': '/sign-in?token=used',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(process.env.E2E_API_URL + path);
    await captureScreen(page, `public-pages/${name}`);
  }
});

test('unsubscribe page', async ({page, server}) => {
  const {eventId, fan, promoter} = await createSavedEvent(server, {
    title: 'Basement Hours: The All Night Anniversary',
    sets: [{name: 'Runa Eck', startHour: 0}],
  });
  await promoter.api.patch(`/events/${eventId}`, {status: 'cancelled'});
  const {text} = await server.waitForEmail(fan.email, /cancelled/);

  await page.goto(`${process.env.E2E_API_URL}/e/${eventId}`);
  await captureScreen(page, 'public-pages/event-cancelled');
  await page.goto(text.split('Unsubscribe: ')[1].trim());
  await captureScreen(page, 'public-pages/unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await captureScreen(page, 'public-pages/unsubscribed');
});
