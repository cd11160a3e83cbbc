import {expect, test} from './support/fixtures';
import {clickButton} from './support/navigation';
import {
  chooseVenueAndDate,
  openPromoterStudio,
  PASTED_LINEUP,
  pasteLineup,
  startEventWithFlyer,
} from './support/promoterSteps';

test('acceptance check 7: a promoter’s event reaches the DJ’s profile and a follower’s For You', async ({
  page,
  phone,
  server,
}) => {
  const follower = await server.createAccount({genreNames: ['Grime']});
  const dj = await follower.api.post('/djs', {name: 'Wren Castellan'});
  await follower.api.post('/follows', {targetType: 'dj', targetId: dj.id});

  await phone.launch({account: await server.createAccount()});
  await openPromoterStudio(page);
  await clickButton(page, /Create a brand/);
  await page.getByLabel('Name', {exact: true}).fill('Cellar Society');
  await clickButton(page, 'Create brand');
  await expect(page.getByText('Party series · 0 followers')).toBeVisible();
  await clickButton(page, 'New event');
  await page.getByLabel('Title').fill('Cellar Door');
  await clickButton(page, 'Next: venue and time');
  await chooseVenueAndDate(page);
  await clickButton(page, 'Next: lineup');
  await page.getByLabel('Search DJs').fill('wren');
  await clickButton(page, /Wren Castellan/);
  await clickButton(page, 'Next: review');
  await expect(page.getByText('By Cellar Society')).toBeVisible();
  await clickButton(page, 'Publish');
  await expect(page.getByRole('button', {name: 'Edit event'})).toBeVisible();

  await phone.launch({account: follower});
  await page.getByRole('tab', {name: 'Events'}).click();
  await page.getByRole('tab', {name: 'For You'}).click();
  await expect(
    page.getByRole('button', {name: /Cellar Door.*Wren Castellan/}),
  ).toBeVisible();

  await phone.launch({account: follower, link: `setlight://djs/${dj.id}`});
  await expect(
    page.getByRole('button', {name: 'Claim this page'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Cellar Door/}).first(),
  ).toBeVisible();
});

test('the lineup is read from the flyer and confirmed', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await server.createAccount()});
  await startEventWithFlyer(page, phone, 'madhouse-turns-five');
  await clickButton(page, 'Next: venue and time');
  await chooseVenueAndDate(page);
  await clickButton(page, 'Next: lineup');

  await clickButton(page, 'Paste a lineup');
  await clickButton(page, 'Read lineup from flyer');
  await expect(page.getByLabel('Lineup', {exact: true})).toHaveValue(/Madra/);
  await clickButton(page, 'Find these DJs');
  await clickButton(page, /^Add \d+ DJs$/);

  await expect(
    page.getByTestId('slot-row').filter({hasText: 'Madra Vey'}),
  ).toBeVisible();
});

test('a weekly night is published with a flyer and a pasted, reordered timetable', async ({
  page,
  phone,
  server,
}) => {
  const promoter = await server.createAccount();
  await phone.launch({account: promoter});
  await startEventWithFlyer(page, phone, 'low-tide');
  await clickButton(page, 'Next: venue and time');
  await chooseVenueAndDate(page);
  await clickButton(page, 'Next: lineup');
  await pasteLineup(page, PASTED_LINEUP);
  await clickButton(page, 'Add 8 DJs');
  const handles = page.getByTestId('drag-handle');
  await handles.nth(3).dragTo(handles.first(), {steps: 10});
  await clickButton(page, 'Next: review');
  await page.getByRole('button', {name: 'One week more'}).dblclick();
  await clickButton(page, 'Publish');
  await expect(page.getByRole('button', {name: 'Edit event'})).toBeVisible();

  const {items: events} = await promoter.api.get('/me/events');
  expect(events).toHaveLength(3);
  expect(events[2].flyerUrl).toContain('/media/');
  expect(events[2].lineup.map(({name}: {name: string}) => name)).toEqual([
    'Madra Vey',
    'Maddox Rhee',
    'Juno Akande',
    'Tamsin Roe',
    'Søren Halvik',
    'Ines Okoro',
    'Dov Ferrant',
    'Pia Halden',
  ]);

  // Other tests read the demo DJs' lists, which must not show these events.
  for (const event of events) {
    await promoter.api.patch(`/events/${event.id}`, {lineup: []});
  }
});
