import {addHours} from 'date-fns';

import {expect, test} from './support/fixtures';
import type {Account} from './support/TestServer';

/** A city without demo events. */
const CITY_NAME = 'Lisbon';

async function publishEvent(promoter: Account, fields: object) {
  const {homeCity} = await promoter.api.get('/me');
  const venue = await promoter.api.post('/venues', {
    name: 'Armazém',
    address: 'Cais do Sodré 1',
    cityId: homeCity.id,
    lat: homeCity.lat,
    lng: homeCity.lng,
  });
  return promoter.api.post('/events', {
    title: 'Maré Alta',
    venueId: venue.id,
    startsAt: addHours(new Date(), 48),
    endsAt: addHours(new Date(), 54),
    status: 'published',
    ...fields,
  });
}

test('acceptance check 5: For You shows only the event with a followed DJ, and All shows both', async ({
  page,
  phone,
  server,
}) => {
  const promoter = await server.createAccount({
    cityName: CITY_NAME,
    roles: ['promoter'],
  });
  const dj = await promoter.api.post('/djs', {name: 'Inês Vento'});
  await publishEvent(promoter, {
    title: 'Hollow Frequencies',
    lineup: [{djId: dj.id}],
  });
  await publishEvent(promoter, {title: 'Unrelated Night'});
  const account = await server.createAccount({cityName: CITY_NAME});
  await account.api.post('/follows', {targetType: 'dj', targetId: dj.id});
  await phone.launch({account});
  const rows = page.getByTestId('event-row');

  await page.getByRole('tab', {name: 'Events'}).click();
  await page.getByRole('tab', {name: 'For You'}).click();
  await expect(rows).toHaveText([/Hollow Frequencies.*You follow Inês Vento/]);

  await page.getByRole('tab', {name: 'All'}).click();
  await expect(rows.filter({hasText: 'Unrelated Night'})).toBeVisible();
  await expect(rows.filter({hasText: 'Hollow Frequencies'})).toBeVisible();
});

test('acceptance check 6: Tickets opens the seller’s page, and without a URL reads "Tickets not listed"', async ({
  page,
  phone,
  server,
}) => {
  const ticketUrl = 'https://tickets.example.com/mare-alta';
  // The fake device records the URL; the browser must not request it.
  await page.addInitScript(() => {
    window.open = () => null;
  });
  const account = await server.createAccount({
    cityName: CITY_NAME,
    roles: ['promoter'],
  });
  const ticketedEvent = await publishEvent(account, {ticketUrl});
  const unticketedEvent = await publishEvent(account, {});
  await phone.launch({account, link: `setlight://events/${ticketedEvent.id}`});

  await page.getByRole('button', {name: 'Tickets', exact: true}).click();
  expect((await phone.getState()).openedUrls).toEqual([ticketUrl]);

  await phone.openDeepLink(`setlight://events/${unticketedEvent.id}`);
  await expect(
    page.getByRole('button', {name: 'Tickets not listed'}),
  ).toBeDisabled();
});

test('a link to an event survives sign-in', async ({page, phone, server}) => {
  const {email} = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await phone.launch({link: `setlight://events/${eventId}`});
  await expect(page.getByLabel('Email address')).toBeVisible();

  await server.api.post('/auth/email', {email});
  const {text} = await server.waitForEmail(email);
  await phone.openDeepLink(text.match(/\S+sign-in\?token=\S+/)![0]);

  await expect(
    page
      .getByTestId('event-detail')
      .getByRole('heading', {name: 'Hollow Frequencies'}),
  ).toBeVisible();
});
