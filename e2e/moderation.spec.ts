import {expect, test} from './support/fixtures';
import {getButton, openFromProfile} from './support/navigation';
import {publishEvent} from './support/publishEvent';

test('acceptance check 9: a claim reads pending, and after approval the edit controls appear', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const dj = await account.api.post('/djs', {name: 'Wren Calloway'});
  const link = `setlight://djs/${dj.id}`;
  await phone.launch({account, link});

  await getButton(page, 'Claim this page').click();
  await page.getByRole('button', {name: /^Copy code/}).click();
  const code = (await phone.getState()).clipboardText;
  await page
    .getByLabel(/Link to where you posted it/)
    .fill('social.example.com/wren');
  await getButton(page, 'Send claim').click();
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await getButton(page, 'View DJ page').click();
  await expect(page.getByText('Claim pending')).toBeVisible();
  await expect(getButton(page, 'Edit page')).toHaveCount(0);

  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  const card = page.getByTestId(`claim-${dj.id}`);
  await expect(card).toContainText(code);
  await card.getByRole('button', {name: 'Approve'}).click();
  await getButton(page, 'Approve claim').click();
  await expect(page.getByText('Claim approved')).toBeVisible();

  await phone.launch({account, link});
  await getButton(page, 'Edit page').click();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(getButton(page, 'Post a clip')).toBeVisible();
});

test('a reported event is removed by a moderator and restored from the log', async ({
  page,
  phone,
  server,
}) => {
  const {eventId} = await publishEvent(server, {
    title: 'Free Tickets Giveaway',
    sets: [],
  });
  const fan = await server.createAccount();
  await phone.launch({account: fan, link: `setlight://events/${eventId}`});
  await getButton(page, 'More options').click();
  await getButton(page, 'Report event').click();
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('A moderator will take a look')).toBeVisible();

  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await page.getByRole('radio', {name: /^Reports/}).click();
  const card = page.getByTestId(`content-${eventId}`);
  await card.getByRole('button', {name: 'Remove', exact: true}).click();
  await page.getByLabel('Reason').fill('Sells fake tickets.');
  await getButton(page, 'Remove event').click();
  await expect(card).toBeHidden();
  await expect(fan.api.get(`/events/${eventId}`)).rejects.toThrow('404');

  await getButton(page, 'Moderation log').click();
  await getButton(page, 'Restore').first().click();
  await page.getByRole('checkbox', {name: 'Mistake'}).click();
  await getButton(page, 'Restore event').click();
  await expect(page.getByText('Undone')).toBeVisible();
  expect(await fan.api.get(`/events/${eventId}`)).toMatchObject({
    id: eventId,
  });
});
