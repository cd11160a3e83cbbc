import {expect, test} from './support/fixtures';

test('acceptance check 2: a user with no follows sees the empty feed with a Discover button', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await server.createAccount()});

  await expect(page.getByText('Follow DJs to fill your feed')).toBeVisible();
  await page.getByRole('button', {name: 'Discover'}).click();

  await expect(
    page.getByRole('checkbox', {name: /^Follow /}).first(),
  ).toBeVisible();
});

test('a clip plays muted, and its next gig can be saved', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const targetId = await server.getDemoId('djs', 'Madra Vey');
  await account.api.post('/follows', {targetType: 'dj', targetId});
  const [item] = (await account.api.get('/feed')).items;
  await phone.launch({account});

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await page
    .getByRole('button', {name: `Save ${item.upcomingEvent.title}`})
    .click();
  await page.getByRole('tab', {name: 'Saved'}).click();

  await expect(
    page.getByTestId('event-row').filter({hasText: item.upcomingEvent.title}),
  ).toBeVisible();
  await expect(video).toHaveJSProperty('paused', true);
});

test('with Reduce Motion a clip waits for a tap', async ({
  page,
  phone,
  server,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await phone.launch({account: await server.getDemoAccount('fan')});

  await expect(page.getByRole('button', {name: 'Play clip'})).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('scrolling snaps to the next page', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  const {items} = await account.api.get('/feed');
  await phone.launch({account});
  await expect(page.getByRole('button', {name: 'Unmute'})).toBeVisible();

  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, 500);

  const currentPage = page.locator(
    '[data-testid="feed-page"]:not([aria-hidden="true"])',
  );
  await expect(currentPage).toContainText(items[1].dj.name);
  await expect(currentPage).toBeInViewport({ratio: 0.99});
});

test('Lineup opens the event scrolled to its lineup', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});

  await page.getByRole('button', {name: 'Lineup'}).click();

  await expect(page.getByRole('heading', {name: 'Lineup'})).toBeInViewport();
});
