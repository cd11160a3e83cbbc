import {createDjAccount, openDjStudio, writeVideo} from './support/djStudio';
import {holdSocketMessages} from './support/holdSocketMessages';
import {expect, getDemoFilePath, test} from './support/fixtures';

test('acceptance check 8: a 75 s video is blocked, and a 45 s video is processed and goes live over the WebSocket', async ({
  page,
  phone,
  server,
}) => {
  const account = await createDjAccount(server);
  const releaseSocketMessages = await holdSocketMessages(page);
  await phone.launch({account});
  await openDjStudio(page);
  await page.getByRole('button', {name: 'Post your first clip'}).click();
  const chooser = page.getByRole('button', {name: 'Choose a video'});
  const postButton = page.getByRole('button', {name: 'Post clip'});

  await phone.pickFile(chooser, writeVideo(75));
  await expect(page.getByText('Clips can be up to 60 seconds')).toBeVisible();
  await expect(postButton).toBeDisabled();

  await phone.pickFile(chooser, writeVideo(45));
  // The refetch after posting fails, so only a socket message can update the list.
  const restoreClipList = await phone.failRequests('/me/clips', 400);
  const refetch = page.waitForResponse(/\/me\/clips/);
  await postButton.click();
  await refetch;
  await restoreClipList();
  await expect
    .poll(() => account.api.get('/me/clips'))
    .toMatchObject({items: [{status: 'live'}]});
  const clip = page.getByTestId('own-clip');
  await expect(clip).toContainText('Processing');

  releaseSocketMessages();
  await expect(clip.getByText('Live', {exact: true})).toBeVisible();
  await expect(clip).toContainText('0:45');
});

test('a failed clip upload is retried after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await createDjAccount(server)});
  await openDjStudio(page);
  await page.getByRole('button', {name: 'Post a clip'}).click();
  await phone.pickFile(
    page.getByRole('button', {name: 'Choose a video'}),
    writeVideo(3),
  );
  await page.getByLabel('Caption (optional)').fill('Last track');
  const restoreUploads = await phone.failRequests('/media', 503);
  await page.getByRole('button', {name: 'Post clip'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await restoreUploads();

  await phone.restart();
  await openDjStudio(page);
  await page.getByRole('button', {name: 'Resume'}).click();
  await page.getByRole('button', {name: 'Post clip'}).click();

  await expect(
    page.getByRole('button', {name: 'Last track, live'}),
  ).toBeVisible({timeout: 30_000});
});

test('a new DJ creates a page and fills in the profile', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  await phone.launch({account});
  await openDjStudio(page);

  await page.getByLabel('Your DJ name').fill('Wren Aldous');
  await page.getByRole('button', {name: 'Create my page'}).click();
  await page.getByRole('button', {name: 'Create page'}).click();
  await page.getByRole('button', {name: 'Edit profile'}).click();
  await phone.pickFile(
    page.getByRole('button', {name: 'Choose photo'}),
    getDemoFilePath('portraits/liv-tornby.jpg'),
  );
  await page.getByLabel('Bio').fill('Slow techno from Leipzig.');
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Post a clip'})).toBeVisible();
  expect((await account.api.get('/me/dj')).dj).toMatchObject({
    name: 'Wren Aldous',
    bio: 'Slow techno from Leipzig.',
    photoUrl: expect.stringContaining('/media/'),
  });
});

test('a DJ asks to join a lineup and sees the request in the studio', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await createDjAccount(server)});
  await openDjStudio(page);

  await page.getByRole('button', {name: 'Join a lineup'}).click();
  await page.getByLabel('Search events or venues').fill('velvet static');
  await page.getByRole('button', {name: 'Join Velvet Static'}).first().click();
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).last().click();

  const row = page.getByTestId('event-row').filter({visible: true});
  await expect(row).toHaveText(/Velvet Static.*Requested/);
});
