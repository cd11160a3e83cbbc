import type {Page} from '@playwright/test';

import type {ReceivedEmail} from '../../dev/preview/devApi';
import {expect, getDemoFilePath, test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {publishEvent} from '../support/publishEvent';
import {captureScreen} from '../support/screenshots';
import type {TestServer} from '../support/TestServer';

const LONG_TITLE =
  'The Tenth Anniversary Weekender of Untergrundfrequenzgesellschaft';

/** Captures the page at `address`, and its end if that needs scrolling. */
async function capturePage(page: Page, name: string, address: string) {
  await page.goto(new URL(address, process.env.E2E_API_URL).href);
  await captureScreen(page, `public-pages/${name}`);
  const hasScrolled = await page.evaluate(() => {
    window.scrollTo(0, document.body.scrollHeight);
    return window.scrollY > 0;
  });
  if (hasScrolled) {
    await captureScreen(page, `public-pages/${name}-end`);
  }
}

async function captureEmail(page: Page, name: string, email: ReceivedEmail) {
  // Chromium blocks a blank page's requests for images on a loopback address.
  await page.goto(`${process.env.E2E_API_URL}/health`);
  await page.setContent(email.html);
  await captureScreen(page, `emails/${name}`);

  await page.setContent('<pre style="white-space: break-spaces"></pre>');
  await page.locator('pre').evaluate((element, {subject, text}) => {
    element.style.overflowWrap = 'anywhere';
    element.textContent = `Subject: ${subject}\n\n${text}`;
  }, email);
  await captureScreen(page, `emails/${name}-text`);
}

function getLastLink({text}: ReceivedEmail): string {
  return text.match(/http\S+/g)!.at(-1)!;
}

/** Publishes an event without artwork, whose DJs are new and have long names. */
async function publishLongEvent(server: TestServer) {
  const fan = await server.createAccount();
  const sets = await Promise.all(
    [LONG_DJ_NAME, 'Runa Eck', 'Ilka Storm'].map(async (name, index) => ({
      name,
      djId: (await fan.api.post('/djs', {name})).id as string,
      room: 'Main hall',
      ...(index < 2 && {startHour: 1, b2bGroup: 1}),
    })),
  );
  const {djId} = sets[0];
  await fan.api.post('/follows', {targetType: 'dj', targetId: djId});
  const event = await publishEvent(server, {title: LONG_TITLE, sets});
  await fan.api.post('/saved', {eventId: event.eventId});
  return {...event, fan, djId};
}

test('public pages', async ({page, server}) => {
  const paths = {
    home: '/',
    event: `/e/${await server.getDemoId('events', 'Hollow Frequencies')}`,
    dj: `/d/${await server.getDemoId('djs', 'Madra Vey')}`,
    brand: `/b/${await server.getDemoId('brands', 'Madhouse Nights')}`,
    terms: '/terms',
    privacy: '/privacy',
    'not-found': '/e/3f2a',
    outage: '/dev/outage',
  };
  for (const [name, path] of Object.entries(paths)) {
    await capturePage(page, name, path);
  }
});

test('public pages with long names and no artwork', async ({page, server}) => {
  const {eventId, djId, promoter} = await publishLongEvent(server);
  const brand = await promoter.api.post('/brands', {
    name: 'Untergrundfrequenzgesellschaft Records',
    kind: 'label',
  });
  await promoter.api.patch(`/events/${eventId}`, {
    ticketUrl: 'https://tickets.example.com/weekender',
  });

  await capturePage(page, 'event-long', `/e/${eventId}`);
  await capturePage(page, 'dj-long', `/d/${djId}`);
  await capturePage(page, 'brand-long', `/b/${brand.id}`);
});

test('sign-in email and its pages', async ({page, server}) => {
  const {email: address} = await server.createAccount();
  await server.api.post('/auth/email', {email: address});
  const email = await server.waitForEmail(address);

  await captureEmail(page, 'sign-in', email);
  await capturePage(page, 'sign-in', getLastLink(email));
  await capturePage(page, 'link-expired', '/sign-in?token=used');
});

test('deletion email and its pages', async ({page, server}) => {
  const {email: address} = await server.createAccount();
  await capturePage(page, 'delete-account', '/delete-account');
  await page.getByLabel('Email address').fill(address);
  await page.getByRole('button', {name: 'Email me the link'}).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'public-pages/delete-account-sent');
  const email = await server.waitForEmail(address);

  await captureEmail(page, 'deletion', email);
  await capturePage(page, 'delete-account-confirm', getLastLink(email));
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureScreen(page, 'public-pages/delete-account-done');
});

test('cancellation email and its pages', async ({page, server}) => {
  const {eventId, fan, promoter} = await publishLongEvent(server);
  await promoter.api.patch(`/events/${eventId}`, {status: 'cancelled'});
  const email = await server.waitForEmail(fan.email, /^Cancelled/);

  await captureEmail(page, 'cancellation', email);
  await capturePage(page, 'event-cancelled', `/e/${eventId}`);
  await capturePage(page, 'unsubscribe', getLastLink(email));
  await page.getByRole('button', {name: 'Unsubscribe'}).click();
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await captureScreen(page, 'public-pages/unsubscribed');
});

test('claim email', async ({page, server}) => {
  const {api, email: address} = await server.createAccount();
  const moderator = await server.getDemoAccount('moderator');
  const claim = await api.post('/claims', {
    djId: (await api.post('/djs', {name: LONG_DJ_NAME})).id,
    method: 'code',
    evidenceUrl: 'https://social.example.com/wolfgang',
  });
  await moderator.api.post(`/moderation/claims/${claim.id}/reject`, {
    reason: 'We couldn’t find the code on that page. Is the profile public?',
  });

  await captureEmail(page, 'claim', await server.waitForEmail(address));
});

test('digest email', async ({page, server}) => {
  const {fan, djId} = await publishLongEvent(server);
  const sets = [{name: LONG_DJ_NAME, djId}];
  const {eventId, promoter} = await publishEvent(server, {title: 'Ebb', sets});
  const flyerPath = getDemoFilePath('flyers/low-tide.jpg');
  const flyer = await promoter.api.uploadMedia('flyer', flyerPath);
  await promoter.api.patch(`/events/${eventId}`, {flyerMediaId: flyer.id});
  await expect
    .poll(() => fan.api.get('/notifications/unread-count'))
    .toEqual({count: 2});
  await server.api.post(`/dev/digests/${fan.userId}`);

  await captureEmail(page, 'digest', await server.waitForEmail(fan.email));
});
