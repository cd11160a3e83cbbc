import type {Page} from '@playwright/test';
import {subMinutes} from 'date-fns';
import {times} from 'lodash';

import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

test('events and saved', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const {startsAt} = await account.api.get(`/events/${eventId}`);
  const frozenTime = subMinutes(startsAt, 112).toISOString();
  await phone.launch({account, device: {frozenTime}});
  const visibleRow = page
    .getByTestId('event-row')
    .filter({visible: true})
    .first();

  await openTab(page, 'Events');
  await expect(visibleRow).toBeVisible();
  await captureScreen(page, 'events/for-you');

  await openTab(page, 'Saved');
  const pastToggle = page.getByRole('button', {name: /Past events/});
  await expect(pastToggle).toBeVisible();
  await captureScreen(page, 'saved/full');

  await pastToggle.click();
  await phone.setAirplaneMode(true);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'saved/past-offline');
});

test('events and saved without content', async ({page, phone, server}) => {
  const account = await server.createAccount({cityName: 'Reykjavík'});
  const releaseRequests = await phone.holdRequests('/events');
  await phone.launch({account});
  await openTab(page, 'Events');
  await captureScreen(page, 'events/loading');

  await releaseRequests();
  await phone.restart();
  await openTab(page, 'Events');
  await expect(page.getByText('No events listed yet')).toBeVisible();
  await captureScreen(page, 'events/empty');

  await openTab(page, 'Saved');
  await expect(page.getByText('No nights lined up')).toBeVisible();
  await captureScreen(page, 'saved/empty');
});

test('event detail', async ({page, phone, server}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  await page.getByRole('button', {name: 'View the flyer'}).click();
  await captureScreen(page, 'event/flyer');

  await page.getByRole('button', {name: 'Close'}).click();
  await captureScreen(page, 'event/top');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 720);
  await captureScreen(page, 'event/lineup');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await page.getByRole('button', {name: 'More options'}).click();
  await captureScreen(page, 'event/menu');

  const cancelledId = await server.getDemoId('events', 'Acid Orchard');
  await phone.restart(`setlight://events/${cancelledId}`);
  await expect(page.getByText('This event is cancelled')).toBeVisible();
  await captureScreen(page, 'event/cancelled');
});

test('event detail with long names, no artwork and 40 DJs', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const event = await account.api.get(`/events/${eventId}`);
  await phone.stubRequests(`/events/${eventId}`, {
    ...event,
    title: 'The Tenth Anniversary Weekender of Subterranean Frequencies',
    flyerUrl: null,
    flyerThumbUrl: null,
    ticketUrl: null,
    lineup: times(40, index => ({
      ...event.lineup[0],
      id: `slot-${index}`,
      djId: `dj-${index}`,
      name: `Wolfgang Schlegelsteinhausen Soundsystem ${index + 1}`,
      photoThumbUrl: null,
      b2bGroup: index < 2 ? 1 : null,
    })),
  });
  await phone.launch({account, link: `setlight://events/${eventId}`});
  await expect(
    page.getByRole('button', {name: 'Tickets not listed'}),
  ).toBeVisible();
  await captureScreen(page, 'event/long-top');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 800);
  await captureScreen(page, 'event/long-lineup');
});

test('event detail without content', async ({page, phone, server}) => {
  const eventId = crypto.randomUUID();
  const releaseRequests = await phone.holdRequests(`/events/${eventId}`);
  await phone.launch({
    account: await server.createAccount(),
    link: `setlight://events/${eventId}`,
  });
  await expect(page.getByRole('button', {name: 'Back'})).toBeVisible();
  await captureScreen(page, 'event/loading');

  await releaseRequests();
  await phone.restart(`setlight://events/${eventId}`);
  await expect(page.getByText('This event isn’t listed')).toBeVisible();
  await captureScreen(page, 'event/not-found');
});
