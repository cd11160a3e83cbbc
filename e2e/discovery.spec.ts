import {TZDate} from '@date-fns/tz';
import {addDays, addHours, nextMonday, set} from 'date-fns';

import {expect, test} from './support/fixtures';

const MADRID = {cityName: 'Madrid', timeZone: 'Europe/Madrid'};

test('acceptance check 3: tonight’s 23:00–05:00 event has a pin on Today, and none on This week after Sunday', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({
    cityName: MADRID.cityName,
    roles: ['promoter'],
  });
  const {homeCity} = await account.api.get('/me');
  const venue = await account.api.post('/venues', {
    name: 'Sala Norte',
    address: 'Calle Norte 1',
    cityId: homeCity.id,
    lat: homeCity.lat,
    lng: homeCity.lng,
  });
  // The app's clock is set to tomorrow evening, when the event is tonight's.
  const tomorrow = addDays(TZDate.tz(MADRID.timeZone), 1);
  const startsAt = set(tomorrow, {hours: 23, minutes: 0, seconds: 0});
  await account.api.post('/events', {
    title: 'Noche Larga',
    venueId: venue.id,
    startsAt,
    endsAt: addHours(startsAt, 6),
    status: 'published',
  });
  const frozenTime = addHours(startsAt, -3).toISOString();
  await phone.launch({account, device: {frozenTime}});
  const pin = page.getByRole('button', {name: 'Noche Larga at Sala Norte'});

  await page.getByRole('tab', {name: 'Map'}).click();
  await expect(page.getByRole('checkbox', {name: 'Today'})).toBeChecked();
  await expect(pin).toBeVisible();

  const mondayNoon = set(nextMonday(startsAt), {hours: 12});
  await phone.update({frozenTime: mondayNoon.toISOString()});
  await phone.restart();
  await page.getByRole('tab', {name: 'Map'}).click();
  await page.getByRole('checkbox', {name: 'This week'}).click();
  await expect(page.getByText('Nothing on these nights')).toBeVisible();
  await expect(pin).toBeHidden();
});

test('acceptance check 4: "mad" finds the DJ Madra Vey and the brand Madhouse Nights in their groups', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({account: await server.createAccount()});
  await page.getByRole('tab', {name: 'Search'}).click();

  await page.getByRole('textbox', {name: 'Search'}).pressSequentially('mad');

  await expect(page.locator('#root')).toContainText(
    /DJs.*Madra Vey.*Events.*Genres.*Madchester.*Brands.*Madhouse Nights/,
  );
});

test('acceptance check 11: denying location shows the city picker, and the map centres on the chosen city', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
    device: {locationPermission: 'denied'},
  });
  await page.getByRole('checkbox', {name: 'Techno', exact: true}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page
    .getByRole('checkbox', {name: /^Follow/})
    .first()
    .click();
  await page.getByRole('button', {name: 'Continue with 1'}).click();

  await page.getByRole('button', {name: 'Use my location'}).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await page
    .getByRole('radio', {name: /London/})
    .first()
    .click();
  await page.getByRole('button', {name: 'Show me London'}).click();
  await page.getByRole('tab', {name: 'Map'}).click();

  const map = page.locator('.map:not(.static)');
  await expect(map).toHaveAttribute('data-latitude', /^51\.50/);
  await expect(map).toHaveAttribute('data-longitude', /^-0\.12/);
});
