import {openDjStudio} from '../../support/djStudio';
import {expect, test} from '../../support/fixtures';
import {clickButton, getButton} from '../../support/navigation';
import {
  captureQueryStates,
  captureRoutedScreen,
  captureState,
  EMPTY_PAGE,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';

const SCREENS: RoutedScreen[] = [
  {name: 'feed', apiPath: '/feed', emptyText: 'Your DJs are between sets'},
  {
    name: 'events',
    apiPath: '/events',
    tabName: 'Events',
    emptyText: 'No events listed yet',
  },
  {
    name: 'saved',
    apiPath: '/saved',
    tabName: 'Saved',
    emptyText: 'No nights lined up',
  },
  {
    name: 'venue',
    apiPath: /^\/venues\/[^/]+$/,
    link: ['events', 'Hollow Frequencies'],
    buttonNames: [/^Kesselwerk/],
  },
  {
    name: 'genre',
    apiPath: '/djs/suggestions',
    tabName: 'Search',
    buttonNames: ['Techno'],
    emptyText: 'No DJs yet',
  },
  {
    name: 'search-suggestions',
    apiPath: '/djs/suggestions',
    tabName: 'Search',
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'fan', screen),
  );
}

test('event', async ({page, phone, server}) => {
  // A new account has no cached card of the event.
  const account = await server.createAccount();
  const eventId = await server.getDemoId('events', 'Slow Sunrise');
  await captureQueryStates(
    {page, phone},
    {name: 'event', apiPath: `/events/${eventId}`},
    () => phone.launch({account, link: `setlight://events/${eventId}`}),
  );

  await phone.setAirplaneMode(false);
  await phone.openDeepLink(`setlight://events/${crypto.randomUUID()}`);
  await captureState(page, 'event-not-found', 'This event isn’t listed');
});

test('genre-events', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('fan');
  async function openGenreEvents() {
    await phone.launch({account});
    await page.getByRole('tab', {name: 'Search'}).click();
    await clickButton(page, 'Techno');
    await page.getByRole('tab', {name: 'Events in Berlin'}).click();
  }
  await captureQueryStates(
    {page, phone},
    {name: 'genre-events', apiPath: '/events'},
    openGenreEvents,
  );

  await phone.stubRequests('/events', EMPTY_PAGE);
  await openGenreEvents();
  await captureState(page, 'genre-events-empty', 'No events yet');
});

test('clip-viewer', async ({page, phone, server}) => {
  const account = await server.getDemoAccount('dj');
  const apiPath = /^\/djs\/[^/]+\/clips$/;
  async function openClip() {
    await phone.launch({account});
    await openDjStudio(page);
    await clickButton(page, /, live$/);
    await clickButton(page, 'Watch');
  }
  await captureQueryStates(
    {page, phone},
    {name: 'clip-viewer', apiPath},
    openClip,
  );

  await phone.stubRequests(apiPath, EMPTY_PAGE);
  await openClip();
  await captureState(page, 'clip-viewer-gone', 'This clip is gone');
});

test('search-results', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await page.getByRole('tab', {name: 'Search'}).click();
  await captureQueryStates(
    {page, phone},
    {name: 'search-results', apiPath: '/search'},
    () => page.getByRole('textbox', {name: 'Search'}).fill('mad'),
  );
});

test('search-group', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByRole('textbox', {name: 'Search'}).fill('mad');
  await expect(getButton(page, 'See all')).toBeVisible();
  await captureQueryStates(
    {page, phone},
    {name: 'search-group', apiPath: '/search'},
    () => clickButton(page, 'See all'),
  );

  await phone.setAirplaneMode(false);
  await clickButton(page, 'Back');
  await phone.stubRequests('/search', {
    djs: [],
    events: [],
    genres: [],
    brands: [],
  });
  await clickButton(page, 'See all');
  await captureState(page, 'search-group-empty', 'No matches');
});

test('flyer', async ({page, phone, server}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await page.route('**/media/*/full.jpg', route => route.abort());
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  await clickButton(page, 'View the flyer');
  await captureState(page, 'flyer-error', 'The flyer didn’t load');
});
