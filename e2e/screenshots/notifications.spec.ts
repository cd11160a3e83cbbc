import {expect, test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {clickButton} from '../support/navigation';
import {captureState, EMPTY_PAGE} from '../support/queryStates';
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
});

test('inbox with long names and no artwork', async ({page, phone, server}) => {
  const item = {
    kind: 'new_event',
    segments: [
      {text: LONG_DJ_NAME, style: 'strong'},
      {text: ' plays ', style: 'plain'},
      {
        text: 'The Tenth Anniversary Weekender of Subterranean Frequencies',
        style: 'strong',
      },
      {text: ' on Saturday.', style: 'plain'},
    ],
    createdAt: new Date(),
    event: {
      id: 'event-1',
      title: 'Weekender',
      nightDate: '2027-01-16',
      flyerThumbUrl: null,
    },
    dj: {id: 'dj-1', name: LONG_DJ_NAME, imageUrl: null},
  };
  await phone.stubRequests('/notifications', {
    ...EMPTY_PAGE,
    items: [
      {...item, id: '1', isRead: false, dj: null},
      {...item, id: '2', isRead: true},
    ],
  });
  await phone.launch({account: await server.createAccount()});
  await page.getByRole('button', BELL).click();
  await captureState(page, 'inbox-long', LONG_DJ_NAME);
});

test('settings without the permission, after a failed save', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({
    account: await server.createAccount(),
    device: {notificationPermission: 'blocked'},
  });
  await page.getByRole('button', BELL).click();
  await clickButton(page, 'Notification settings');
  await page.getByText('Daily digest').waitFor();
  await phone.failRequests('/me/notification-settings');
  await page.getByRole('switch', {name: 'Gigs from DJs I follow'}).click();
  await captureState(
    page,
    'notification-settings-failed',
    'Something went wrong',
  );
});
