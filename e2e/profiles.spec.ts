import {expect, test} from './support/fixtures';
import {publishEvent} from './support/publishEvent';

test('a follow on a profile shows in the lineup, For You and the suggestions', async ({
  page,
  phone,
  server,
}) => {
  const title = 'Cellar Rehearsal';
  const {eventId} = await publishEvent(server, {
    title,
    sets: [{name: 'Kaito Brandt'}],
  });
  const account = await server.createAccount({genreNames: ['Techno']});
  await phone.launch({account});
  await page.getByRole('tab', {name: 'Search'}).click();
  const suggestedRow = page.getByRole('button', {name: /^Kaito Brandt/});
  await expect(suggestedRow).toBeVisible();
  await phone.openDeepLink(`setlight://events/${eventId}`);
  const lineupRow = page
    .getByTestId('event-detail')
    .getByRole('button', {name: /^Kaito Brandt/});
  const backButton = page.getByRole('button', {name: 'Back', exact: true});

  await lineupRow.click();
  await page.getByRole('button', {name: 'Follow Kaito Brandt'}).click();
  await backButton.click();
  await expect(lineupRow).toContainText('Following');

  await backButton.click();
  await page.getByRole('tab', {name: 'Events'}).click();
  await expect(page.getByRole('button', {name: title}).first()).toBeVisible();

  await page.getByRole('tab', {name: 'Search'}).click();
  await expect(page.getByText('Browse by sound')).toBeVisible();
  await expect(suggestedRow).toHaveCount(0);
});

test('a preview plays on above the tab bar until a clip is unmuted', async ({
  page,
  phone,
  server,
}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  const miniPlayer = page.getByTestId('mini-player').filter({visible: true});

  await page.getByRole('button', {name: 'Play all'}).click();
  await expect(miniPlayer).toContainText(/0:0[1-9] \//);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(miniPlayer.getByRole('button', {name: 'Pause'})).toBeVisible();

  await page.getByRole('button', {name: 'Unmute'}).click();

  await expect(page.getByTestId('audio-output')).toHaveJSProperty(
    'paused',
    true,
  );
});
