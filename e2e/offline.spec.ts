import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {createSavedEvent} from './support/createSavedEvent';
import type {Account} from './support/TestServer';

const SETS = [
  {name: 'Ilka Brandt', isFollowed: true, room: 'Main Hall', startHour: 1},
  {name: 'Teo Quill', isFollowed: true, room: 'Cellar', startHour: 2},
];

async function listSavedTitles(account: Account): Promise<string[]> {
  const {items} = await account.api.get('/saved');
  return items.map((event: {title: string}) => event.title);
}

async function openSavedTab(page: Page) {
  await page.getByRole('tab', {name: 'Saved'}).click();
}

test('acceptance check 10: a save in airplane mode survives a restart and syncs on reconnecting', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Low Tide');
  await phone.launch({account, link: `setlight://events/${eventId}`});
  const saveButton = page.getByRole('button', {name: 'Save Low Tide'});
  await saveButton.waitFor();

  await phone.setAirplaneMode(true);
  await saveButton.click();
  await phone.restart();
  await openSavedTab(page);

  await expect(page.getByText('Low Tide', {exact: true})).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  expect(await listSavedTitles(account)).toEqual([]);

  await phone.setAirplaneMode(false);

  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(page.getByText('Low Tide', {exact: true})).toBeVisible();
  expect(await listSavedTitles(account)).toEqual(['Low Tide']);
});

test('an event saved from the feed opens after a restart with a server that never answers', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const djId = await server.getDemoId('djs', 'Madra Vey');
  await account.api.post('/follows', {targetType: 'dj', targetId: djId});
  const {items} = await account.api.get('/feed');
  const event = items[0].upcomingEvent;
  await phone.launch({account});
  await page
    .getByRole('button', {name: `Save ${event.title}`})
    .first()
    .click();
  await expect.poll(() => listSavedTitles(account)).toEqual([event.title]);

  await phone.holdRequests(/./);
  await phone.restart(`setlight://events/${event.id}`);

  // Shorter than the request timeout of 8 s: the cache must render first.
  const options = {timeout: 6_000};
  await expect(page.getByText(event.venue.address).first()).toBeVisible(
    options,
  );
  await expect(
    page.getByRole('button', {name: new RegExp(event.lineup[0].name)}).first(),
  ).toBeVisible(options);
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('Madra Vey').first()).toBeVisible(options);
  await openSavedTab(page);
  await expect(page.getByText(/^Last updated at/).last()).toBeVisible();
});

test('Tonight shows now, next and clashes offline, opened from a reminder', async ({
  page,
  phone,
  server,
}) => {
  const {
    eventId,
    fan: account,
    getInstant,
  } = await createSavedEvent(server, {
    title: 'Basement Hours',
    sets: SETS,
  });
  await phone.launch({account, device: {notificationPermission: 'granted'}});
  await expect
    .poll(async () => (await phone.getState()).notifications.length)
    .toBeGreaterThanOrEqual(3);

  await phone.update({
    isAirplaneMode: true,
    frozenTime: getInstant(1.5).toISOString(),
  });
  await phone.restart();
  await page.getByRole('tab', {name: 'Saved'}).waitFor();
  await phone.pressNotification(`doors/${eventId}/${getInstant(0).getTime()}`);

  await expect(page.getByText('On now · Main Hall')).toBeVisible();
  await expect(page.getByText('Cellar · in 30 min')).toBeVisible();
  await expect(page.getByText(/^Ilka Brandt and Teo Quill/)).toBeVisible();
});

test('a cancellation reaches a saver through the socket, the inbox and email', async ({
  page,
  phone,
  server,
}) => {
  const {
    eventId,
    fan: account,
    promoter,
  } = await createSavedEvent(server, {
    title: 'Short Notice',
    sets: [],
  });
  const socketReady = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await phone.launch({account, device: {notificationPermission: 'granted'}});
  await socketReady;

  await promoter.api.patch(`/events/${eventId}`, {status: 'cancelled'});

  await page.getByRole('button', {name: /^Notifications.*unread/}).click();
  await page.getByRole('button', {name: /Short Notice .* cancelled/}).click();
  await expect(page.getByText('This event is cancelled')).toBeVisible();
  await expect
    .poll(async () => (await phone.getState()).notifications)
    .toMatchObject([{title: 'Cancelled'}]);
  await server.waitForEmail(account.email, /^Cancelled/);
});
