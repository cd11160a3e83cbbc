import {randomUUID} from 'node:crypto';

import {createDjAccount, openDjStudio} from '../support/djStudio';
import {expect, getDemoFilePath, test} from '../support/fixtures';
import {clickButton, getButton} from '../support/navigation';
import {captureQueryStates, captureState} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

test('claim flow', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const moderator = await server.getDemoAccount('moderator');
  const djId = await server.getDemoId('djs', 'Otis Varrow');
  await phone.launch({account, link: `setlight://djs/${djId}`});
  await clickButton(page, 'Claim this page');
  await expect(getButton(page, /^Copy code/)).toBeVisible();
  await captureScreen(page, 'claims/code');

  await page.getByRole('radio', {name: 'Send evidence'}).click();
  await clickButton(page, 'Send claim');
  await captureScreen(page, 'claims/evidence');

  await page.getByRole('radio', {name: 'Post a code'}).click();
  await page.getByLabel(/Link to where/).fill('@otisvarrow');
  await clickButton(page, 'Send claim');
  await captureState(page, 'claim-invalid', 'Enter the https link');

  await page.getByLabel(/Link to where/).fill('giglist.example/otisvarrow');
  await clickButton(page, 'Send claim');
  await expect(page.getByText('With a moderator')).toBeVisible();
  await captureScreen(page, 'claims/pending');

  await clickButton(page, 'Withdraw claim');
  const restoreRequests = await phone.failRequests(/^\/claims\//);
  await clickButton(page, 'Withdraw');
  await captureState(page, 'claim-withdraw-failed', 'Something went wrong');
  await restoreRequests();
  await clickButton(page, 'Cancel');

  const [claim] = (await account.api.get('/claims')).items;
  await moderator.api.post(`/moderation/claims/${claim.id}/reject`, {
    reason: 'We couldn’t find the code on that page.',
  });
  await expect(page.getByText('Not approved')).toBeVisible();
  await captureScreen(page, 'claims/rejected');

  await clickButton(page, 'Send a new claim');
  await page.getByRole('radio', {name: 'Send evidence'}).click();
  await phone.pickFile(
    getButton(page, 'Choose image'),
    getDemoFilePath('flyers/low-tide.jpg'),
  );
  await expect(getButton(page, 'Replace image')).toBeVisible();
  await captureScreen(page, 'claims/evidence-attached');
  await clickButton(page, 'Send claim');
  await expect(page.getByText('With a moderator')).toBeVisible();
  const [newClaim] = (await account.api.get('/claims')).items;
  await moderator.api.post(`/moderation/claims/${newClaim.id}/approve`);
  await expect(page.getByText('This page is yours now.')).toBeVisible();
  await captureScreen(page, 'claims/approved');

  await moderator.api.post(`/moderation/djs/${djId}/revoke-claim`, {
    reason: 'The claim was approved by mistake.',
  });
  await captureState(page, 'claim-revoked', 'no longer linked');
});

test('claim form while its page or code loads', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({roles: ['dj']});
  await phone.launch({account});
  await openDjStudio(page);
  await page.getByRole('textbox').fill('Otis Varrow');
  const claimButton = getButton(page, 'Claim Otis Varrow');
  await claimButton.waitFor();
  await captureQueryStates(
    {page, phone},
    {
      name: 'claim-form',
      apiPath: /^\/djs\/[\da-f-]{36}$/,
      hasOfflineBanner: false,
    },
    () => claimButton.click(),
  );

  const djId = await server.getDemoId('djs', 'Otis Varrow');
  await phone.launch({account, link: `setlight://djs/${djId}`});
  await captureQueryStates(
    {page, phone},
    {name: 'claim-code', apiPath: '/claims/code', hasOfflineBanner: false},
    () => getButton(page, 'Claim this page').click(),
  );
});

test('claim by an account that has a page', async ({page, phone, server}) => {
  const djId = await server.getDemoId('djs', 'Otis Varrow');
  await phone.launch({
    account: await createDjAccount(server),
    link: `setlight://djs/${djId}`,
  });
  await clickButton(page, 'Claim this page');
  await captureState(page, 'claim-unavailable', 'You already have a page');
});

for (const {name, changes, text} of [
  {
    name: 'pending',
    changes: {myPendingClaimId: randomUUID()},
    text: 'Your claim is waiting',
  },
  {name: 'claimed', changes: {isClaimed: true}, text: 'Already claimed'},
  {
    name: 'owned',
    changes: {isClaimed: true, isOwner: true},
    text: 'This page is yours',
  },
]) {
  test(`claim of a page that is ${name}`, async ({page, phone, server}) => {
    const account = await server.createAccount({roles: ['dj']});
    const djPath = `/djs/${await server.getDemoId('djs', 'Cass Delorme')}`;
    const dj = await account.api.get(djPath);
    await phone.stubRequests(djPath, {...dj, ...changes});
    await phone.launch({account});
    await openDjStudio(page);
    await page.getByRole('textbox').fill(dj.name);
    await clickButton(page, `Claim ${dj.name}`);
    await captureState(page, `claim-unavailable-${name}`, text);
  });
}

test('revoked ownership of a created page', async ({page, phone, server}) => {
  const account = await createDjAccount(server);
  const moderator = await server.getDemoAccount('moderator');
  await moderator.api.post(`/moderation/djs/${account.djId}/revoke-claim`, {
    reason: 'This page belongs to someone else.',
  });
  await phone.launch({account});
  await clickButton(page, /^Notifications/);
  await clickButton(page, /^Unread/);
  await captureState(page, 'claim-revoked-creator', 'belongs to someone else');
});
