import {expect, getDemoFilePath, test} from '../support/fixtures';
import {getButton, openFromProfile} from '../support/navigation';
import {captureScreen} from '../support/screenshots';

test('review queue', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'moderation/queue');

  await getButton(page, 'View image').click();
  await expect(page.getByLabel('Uploaded evidence')).toBeVisible();
  await captureScreen(page, 'moderation/claim-review');

  await getButton(page, 'Reject').click();
  await page.getByRole('checkbox', {name: 'Not enough'}).click();
  await captureScreen(page, 'moderation/reason-sheet');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await page.getByRole('radio', {name: /^Duplicates/}).click();
  await expect(getButton(page, 'Merge')).toBeVisible();
  await captureScreen(page, 'moderation/duplicates');

  await page.getByRole('radio', {name: /^Reports/}).click();
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScreen(page, 'moderation/reports');

  await getButton(page, /open report/).click();
  await expect(getButton(page, 'Play clip')).toBeVisible();
  await captureScreen(page, 'moderation/content-review');
});

test('claim flow and log', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const moderator = await server.getDemoAccount('moderator');
  const djId = await server.getDemoId('djs', 'Otis Varrow');
  await phone.launch({account, link: `setlight://djs/${djId}`});
  await getButton(page, 'Claim this page').click();
  await expect(getButton(page, /^Copy code/)).toBeVisible();
  await captureScreen(page, 'claims/code');

  await page.getByRole('radio', {name: 'Send evidence'}).click();
  await getButton(page, 'Send claim').click();
  await captureScreen(page, 'claims/evidence');

  await page.getByRole('radio', {name: 'Post a code'}).click();
  await page.getByLabel(/Link to where/).fill('giglist.example/otisvarrow');
  await getButton(page, 'Send claim').click();
  await expect(page.getByText('With a moderator')).toBeVisible();
  await captureScreen(page, 'claims/pending');

  const [claim] = (await account.api.get('/claims')).items;
  await moderator.api.post(`/moderation/claims/${claim.id}/reject`, {
    reason: 'We couldn’t find the code on that page.',
  });
  await expect(page.getByText('Not approved')).toBeVisible();
  await captureScreen(page, 'claims/rejected');

  await getButton(page, 'Send a new claim').click();
  await page.getByRole('radio', {name: 'Send evidence'}).click();
  await phone.pickFile(
    getButton(page, 'Choose image'),
    getDemoFilePath('flyers/low-tide.jpg'),
  );
  await expect(getButton(page, 'Replace image')).toBeVisible();
  await captureScreen(page, 'claims/evidence-attached');
  await getButton(page, 'Send claim').click();
  await expect(page.getByText('With a moderator')).toBeVisible();
  const [newClaim] = (await account.api.get('/claims')).items;
  await moderator.api.post(`/moderation/claims/${newClaim.id}/approve`);
  await expect(page.getByText('This page is yours now.')).toBeVisible();
  await captureScreen(page, 'claims/approved');

  await phone.launch({account: moderator});
  await openFromProfile(page, 'Moderator queue');
  await getButton(page, 'Moderation log').click();
  await expect(getButton(page, 'Revoke')).toBeVisible();
  await captureScreen(page, 'moderation/log');

  // Other screenshots show this page as unclaimed.
  await moderator.api.post(`/moderation/djs/${djId}/revoke-claim`, {
    reason: 'The claim was approved by mistake.',
  });
});

test('report and block', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Madhouse Turns Five');
  const djId = await server.getDemoId('djs', 'Madra Vey');
  await account.api.post('/blocks', {targetType: 'dj', targetId: djId});
  await phone.launch({account, link: `setlight://events/${eventId}`});
  await getButton(page, 'More options').click();
  await getButton(page, 'Report event').click();
  await page.getByRole('radio', {name: 'Wrong information'}).click();
  await captureScreen(page, 'safety/report');

  await phone.restart(`setlight://events/${eventId}`);
  await getButton(page, 'More options').click();
  await getButton(page, 'Block promoter').click();
  await captureScreen(page, 'safety/block');
  await getButton(page, 'Block').click();
  await expect(page.getByText(/^Blocked the promoter/)).toBeVisible();

  await phone.restart();
  await openFromProfile(page, 'Blocked accounts');
  await expect(getButton(page, 'Unblock Madra Vey')).toBeVisible();
  await captureScreen(page, 'safety/blocked-accounts');
});
