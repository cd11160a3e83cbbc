import {writeFile} from 'node:fs/promises';

import {expect, test} from '../support/fixtures';
import {
  openNewDjStudio,
  openSourceForm,
  submitLink,
} from '../support/linkedSources';
import {REDUCED_MOTION} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

const CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
SUMMARY:Dentist
DTSTART:20260105T100000
END:VEVENT
END:VCALENDAR`;

test.use(REDUCED_MOTION);

test('linked sources', async ({page, phone, server}, testInfo) => {
  test.slow();
  const getText = (text: string | RegExp) =>
    page.getByText(text).filter({visible: true}).first();
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).click();
  async function capture(name: string, expectedText: string | RegExp) {
    await expect(getText(expectedText)).toBeVisible();
    await captureScreen(page, `linked-sources/${name}`);
  }

  await openNewDjStudio({page, phone, server}, 'Runa Keel');
  await getText('Let your gigs add themselves').scrollIntoViewIfNeeded();
  await capture('section-empty', 'Let your gigs add themselves');
  await openSourceForm(page);
  await capture('form', 'Add a source');
  await submitLink(page, 'my gigs');
  await capture('form-invalid', /Enter a web or calendar link/);

  const restoreSources = await phone.failRequests('/linked-sources');
  await submitLink(page, 'giglist.example/runa-keel');
  await capture('form-failed', /Something went wrong/);
  await restoreSources();

  const releaseSources = await phone.holdRequests(/^\/linked-sources$/);
  await pressButton('Retry');
  await capture('form-saving', 'Add a source');
  await releaseSources();
  await capture('detail', 'Signal Path');
  await page.getByRole('tab', {name: /Skipped/}).click();
  await capture('detail-skipped', 'It names no venue.');
  await page.getByRole('tab', {name: 'Past'}).click();
  await capture('detail-past-empty', 'No past gigs');
  await pressButton('Remove source');
  await capture('detail-remove', 'Remove this source?');
  await pressButton('Cancel');
  await pressButton('Back');

  await openSourceForm(page);
  await submitLink(page, 'failing.example/dates');
  await capture('detail-failing', /answered with an error/);
  await pressButton('Back');
  await getText('failing.example/dates').scrollIntoViewIfNeeded();
  await capture('section', 'failing.example/dates');

  await openSourceForm(page);
  await submitLink(page, 'refusing.example/artists/runa-keel/upcoming-events');
  await capture('detail-refused', /doesn’t let Setlight/);
  await pressButton('Upload an .ics file');
  await capture('form-file', 'Choose a file');
  const filePath = testInfo.outputPath('Autumn tour.ics');
  await writeFile(filePath, CALENDAR);
  await phone.pickFile(getText('Choose a file'), filePath);
  await capture('form-file-chosen', 'Autumn tour.ics');
  await pressButton('Import gigs');
  await capture('detail-file', 'It doesn’t name Runa Keel.');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton(/See all 4 sources/);
  await capture('list', /every 6 hours/);
});

test('linked sources while syncing, loading and offline', async ({
  page,
  phone,
  server,
}) => {
  const releaseSources = await phone.holdRequests('/linked-sources');
  const account = await openNewDjStudio({page, phone, server}, 'Eli Marsk');
  const heading = page.getByRole('heading', {name: 'Linked sources'});
  await heading.scrollIntoViewIfNeeded();
  await captureScreen(page, 'linked-sources/section-loading');

  const {dj} = await account.api.get('/me/dj');
  const source = await account.api.post('/linked-sources', {
    djId: dj.id,
    url: 'giglist.example/eli-marsk',
  });
  await releaseSources();
  await phone.stubRequests('/linked-sources', {items: [source]});
  await phone.restart();
  await page.getByRole('button', {name: /^Profile/}).click();
  await page.getByRole('button', {name: /DJ Studio/}).click();
  await page.getByText('Syncing…').click();
  await expect(page.getByLabel('Sync now')).toBeVisible();
  await captureScreen(page, 'linked-sources/detail-syncing');

  await phone.setAirplaneMode(true);
  await captureScreen(page, 'linked-sources/detail-offline');
});
