import {expect, test} from './support/fixtures';
import {
  openNewDjStudio,
  openSourceForm,
  submitLink,
} from './support/linkedSources';

test('a linked page imports the gigs that name the DJ', async ({
  page,
  phone,
  server,
}) => {
  await openNewDjStudio({page, phone, server}, 'Ilka Voss');

  await openSourceForm(page);
  await submitLink(page, 'webcal://giglist.example/ilka-voss');

  const getVisibleText = (text: string | RegExp) =>
    page.getByText(text).filter({visible: true});
  await expect(getVisibleText('Synced just now · 3 gigs')).toBeVisible();
  await expect(getVisibleText('Signal Path')).toBeVisible();

  await page.getByRole('tab', {name: 'Skipped 2'}).click();
  await expect(getVisibleText('It doesn’t name Ilka Voss.')).toBeVisible();

  await page.getByRole('button', {name: 'Remove source'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();
  await expect(getVisibleText('Let your gigs add themselves')).toBeVisible();
});
