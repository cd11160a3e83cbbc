import type {Page} from '@playwright/test';
import times from 'lodash/times';

import {expect, test} from '../support/fixtures';
import {createSavedEvent} from '../support/createSavedEvent';
import {captureScreen} from '../support/screenshots';

function pressReminder(page: Page, eventId: string) {
  return page.evaluate(
    data => window.fakeDevice!.notificationPresses.emit(data),
    {kind: 'reminder', eventId},
  );
}

test('Tonight', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const {startsAt} = await account.api.get(`/events/${eventId}`);
  const minutesAfterDoors = {'on-now': 186, 'before-doors': -112};

  for (const [name, minutes] of Object.entries(minutesAfterDoors)) {
    const frozenTime = new Date(Date.parse(startsAt) + minutes * 60_000);
    await phone.launch({
      account,
      device: {frozenTime: frozenTime.toISOString()},
    });
    await page.getByRole('tab', {name: 'Saved'}).click();
    await page.getByRole('button', {name: 'Set times'}).first().click();
    await expect(page.getByRole('button', {name: /^Next:/})).toBeVisible();
    await captureScreen(page, `tonight/${name}`);
  }
});

test('Tonight with many rooms, and without set times', async ({
  page,
  phone,
  server,
}) => {
  const lineups = {
    'many-rooms': [
      {name: 'Ilka Brandt', isFollowed: true, room: 'Main Hall', startHour: 0},
      {name: 'Wren Okafor', room: 'Main Hall', startHour: 0.75},
      {
        name: 'Yara Stroud',
        isFollowed: true,
        room: 'Cellar',
        startHour: 0,
        b2bGroup: 0,
      },
      {name: 'Teo Quill', room: 'Cellar', startHour: 0, b2bGroup: 0},
      {name: 'Kit Ansel', room: 'The Garden Behind The Bar', startHour: 1},
      {name: 'Runa Eck'},
    ],
    'no-set-times': [
      {name: 'Bo Lindgren', isFollowed: true},
      {name: 'Isa Torv'},
    ],
  };

  for (const [name, sets] of Object.entries(lineups)) {
    const {
      eventId,
      fan: account,
      getInstant,
    } = await createSavedEvent(server, {
      title: 'Basement Hours: The All Night Anniversary',
      sets,
    });
    const frozenTime = getInstant(0.5).toISOString();
    await phone.launch({account, device: {frozenTime}});
    await page.getByRole('tab', {name: 'Saved'}).click();
    await page.getByText('Basement Hours').first().waitFor();
    await pressReminder(page, eventId);
    await phone.setAirplaneMode(name === 'no-set-times');
    await expect(page.getByText('Time to be announced')).toBeVisible();
    await captureScreen(page, `tonight/${name}`);
  }
});

test('Tonight while loading, after an error, and with 40 DJs', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const path = `/events/${eventId}`;
  const event = await account.api.get(path);
  const getInstant = (minutes: number) =>
    new Date(Date.parse(event.startsAt) + minutes * 60_000).toISOString();
  await phone.launch({account, device: {frozenTime: getInstant(50)}});
  await page.getByText('Follow DJs to fill your feed').waitFor();

  await phone.holdRequests(path);
  await pressReminder(page, eventId);
  await captureScreen(page, 'tonight/loading');

  await phone.setAirplaneMode(true);
  const retryButton = page.getByRole('button', {name: 'Try again'});
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'tonight/offline-uncached');

  await phone.failRequests(path);
  await phone.setAirplaneMode(false);
  await expect(page.getByText(/Please try again/)).toBeVisible();
  await captureScreen(page, 'tonight/error');

  const lineup = times(40, index => ({
    ...event.lineup[index % event.lineup.length],
    id: `slot-${index}`,
    name: index % 3 ? `Guest ${index}` : 'The Extraordinary Midnight Orchestra',
    room: ['Main Hall', 'Cellar', 'Garden', 'Loft'][index % 4],
    setStart: getInstant(Math.floor(index / 4) * 40),
    setEnd: null,
  }));
  await phone.stubRequests(path, {...event, lineup});
  await retryButton.click();
  await expect(page.getByRole('button', {name: /^Next:/})).toBeVisible();
  await captureScreen(page, 'tonight/forty-djs');

  await page.mouse.move(30, 500);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'tonight/forty-djs-timetable');

  await phone.stubRequests(path, {...event, status: 'cancelled'});
  await phone.restart();
  await page.getByText('Follow DJs to fill your feed').waitFor();
  await pressReminder(page, eventId);
  await expect(page.getByText('This event is cancelled')).toBeVisible();
  await captureScreen(page, 'tonight/cancelled');
});
