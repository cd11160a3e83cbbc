import {expect, test} from './support/fixtures';
import {clickButton, getButton, openFromProfile} from './support/navigation';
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

  await clickButton(page, 'Claim this page');
  await page.getByRole('button', {name: /^Copy code/}).click();
  const code = (await phone.getState()).clipboardText;
  await page
    .getByLabel(/Link to where you posted it/)
    .fill('social.example.com/wren');
  await clickButton(page, 'Send claim');
  await expect(page.getByText('Pending', {exact: true})).toBeVisible();
  await clickButton(page, 'View DJ page');
  await expect(page.getByText('Claim pending')).toBeVisible();
  await expect(getButton(page, 'Edit page')).toHaveCount(0);

  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  const card = page.getByTestId(`claim-${dj.id}`);
  await expect(card).toContainText(code);
  await card.getByRole('button', {name: 'Approve'}).click();
  await clickButton(page, 'Approve claim');
  await expect(page.getByText('Claim approved')).toBeVisible();

  await phone.launch({account, link});
  await clickButton(page, 'Edit page');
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
  await clickButton(page, 'More options');
  await clickButton(page, 'Report event');
  await page.getByRole('radio', {name: 'Spam or scam'}).click();
  await clickButton(page, 'Send report');
  await expect(page.getByText('A moderator will take a look')).toBeVisible();

  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await page.getByRole('radio', {name: /^Reports/}).click();
  const card = page.getByTestId(`content-${eventId}`);
  await card.getByRole('button', {name: 'Remove', exact: true}).click();
  await page.getByLabel('Reason').fill('Sells fake tickets.');
  await clickButton(page, 'Remove event');
  await expect(card).toBeHidden();
  await expect(fan.api.get(`/events/${eventId}`)).rejects.toThrow('404');

  await clickButton(page, 'Moderation log');
  await clickButton(page, 'Restore');
  await page.getByRole('checkbox', {name: 'Mistake'}).click();
  await clickButton(page, 'Restore event');
  await expect(page.getByText('Undone')).toBeVisible();
  expect(await fan.api.get(`/events/${eventId}`)).toMatchObject({
    id: eventId,
  });
});
