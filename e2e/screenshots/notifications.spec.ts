import {expect, test} from '../support/fixtures';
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
