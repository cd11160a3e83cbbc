import {expect, test} from '../support/fixtures';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {captureScreen} from '../support/screenshots';

test('feed with clips', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await expect(page.getByRole('button', {name: 'Unmute'})).toBeVisible();
  await captureScreen(page, 'feed/clip');
});

test('feed with long names and a clip that fails', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.getDemoAccount('fan');
  const [item] = (await account.api.get('/feed')).items;
  await phone.stubRequests('/feed', {
    items: [
      {
        ...item,
        dj: {...item.dj, name: LONG_DJ_NAME, photoThumbUrl: null},
        clip: {
          ...item.clip,
          caption: 'Last record, nobody went home. '.repeat(6),
          videoUrl: item.clip.posterUrl,
        },
        upcomingEvent: createLongEvent(item.upcomingEvent),
      },
    ],
  });
  await phone.launch({account});
  await expect(page.getByRole('button', {name: /Try again/})).toBeVisible();
  await captureScreen(page, 'feed/long-failed');

  await phone.setAirplaneMode(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'feed/long-failed-offline');

  await page.getByRole('button', {name: /^Last record/}).click();
  await captureScreen(page, 'feed/long-caption');
});

test('feed with a flyer page', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const targetId = await server.getDemoId('djs', 'Otis Varrow');
  await account.api.post('/follows', {targetType: 'dj', targetId});
  await phone.launch({account});
  await expect(page.getByRole('button', {name: 'Lineup'})).toBeVisible();
  await captureScreen(page, 'feed/flyer');
});

test('feed without follows', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await expect(page.getByText('Follow DJs to fill your feed')).toBeVisible();
  await captureScreen(page, 'feed/no-follows');
});
