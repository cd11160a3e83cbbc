import {test} from '../../support/fixtures';
import {clickButton} from '../../support/navigation';
import {
  captureQueryStates,
  captureRoutedScreen,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';

const SCREENS: RoutedScreen[] = [
  {name: 'launch', apiPath: '/me', hasOfflineBanner: false},
  {
    name: 'inbox',
    apiPath: '/notifications',
    buttonNames: [/^Notifications/],
    emptyText: 'Nothing yet',
  },
  {name: 'dj', apiPath: /^\/djs\/[\da-f-]{36}$/, link: ['djs', 'Madra Vey']},
  {
    name: 'brand',
    apiPath: /^\/brands\/[^/]+$/,
    link: ['brands', 'Madhouse Nights'],
  },
  {
    name: 'notification-settings',
    apiPath: '/me/notification-settings',
    buttonNames: [/^Notifications/, 'Notification settings'],
  },
  {
    name: 'following',
    apiPath: '/follows/djs',
    buttonNames: ['Profile', /Following/],
  },
  {
    name: 'discover',
    apiPath: '/djs/suggestions',
    buttonNames: ['Profile', /Following/, 'Discover DJs'],
    emptyText: 'No DJs to suggest yet',
  },
  {
    name: 'calendar',
    apiPath: '/me/calendar-feed',
    buttonNames: ['Profile', /Calendar subscription/],
  },
  {
    name: 'edit-genres',
    apiPath: '/genres',
    buttonNames: ['Profile', /Genres/],
    hasOfflineBanner: false,
  },
  {
    name: 'city-picker',
    apiPath: '/cities',
    buttonNames: ['Profile', /Home city/],
    hasOfflineBanner: false,
  },
  {
    name: 'blocked-accounts',
    apiPath: '/blocks',
    buttonNames: ['Profile', /Blocked accounts/],
    emptyText: 'Nobody is blocked',
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'fan', screen),
  );
}

test('onboarding', async ({page, phone, server}) => {
  const account = await server.createAccount({isOnboarded: false});
  await captureQueryStates(
    {page, phone},
    {name: 'onboarding-genres', apiPath: '/genres', hasOfflineBanner: false},
    () => phone.launch({account}),
  );

  await page.getByRole('checkbox', {name: 'Techno', exact: true}).click();
  await captureQueryStates(
    {page, phone},
    {name: 'onboarding-djs', apiPath: '/djs/suggestions'},
    () => clickButton(page, 'Continue'),
  );
});
