import {expect, test} from '../../support/fixtures';
import {getButton} from '../../support/navigation';
import {
  captureQueryStates,
  captureRoutedScreen,
  captureState,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';

const SCREENS: RoutedScreen[] = [
  {name: 'feed', apiPath: '/feed', emptyText: 'Follow DJs to fill your feed'},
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
    hasOfflineBanner: false,
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'fan', screen),
  );
}

test('search-group', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await page.getByRole('tab', {name: 'Search'}).click();
  await page.getByRole('textbox', {name: 'Search'}).fill('mad');
  await expect(getButton(page, 'See all')).toBeVisible();
  await captureQueryStates(
    {page, phone},
    {name: 'search-group', apiPath: '/search'},
    () => getButton(page, 'See all').click(),
  );

  await phone.setAirplaneMode(false);
  await getButton(page, 'Back').click();
  await phone.stubRequests('/search', {
    djs: [],
    events: [],
    genres: [],
    brands: [],
  });
  await getButton(page, 'See all').click();
  await captureState(page, 'search-group-empty', 'No matches');
});

test('flyer', async ({page, phone, server}) => {
  const eventId = await server.getDemoId('events', 'Hollow Frequencies');
  await page.route('**/media/*/full.jpg', route => route.abort());
  await phone.launch({
    account: await server.getDemoAccount('fan'),
    link: `setlight://events/${eventId}`,
  });
  await getButton(page, 'View the flyer').click();
  await captureState(page, 'flyer-error', 'The flyer didn’t load');
});
