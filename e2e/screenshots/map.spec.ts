import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {createLongEvent} from '../support/longContent';
import {clickButton, getButton, openTab} from '../support/navigation';
import {captureScreen} from '../support/screenshots';

/** Opens clusters until a pin that matches `name` is on the map. */
async function openPin(page: Page, name: RegExp) {
  const pin = page.getByRole('button', {name}).first();
  await expect(async () => {
    if (!(await pin.isVisible())) {
      await page
        .getByLabel(/zoom in$/)
        .first()
        .dispatchEvent('click');
    }
    await pin.dispatchEvent('click', {}, {timeout: 1000});
  }).toPass();
  await expect(page.getByTestId('pin-sheet')).toContainText(/\d\d:\d\d/);
}

test('map', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await openTab(page, 'Map');
  await page.getByRole('button', {name: 'Centre on my location'}).click();
  await openPin(page, /^(?!\d+ events).* at /);
  await captureScreen(page, 'map/event');

  await page.getByRole('checkbox', {name: 'Pick dates'}).click();
  const days = page.getByRole('button', {name: /day \d+ /, disabled: false});
  await days.first().click();
  await page.getByLabel('Next month').click();
  await days.nth(9).click();
  await captureScreen(page, 'map/range-picker');

  await page.getByRole('button', {name: /^Show /}).click();
  await page.getByRole('button', {name: 'Centre on my location'}).click();
  await captureScreen(page, 'map/clusters');

  await openPin(page, /^\d+ events at /);
  await captureScreen(page, 'map/venue');

  await phone.setAirplaneMode(true);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await captureScreen(page, 'map/offline');
});

test('map without pins', async ({page, phone, server}) => {
  const account = await server.createAccount({cityName: 'Reykjavík'});
  const releaseRequests = await phone.holdRequests('/events/pins');
  await phone.launch({account});
  await openTab(page, 'Map');
  await captureScreen(page, 'map/loading');

  await releaseRequests();
  await phone.restart();
  await openTab(page, 'Map');
  await expect(page.getByText('Nothing on today')).toBeVisible();
  await captureScreen(page, 'map/empty');

  await phone.failRequests('/events/pins');
  await page.getByRole('checkbox', {name: 'This week'}).click();
  await expect(page.getByText('We couldn’t load the events')).toBeVisible();
  await captureScreen(page, 'map/error');
});

test('pin sheet of an uncached event with long names', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  const eventPath = `/events/${eventId}`;
  const event = createLongEvent(await account.api.get(eventPath));
  const {title, nightDate, venue} = event;
  const pin = {eventId, title, nightDate, eventCount: 1, flyerThumbUrl: null};
  await phone.stubRequests('/events/pins', {
    items: [
      {
        ...pin,
        venueId: venue.id,
        venueName: venue.name,
        lat: venue.lat,
        lng: venue.lng,
      },
    ],
  });
  await phone.holdRequests(eventPath);
  await phone.launch({account, device: {locationPermission: 'blocked'}});
  await openTab(page, 'Map');
  await getButton(page, /^The Tenth/).dispatchEvent('click');
  await captureScreen(page, 'map/sheet-loading');

  await phone.setAirplaneMode(true);
  await expect(getButton(page, /Try again/)).toBeVisible();
  await captureScreen(page, 'map/sheet-offline');

  await phone.stubRequests(eventPath, event);
  await phone.setAirplaneMode(false);
  await expect(getButton(page, 'View event')).toBeVisible();
  await clickButton(page, 'Centre on my location');
  await captureScreen(page, 'map/sheet-long-location-off');
});
