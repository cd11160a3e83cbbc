import {map} from 'lodash';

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
    sets: [{name: 'Imani Strake'}],
  });
  const account = await server.createAccount({genreNames: ['Techno']});
  const listSuggestedNames = async () =>
    map((await account.api.get('/djs/suggestions')).items, 'name');
  expect(await listSuggestedNames()).toContain('Imani Strake');
  await phone.launch({account, link: `setlight://events/${eventId}`});
  const lineupRow = page.getByRole('button', {name: /^Imani Strake/});
  const backButton = page.getByRole('button', {name: 'Back'});

  await lineupRow.click();
  await page.getByRole('button', {name: 'Follow Imani Strake'}).click();
  await backButton.click();
  await expect(lineupRow).toContainText('Following');

  await backButton.click();
  await page.getByRole('tab', {name: 'Events'}).click();
  await expect(page.getByRole('button', {name: title}).first()).toBeVisible();

  expect(await listSuggestedNames()).not.toContain('Imani Strake');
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
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(miniPlayer.getByRole('button', {name: 'Pause'})).toBeVisible();

  await page.getByRole('button', {name: 'Unmute'}).click();

  await expect(page.getByTestId('audio-output')).toHaveJSProperty(
    'paused',
    true,
  );
});
