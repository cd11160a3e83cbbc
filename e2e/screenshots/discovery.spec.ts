import type {Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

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
  const days = page.getByRole('button', {name: /^\d+$/, disabled: false});
  await days.first().click();
  await page.getByLabel('Next').click();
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

test('search', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await openTab(page, 'Search');
  const field = page.getByRole('textbox', {name: 'Search'});
  await field.fill('mad');
  await expect(page.getByText('Madchester')).toBeVisible();
  await captureScreen(page, 'search/results');

  await page.getByRole('button', {name: 'See all'}).first().click();
  await expect(page.getByText('DJs: “mad”')).toBeVisible();
  await captureScreen(page, 'search/group');

  await page.getByRole('button', {name: 'Back'}).click();
  await field.fill('qzqzq');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'search/no-matches');

  await field.clear();
  await expect(page.getByText('Browse by sound')).toBeVisible();
  await captureScreen(page, 'search/suggestions');

  await page.getByRole('button', {name: 'Techno', exact: true}).click();
  await captureScreen(page, 'search/genre-djs');

  await page.getByRole('tab', {name: 'Events in Berlin'}).click();
  await captureScreen(page, 'search/genre-events');

  await page.getByRole('button', {name: 'Back'}).click();
  await phone.setAirplaneMode(true);
  await field.fill('oku');
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await captureScreen(page, 'search/offline');
});
