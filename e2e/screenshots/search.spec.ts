import {expect, test} from '../support/fixtures';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {getButton, openTab} from '../support/navigation';
import {captureScreen} from '../support/screenshots';

test('search with long names, no matches and recent searches', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.getDemoAccount('fan');
  const results = await account.api.get('/search', {q: 'mad'});
  const restoreRequests = await phone.stubRequests('/search', {
    djs: [{...results.djs[0], name: LONG_DJ_NAME, photoThumbUrl: null}],
    events: [createLongEvent(results.events[0])],
    genres: results.genres,
    brands: [{...results.brands[0], name: LONG_DJ_NAME, logoUrl: null}],
  });
  await phone.launch({account});
  await openTab(page, 'Search');
  const field = page.getByRole('textbox', {name: 'Search'});
  await field.fill(LONG_DJ_NAME);
  await field.press('Enter');
  await expect(page.getByText('Madchester')).toBeVisible();
  await captureScreen(page, 'search/long');

  await restoreRequests();
  await field.fill('qzqzq');
  await field.press('Enter');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'search/no-matches');

  await field.clear();
  await expect(getButton(page, 'qzqzq')).toBeVisible();
  await captureScreen(page, 'search/recent');
});
