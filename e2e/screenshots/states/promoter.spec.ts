import {test} from '../../support/fixtures';
import {clickButton, openFromProfile} from '../../support/navigation';
import {
  captureRoutedScreen,
  captureState,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';

const PROMOTER_STUDIO = ['Profile', /Promoter Studio/];

const SCREENS: RoutedScreen[] = [
  {
    name: 'promoter-studio',
    apiPath: '/me/events',
    buttonNames: PROMOTER_STUDIO,
    emptyText: 'Nothing coming up',
  },
  {
    name: 'managed-event',
    apiPath: /^\/me\/events\/[^/]+$/,
    buttonNames: [...PROMOTER_STUDIO, /1 request/],
  },
  {
    name: 'event-editor',
    apiPath: /^\/me\/events\/[^/]+$/,
    link: ['events', 'Madhouse Turns Five'],
    buttonNames: ['More options', 'Edit event'],
    hasOfflineBanner: false,
  },
  {
    name: 'brand-editor',
    apiPath: /^\/brands\/[^/]+$/,
    buttonNames: [...PROMOTER_STUDIO, /Madhouse Nights.*Party series/],
    hasOfflineBanner: false,
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'promoter', screen),
  );
}

test('new-brand', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('promoter')});
  await openFromProfile(page, 'Promoter Studio');
  await clickButton(page, 'New brand');
  await clickButton(page, 'Create brand');
  await captureState(page, 'new-brand-invalid', 'Give the brand a name.');

  await page
    .getByLabel('Name', {exact: true})
    .fill('Gesellschaft für Unterirdische Klangforschung');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Create brand');
  await captureState(page, 'new-brand-offline', 'Can’t reach Setlight');

  await clickButton(page, 'Discard');
  await captureState(page, 'new-brand-discard', 'Discard this brand?');
});
