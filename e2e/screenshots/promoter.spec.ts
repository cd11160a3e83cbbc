import type {ManagedEvent} from '../../src/api/generated';
import {expect, test} from '../support/fixtures';
import {clickButton} from '../support/navigation';
import {createLongEvent, LONG_DJ_NAME} from '../support/longContent';
import {
  chooseVenueAndDate,
  openPromoterStudio,
  PASTED_LINEUP,
  pasteLineup,
  startEventWithFlyer,
} from '../support/promoterSteps';
import {publishEvent} from '../support/publishEvent';
import {REDUCED_MOTION} from '../support/queryStates';
import {captureScreen} from '../support/screenshots';

test.use(REDUCED_MOTION);

test('studio and a published event', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('promoter')});
  await openPromoterStudio(page);
  await expect(page.getByText('1 request')).toBeVisible();
  await captureScreen(page, 'promoter/studio');

  await clickButton(page, /1 request/);
  await expect(page.getByText('Asked to join')).toBeVisible();
  await captureScreen(page, 'promoter/event');

  await clickButton(page, /Repeat weekly/);
  await captureScreen(page, 'promoter/event-repeat');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Edit event');
  await clickButton(page, 'Next: venue and time');
  await clickButton(page, 'Next: lineup');
  await captureScreen(page, 'promoter/editor-lineup-requests');
  await page.getByLabel('Search DJs').fill('Otis');
  await clickButton(page, /Otis Varrow/);
  await clickButton(page, 'Close');
  await captureScreen(page, 'promoter/editor-exit');
  await clickButton(page, /Finish later/);
  await phone.setAirplaneMode(true);
  await captureScreen(page, 'promoter/event-unsaved-offline');

  await clickButton(page, /Cancel event/);
  await page.getByRole('dialog').getByLabel('Cancel event').click();
  await expect(page.getByText('Can’t reach Setlight')).toBeVisible();
  await captureScreen(page, 'promoter/event-cancel-failed');
});

test('long names without artwork', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('promoter');
  const eventId = await server.getDemoId('events', 'Madhouse Turns Five');
  const demoEvent = await account.api.get<ManagedEvent>(
    `/me/events/${eventId}`,
  );
  const [brand] = (await account.api.get('/me/brands')).items;
  const event = {
    ...demoEvent,
    ...createLongEvent(demoEvent),
    status: 'cancelled',
    saveCount: 128_400,
    ticketClickCount: 24_900,
    slots: demoEvent.slots.map(slot => ({
      ...slot,
      dj: {...slot.dj, name: LONG_DJ_NAME, photoThumbUrl: null},
    })),
  };
  await phone.stubRequests('/me/brands', {
    items: [{...brand, name: LONG_DJ_NAME, logoUrl: null}],
  });
  await phone.stubRequests('/me/events', {items: [event], nextCursor: null});
  await phone.stubRequests(`/me/events/${eventId}`, event);
  await phone.launch({account});
  await openPromoterStudio(page);
  await expect(page.getByText(event.title)).toBeVisible();
  await captureScreen(page, 'promoter/studio-long');

  await clickButton(page, /Tenth Anniversary/);
  await expect(page.getByText('Reinstate event')).toBeVisible();
  await captureScreen(page, 'promoter/event-long');
});

test('a duplicated draft', async ({page, phone, server}) => {
  const {promoter} = await publishEvent(server, {
    title: 'Basement Hours',
    sets: [],
  });
  await phone.launch({account: promoter});
  await openPromoterStudio(page);
  await clickButton(page, /Basement Hours/);
  await clickButton(page, /Duplicate/);
  await expect(page.getByLabel('Edit and publish')).toBeVisible();
  await captureScreen(page, 'promoter/event-draft');

  await clickButton(page, /Delete draft/);
  await captureScreen(page, 'promoter/event-delete');

  await phone.restart();
  await openPromoterStudio(page);
  await page.getByRole('tab', {name: 'Drafts'}).click();
  await expect(page.getByText('Draft', {exact: true})).toBeVisible();
  await captureScreen(page, 'promoter/studio-drafts');
});

test('a long title and 40 DJs', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openPromoterStudio(page);
  await expect(page.getByText('Create a brand')).toBeVisible();
  await captureScreen(page, 'promoter/studio-first-use');
  await clickButton(page, 'New event');
  await page
    .getByLabel('Title')
    .fill('The Extraordinarily Long Midsummer Open-Air Weekender and Friends');
  await clickButton(page, 'Next: venue and time');
  await chooseVenueAndDate(page);
  await clickButton(page, 'Next: lineup');
  const names = Array.from(
    {length: 40},
    (_, index) => `Transcontinental Sound System ${index + 1}`,
  );
  await pasteLineup(page, names.join('\n'));
  await expect(page.getByText('Check the DJs')).toBeVisible();
  await captureScreen(page, 'promoter/editor-paste-long');
  await clickButton(page, 'Add 40 DJs');
  await captureScreen(page, 'promoter/editor-lineup-long');
  await clickButton(page, 'Next: review');
  await captureScreen(page, 'promoter/editor-review-long');
});

test('new venue', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openPromoterStudio(page);
  await clickButton(page, 'New event');
  await clickButton(page, 'Next: venue and time');
  await captureScreen(page, 'promoter/editor-details-error');

  await page.getByLabel('Title').fill('Basement Hours');
  await clickButton(page, 'Next: venue and time');
  await captureScreen(page, 'promoter/editor-venue-search');

  await page.getByLabel('Ends', {exact: true}).fill('99');
  await clickButton(page, 'Next: lineup');
  await captureScreen(page, 'promoter/editor-schedule-error');

  await clickButton(page, 'Add a venue');
  await clickButton(page, 'Add venue');
  await captureScreen(page, 'promoter/editor-new-venue-error');
  await page.getByLabel('Venue name').fill('Kessel Werk');
  await page.getByLabel('Address').fill('Mühlenstraße 31');
  await page.getByLabel('Venue position').click();
  await captureScreen(page, 'promoter/editor-new-venue');

  await clickButton(page, 'Add venue');
  await page.getByRole('button', {name: 'No, add mine'}).hover();
  await captureScreen(page, 'promoter/editor-similar-venues');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'No, add mine');
  await expect(page.getByText('Can’t reach Setlight')).toBeVisible();
  await captureScreen(page, 'promoter/editor-new-venue-failed');
});

test('new event', async ({page, phone, server}) => {
  test.slow();
  await phone.launch({account: await server.getDemoAccount('promoter')});
  await startEventWithFlyer(page, phone, 'madhouse-turns-five');
  await page.getByLabel('Ticket link').fill('https://tickets.example.com/bh');
  await page.getByLabel('Price').fill('€15');
  await captureScreen(page, 'promoter/editor-details');

  await clickButton(page, 'Next: venue and time');
  await chooseVenueAndDate(page);
  await captureScreen(page, 'promoter/editor-schedule');
  await clickButton(page, /day \d+ /);
  await captureScreen(page, 'promoter/editor-calendar');
  await page.getByRole('dialog').locator('[aria-selected=true]').click();

  await clickButton(page, 'Next: lineup');
  await captureScreen(page, 'promoter/editor-lineup-empty');
  await page.getByLabel('Search DJs').fill('mad');
  await expect(page.getByText('as an unlisted DJ')).toBeVisible();
  await captureScreen(page, 'promoter/editor-dj-search');
  await phone.setAirplaneMode(true);
  await page.getByLabel('Search DJs').fill('madr');
  await expect(page.getByText('Couldn’t search')).toBeVisible();
  await captureScreen(page, 'promoter/editor-dj-search-failed');
  await phone.setAirplaneMode(false);
  await clickButton(page, 'Clear search');

  await clickButton(page, 'Paste a lineup');
  await captureScreen(page, 'promoter/editor-paste-empty');
  await clickButton(page, 'Read lineup from flyer');
  await expect(page.getByLabel('Lineup', {exact: true})).toHaveValue(/Madra/);
  await captureScreen(page, 'promoter/editor-paste');
  const restoreParsing = await phone.failRequests('/lineups/parse');
  await clickButton(page, 'Find these DJs');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'promoter/editor-paste-failed');
  await restoreParsing();
  await clickButton(page, 'Back');
  await pasteLineup(page, `22-23 Kaito Brant\n${PASTED_LINEUP}`);
  await expect(page.getByText('Check the DJs')).toBeVisible();
  await captureScreen(page, 'promoter/editor-paste-confirmation');

  await page.getByRole('checkbox', {name: /Kaito Brant/}).click();
  await clickButton(page, 'Add 8 DJs');
  await captureScreen(page, 'promoter/editor-lineup');
  await clickButton(page, /Tamsin Roe/);
  await captureScreen(page, 'promoter/editor-slot');
  await page.getByLabel('Set ends').fill('12:00');
  await captureScreen(page, 'promoter/editor-slot-error');
  await page.getByLabel('Set ends').fill('');
  await clickButton(page, 'Done');

  await clickButton(page, 'Next: review');
  await clickButton(page, 'One week more');
  await captureScreen(page, 'promoter/editor-review');
  await clickButton(page, /Taken from the lineup/);
  await captureScreen(page, 'promoter/editor-genres');
  await clickButton(page, 'Done');

  await phone.setAirplaneMode(true);
  await clickButton(page, 'Publish');
  await captureScreen(page, 'promoter/editor-offline');
  await clickButton(page, 'Close');
  await clickButton(page, /Finish later/);
  await captureScreen(page, 'promoter/studio-unfinished');
});
