import {expect, test} from '../support/fixtures';
import {clickButton, getButton, openFromProfile} from '../support/navigation';
import {captureState} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

test('report and block', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Madhouse Turns Five');
  const djId = await server.getDemoId('djs', 'Madra Vey');
  await account.api.post('/blocks', {targetType: 'dj', targetId: djId});
  await phone.launch({account, link: `setlight://events/${eventId}`});
  await clickButton(page, 'More options');
  await clickButton(page, 'Report event');
  await page.getByRole('radio', {name: 'Wrong information'}).click();
  await captureScreen(page, 'safety/report');
  await phone.failRequests('/reports');
  await clickButton(page, 'Send report');
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureState(page, 'report-failed', 'Something went wrong');

  await phone.restart(`setlight://events/${eventId}`);
  await clickButton(page, 'More options');
  await clickButton(page, 'Block promoter');
  await captureScreen(page, 'safety/block');
  const restoreRequests = await phone.failRequests('/blocks');
  await clickButton(page, 'Block');
  await captureState(page, 'block-failed', 'Something went wrong');
  await restoreRequests();
  await clickButton(page, 'Block');
  await expect(page.getByText(/^Blocked the promoter/)).toBeVisible();

  await phone.restart();
  await openFromProfile(page, 'Blocked accounts');
  await expect(getButton(page, 'Unblock Madra Vey')).toBeVisible();
  await captureScreen(page, 'safety/blocked-accounts');
});
