import {expect, test} from '../support/fixtures';
import {createSavedEvent} from '../support/createSavedEvent';
import {captureScreen} from '../support/screenshots';

const BELL = {name: /^Notifications/};

test('inbox and settings', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  await phone.launch({account});
  await page.getByRole('button', BELL).click();
  await expect(page.getByText('Mark all read')).toBeVisible();
  await captureScreen(page, 'notifications/inbox');

  await page.getByRole('button', {name: 'Notification settings'}).click();
  await expect(page.getByText('Daily digest')).toBeVisible();
  await captureScreen(page, 'notifications/settings');
  await page.getByText(/^Emails go to/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications/settings-end');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByText('Mark all read').click();
  await expect(page.getByText('Mark all read')).toBeHidden();
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'notifications/inbox-offline');
});

test('inbox without notifications', async ({page, phone, server}) => {
  const restore = await phone.holdRequests('/notifications');
  await phone.launch({account: await server.createAccount()});
  await page.getByRole('button', BELL).click();
  await captureScreen(page, 'notifications/inbox-loading');

  await restore();
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreen(page, 'notifications/inbox-empty');

  await phone.failRequests('/notifications');
  await phone.launch({account: await server.createAccount()});
  await page.getByRole('button', BELL).click();
  await expect(page.getByText(/Please try again/)).toBeVisible();
  await captureScreen(page, 'notifications/inbox-error');
});

test('Tonight', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const {startsAt} = await account.api.get(`/events/${eventId}`);
  const times = {'on-now': 186, 'before-doors': -112};

  for (const [name, minutes] of Object.entries(times)) {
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
    await page.evaluate(
      id =>
        window.fakeDevice!.notificationPresses.emit({
          kind: 'reminder',
          eventId: id,
        }),
      eventId,
    );
    await phone.setAirplaneMode(name === 'no-set-times');
    await expect(page.getByText('Time to be announced')).toBeVisible();
    await captureScreen(page, `tonight/${name}`);
  }
});
