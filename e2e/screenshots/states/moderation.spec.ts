import {expect, test} from '../../support/fixtures';
import {
  clickButton,
  getButton,
  openFromProfile,
} from '../../support/navigation';
import {
  captureQueryStates,
  captureRoutedScreen,
  REDUCED_MOTION,
  type RoutedScreen,
} from '../../support/queryStates';
import {captureScreen} from '../../support/screenshots';

const MODERATOR_QUEUE = ['Profile', /Moderator queue/];

const SCREENS: RoutedScreen[] = [
  {
    name: 'moderator-queue',
    apiPath: '/moderation/queue',
    buttonNames: MODERATOR_QUEUE,
    emptyText: 'All clear',
  },
  {
    name: 'claim-review',
    apiPath: /^\/moderation\/claims\/[^/]+$/,
    buttonNames: [...MODERATOR_QUEUE, 'View image'],
  },
  {
    name: 'moderation-log',
    apiPath: '/moderation/actions',
    buttonNames: [...MODERATOR_QUEUE, 'Moderation log'],
    emptyText: 'No decisions yet',
  },
];

test.use(REDUCED_MOTION);

for (const screen of SCREENS) {
  test(screen.name, ({page, phone, server}) =>
    captureRoutedScreen({page, phone, server}, 'moderator', screen),
  );
}

test('content-review', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('moderator')});
  await openFromProfile(page, 'Moderator queue');
  await page.getByRole('radio', {name: /^Reports/}).click();
  await captureQueryStates(
    {page, phone},
    {name: 'content-review', apiPath: /^\/moderation\/content\//},
    () => clickButton(page, /open report/),
  );
});

test('claim-status', async ({page, phone, server}) => {
  const account = await server.createAccount();
  const dj = await account.api.post('/djs', {
    name: 'The Transcontinental Midnight Sound System Orchestra',
  });
  await phone.launch({account, link: `setlight://djs/${dj.id}`});
  await clickButton(page, 'Claim this page');
  await expect(getButton(page, /^Copy code/)).toBeVisible();
  await captureScreen(page, 'claims/code-long-name');
  await page.getByLabel(/Link to where/).fill('giglist.example/orchestra');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Send claim');
  await captureScreen(page, 'claims/code-offline');
  await phone.setAirplaneMode(false);

  await captureQueryStates(
    {page, phone},
    {name: 'claim-status', apiPath: /^\/claims\/[\da-f-]{36}$/},
    () => clickButton(page, 'Retry'),
  );

  // Other screenshots show the demo data's queue.
  const [claim] = (await account.api.get('/claims')).items;
  await account.api.delete(`/claims/${claim.id}`);
});
