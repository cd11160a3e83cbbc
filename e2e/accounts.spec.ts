import type {Page} from '@playwright/test';

import {
  expect,
  findSignInDeepLink,
  generateEmail,
  test,
} from './support/fixtures';

async function completeGenreStep(page: Page) {
  await page.getByRole('checkbox', {name: 'Techno', exact: true}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
}

async function followFirstDj(page: Page) {
  await page
    .getByRole('checkbox', {name: /^Follow/})
    .first()
    .click();
}

test('acceptance check 1: a new account finishes onboarding with 1 genre and 5 follows, and the Feed shows their clips', async ({
  page,
  phone,
  server,
}) => {
  const email = generateEmail();
  await phone.launch();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();
  const {text} = await server.waitForEmail(email);
  await phone.openDeepLink(findSignInDeepLink(text)!);

  await completeGenreStep(page);
  const followedNames: string[] = [];
  for (let count = 1; count <= 5; count++) {
    const tile = page
      .getByRole('checkbox', {name: /^Follow /, checked: false})
      .first();
    const label = await tile.getAttribute('aria-label');
    followedNames.push(label!.replace('Follow ', ''));
    await tile.click();
    await expect(page.getByText(`${count}/5`)).toBeVisible();
  }
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByRole('button', {name: 'Show me Berlin'}).click();

  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
  await expect(page.locator('video')).toHaveAttribute('src', /video\.mp4$/);
  await expect(
    page.getByText(new RegExp(`^(${followedNames.join('|')})$`)).first(),
  ).toBeInViewport();
});

test('the emailed code signs an onboarded account in to the Feed', async ({
  page,
  phone,
  server,
}) => {
  const {email} = await server.createAccount();
  await phone.launch();
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();
  const {subject} = await server.waitForEmail(email);

  await page.getByLabel('Six-digit code').fill(subject.slice(0, 6));

  await expect(page.getByText('Follow DJs to fill your feed')).toBeVisible();
});

test('a deep link opens its screen after Apple sign-in and onboarding', async ({
  page,
  phone,
  server,
}) => {
  const eventId = await server.getDemoId('events', 'Slow Sunrise');
  await phone.launch({
    device: {appleEmail: generateEmail()},
    link: `https://setlight.example.com/e/${eventId}`,
  });

  await page.getByRole('button', {name: 'Continue with Apple'}).click();
  await completeGenreStep(page);
  await followFirstDj(page);
  await page.getByRole('button', {name: 'Continue with 1'}).click();
  await page.getByRole('radio', {name: /London/}).click();
  await page.getByRole('button', {name: 'Show me London'}).click();

  await expect(page.getByText('Tickets not listed')).toBeVisible();
});

test('onboarding resumes at its step after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
  });
  await completeGenreStep(page);
  await followFirstDj(page);
  await expect(page.getByText('1/5')).toBeVisible();

  await phone.restart();

  await expect(
    page.getByRole('button', {name: 'Continue with 1'}),
  ).toBeVisible();
});

test('acceptance check 12: deleting an account reverts its claimed page to unclaimed with gigs intact', async ({
  page,
  phone,
  server,
}) => {
  const [owner, fan] = [
    await server.createAccount({roles: ['dj']}),
    await server.createAccount(),
  ];
  await owner.api.post('/me/dj', {name: `Vera ${owner.userId}`});
  const {djId} = await owner.api.get('/me');
  const startsAt = new Date(Date.now() + 60 * 24 * 3_600_000);
  await owner.api.post('/events', {
    title: 'Last Light',
    venueId: await server.getDemoId('venues', 'Kesselwerk'),
    startsAt,
    endsAt: new Date(startsAt.getTime() + 6 * 3_600_000),
    status: 'published',
    lineup: [{djId}],
  });
  await phone.launch({account: owner});

  await page.getByRole('button', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByLabel('Email address')).toBeVisible();

  await phone.launch({account: fan, link: `setlight://djs/${djId}`});
  await expect(
    page.getByRole('button', {name: 'Claim this page'}),
  ).toBeVisible();
  await expect(page.getByText('Last Light').first()).toBeVisible();
});
