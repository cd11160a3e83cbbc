import {test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {clickButton} from '../support/navigation';
import {
  captureQueryStates,
  captureState,
  EMPTY_PAGE,
} from '../support/queryStates';

test('onboarding', async ({page, phone, server}) => {
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
  });
  for (const name of ['Techno', 'Dub techno', 'Acid', 'Breaks']) {
    await page.getByRole('checkbox', {name, exact: true}).click();
  }
  await captureState(page, 'onboarding-genres', 'play these sounds');

  await clickButton(page, 'Continue');
  await page.getByText('0/5').waitFor();
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureState(page, 'onboarding-djs', '3/5');

  await clickButton(page, 'Continue with 3');
  await page.getByRole('radio', {name: /Berlin/}).click();
  await captureState(page, 'onboarding-city', 'Show me Berlin');

  await phone.update({locationPermission: 'blocked'});
  await clickButton(page, 'Use my location');
  await captureState(page, 'onboarding-city-denied', 'Location is off');
});

test('onboarding without suggestions', async ({page, phone, server}) => {
  await phone.stubRequests('/djs/suggestions', EMPTY_PAGE);
  await phone.launch({
    account: await server.createAccount({isOnboarded: false}),
  });
  await page.getByRole('checkbox', {name: 'Disco'}).click();
  await clickButton(page, 'Continue');
  await captureState(page, 'onboarding-djs-empty', 'No DJs to suggest');
});

test('onboarding with long names and failed requests', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({isOnboarded: false});
  const {items: djs} = await account.api.get('/djs/suggestions');
  await phone.stubRequests('/djs/suggestions', {
    ...EMPTY_PAGE,
    items: [
      {...djs[0], name: LONG_DJ_NAME, photoUrl: null, photoThumbUrl: null},
      {...djs[1], name: 'Klangforschungsinstitut', genreIds: []},
      djs[2],
    ],
  });
  await phone.launch({account});
  await clickButton(page, 'Back');
  await captureState(page, 'onboarding-sign-out', 'Sign out?');
  await clickButton(page, 'Cancel');

  for (let index = 0; index < 10; index++) {
    await page.getByRole('checkbox').nth(index).click();
  }
  const restoreRequests = await phone.failRequests('/me');
  await clickButton(page, 'Continue');
  await captureState(page, 'onboarding-genres-failed', 'Something went wrong');

  await restoreRequests();
  await clickButton(page, 'Retry');
  await page.getByRole('checkbox', {name: `Follow ${LONG_DJ_NAME}`}).click();
  await captureState(page, 'onboarding-djs-long', '1/5');

  await captureQueryStates(
    {page, phone},
    {name: 'onboarding-city', apiPath: '/cities', hasOfflineBanner: false},
    () => clickButton(page, 'Continue with 1'),
  );
  await page.getByLabel('Search cities').fill('Llanfairpwllgwyngyllgogerych');
  await page.getByText('No city called').scrollIntoViewIfNeeded();
  await captureState(page, 'onboarding-city-empty', 'No city called');

  await page.getByLabel('Search cities').fill('');
  await page.getByRole('radio', {name: /Berlin/}).click();
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Use my location');
  await clickButton(page, 'Show me Berlin');
  await captureState(page, 'onboarding-city-failed', 'Not saved yet');
});
