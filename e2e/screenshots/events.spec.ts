import {subMinutes} from 'date-fns';

import type {EventCard} from '../../src/api/generated';
import {expect, test} from '../support/fixtures';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {clickButton, getButton, openTab} from '../support/navigation';
import {EMPTY_PAGE} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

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

test('events and saved with long names and no artwork', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.getDemoAccount('fan');
  const {items} = await account.api.get('/saved?period=upcoming');
  await phone.stubRequests(/^\/(events|saved)$/, {
    items: items.map((event: EventCard) => ({
      ...createLongEvent(event),
      reason: {kind: 'followedDj', name: LONG_DJ_NAME},
    })),
  });
  await phone.launch({account});
  await openTab(page, 'Events');
  await expect(page.getByTestId('event-row').first()).toBeVisible();
  await captureScreen(page, 'events/long');

  await phone.setAirplaneMode(true);
  await captureScreen(page, 'events/offline');

  await openTab(page, 'Saved');
  await captureScreen(page, 'saved/long-offline');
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
    ...createLongEvent(event),
    ticketUrl: null,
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

test('an empty For You, and past events that fail to load', async ({
  page,
  phone,
  server,
}) => {
  await page.route(/view=forYou/, route => route.fulfill({json: EMPTY_PAGE}));
  await page.route(/period=past/, route =>
    route.fulfill({status: 500, json: {message: 'Please try again.'}}),
  );
  await page.route(/period=upcoming/, route =>
    route.fulfill({json: EMPTY_PAGE}),
  );
  await phone.launch({account: await server.getDemoAccount('fan')});
  await openTab(page, 'Events');
  await expect(page.getByText('Nothing for you yet')).toBeVisible();
  await captureScreen(page, 'events/for-you-empty');

  await openTab(page, 'Saved');
  await clickButton(page, /Past events/);
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'saved/past-error');
});

test('saved without saves', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openTab(page, 'Saved');
  await expect(page.getByText('No nights lined up')).toBeVisible();
  await captureScreen(page, 'saved/no-saves');
});

test('player', async ({page, phone, server}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  await clickButton(page, 'Play Madra Vey');
  await expect(page.getByTestId('mini-player').last()).toContainText(
    /0:0[1-9]/,
  );
  await clickButton(page, 'Pause');
  await captureScreen(page, 'player/lineup');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'Play Oku Lindqvist');
  await expect(getButton(page, 'Try playing again')).toBeVisible();
  await clickButton(page, 'Back');
  await captureScreen(page, 'player/feed-failed');
});

test('venue with a long name, no position and no events', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const {venue} = createLongEvent(await account.api.get(`/events/${eventId}`));
  await phone.stubRequests(`/venues/${venue.id}`, {
    ...venue,
    lat: null,
    lng: null,
  });
  await phone.stubRequests('/events', EMPTY_PAGE);
  await phone.launch({account, link: `setlight://events/${eventId}`});
  await clickButton(page, /^Kesselwerk/);
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await captureScreen(page, 'venue/long-empty');
});
