import {test} from '../support/fixtures';
import {LONG_DJ_NAME} from '../support/longContent';
import {clickButton, openFromProfile} from '../support/navigation';
import {captureQueryStates, captureState} from '../support/queryStates';

test('profile', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('dj')});
  await clickButton(page, 'Profile');
  await captureState(page, 'profile', 'Switch role');

  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureState(page, 'profile-end', 'Delete account');
  await clickButton(page, 'Delete account');
  await captureState(page, 'delete-account', 'This can’t be undone');
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Delete my account');
  await page.getByText('Can’t reach Setlight').scrollIntoViewIfNeeded();
  await captureState(page, 'delete-account-failed', 'Can’t reach Setlight');
});

test('profile with a long name, offline', async ({page, phone, server}) => {
  const account = await server.createAccount({roles: ['dj', 'promoter']});
  await account.api.patch('/me', {
    displayName: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await phone.launch({account});
  await clickButton(page, 'Profile');

  await page.getByText('Following', {exact: true}).last().click();
  await captureState(page, 'following-empty', 'No DJs yet');
  await page.getByText('Brands', {exact: true}).click();
  await captureState(page, 'following-brands-empty', 'No brands yet');
  await clickButton(page, 'Back');

  await clickButton(page, /Roles/);
  await captureState(page, 'roles', 'Always on');
  await phone.setAirplaneMode(true);
  await page.getByRole('switch', {name: 'DJ', exact: true}).click();
  await captureState(page, 'roles-error', 'Can’t reach Setlight');
  await clickButton(page, 'Back');

  await page.getByText(/^Maximiliane/).scrollIntoViewIfNeeded();
  await captureState(page, 'profile-offline', 'Switch role');
});

test('name editor', async ({page, phone, server}) => {
  await phone.launch({account: await server.getDemoAccount('fan')});
  await openFromProfile(page, '^Edit$');
  await captureState(page, 'edit-name', 'Edit profile');

  await page.getByLabel('Name', {exact: true}).fill(' ');
  await clickButton(page, 'Save');
  await captureState(page, 'edit-name-invalid', 'Enter a name.');

  await page.getByLabel('Name', {exact: true}).fill(LONG_DJ_NAME);
  await phone.setAirplaneMode(true);
  await clickButton(page, 'Save');
  await captureState(page, 'edit-name-failed', 'Not saved yet');

  await clickButton(page, 'Back');
  await captureState(page, 'edit-name-discard', 'Discard changes?');
});

test('genre editor', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await openFromProfile(page, 'Genres');
  await page.getByRole('checkbox', {name: 'Techno', exact: true}).click();
  await captureState(page, 'edit-genres-invalid', 'Genres 0/10');

  await page.getByRole('checkbox', {name: 'House', exact: true}).click();
  await phone.failRequests('/me');
  await clickButton(page, 'Save');
  await captureState(page, 'edit-genres-failed', 'Not saved yet');
});

test('city picker', async ({page, phone, server}) => {
  await phone.launch({
    account: await server.createAccount(),
    device: {locationPermission: 'blocked'},
  });
  await openFromProfile(page, 'Home city');
  const releaseRequests = await phone.holdRequests('/me');
  await page.getByRole('radio', {name: /London/}).click();
  await captureState(page, 'city-picker-saving', 'Saving your home city');
  await releaseRequests();

  await clickButton(page, /Home city/);
  await phone.failRequests('/me');
  await page.getByRole('radio', {name: /Berlin/}).click();
  await captureState(page, 'city-picker-failed', 'Something went wrong');

  await clickButton(page, 'Use my location');
  await page.getByLabel('Search cities').fill('zzqq');
  await captureState(page, 'city-picker-empty', 'No city called');
});

test('following with long names', async ({page, phone, server}) => {
  const account = await server.createAccount({roles: ['promoter']});
  const dj = await account.api.post('/djs', {name: LONG_DJ_NAME});
  const brand = await account.api.post('/brands', {
    name: 'Gesellschaft für Unterirdische Klangforschung',
    kind: 'collective',
  });
  for (const [targetType, targetId] of [
    ['dj', await server.getDemoId('djs', 'Madra Vey')],
    ['dj', dj.id],
    ['brand', await server.getDemoId('brands', 'Madhouse Nights')],
    ['brand', brand.id],
  ]) {
    await account.api.post('/follows', {targetType, targetId});
  }
  await phone.launch({account});
  await openFromProfile(page, 'Following');
  await captureState(page, 'following-long', LONG_DJ_NAME);

  await captureQueryStates(
    {page, phone},
    {name: 'following-brands', apiPath: '/follows/brands'},
    () => page.getByText('Brands', {exact: true}).click(),
  );
});

test('calendar subscription', async ({page, phone, server}) => {
  await phone.launch({account: await server.createAccount()});
  await clickButton(page, 'Profile');
  await clickButton(page, /Calendar subscription/);
  await page.getByRole('switch', {name: 'Private calendar link'}).click();
  await captureState(page, 'calendar', 'Copy link');

  await page.getByRole('switch', {name: 'Private calendar link'}).click();
  await captureState(page, 'calendar-turn-off', 'Turn the link off?');
  await phone.failRequests('/me/calendar-feed');
  await clickButton(page, 'Turn off');
  await captureState(page, 'calendar-failed', 'Something went wrong');
});
