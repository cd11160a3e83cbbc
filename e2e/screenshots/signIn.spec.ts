import {generateEmail, test} from '../support/fixtures';
import {clickButton} from '../support/navigation';
import {captureState} from '../support/queryStates';

test('sign-in', async ({page, phone}) => {
  await phone.launch();
  await captureState(page, 'welcome', 'Follow the DJs.');

  await phone.openDeepLink('setlight://sign-in?token=used');
  await captureState(page, 'welcome-link-expired', 'Link expired');

  await page.getByLabel('Email address').fill(generateEmail());
  const releaseEmailRequest = await phone.holdRequests('/auth/email');
  await clickButton(page, 'Email me a sign-in link');
  await captureState(page, 'welcome-loading', 'Email me a sign-in link');
  await captureState(page, 'welcome-timeout', 'Check your connection');

  await releaseEmailRequest();
  await clickButton(page, 'Retry');
  await page.getByLabel('Six-digit code').fill('481');
  await captureState(page, 'code', 'Check your email');

  await page.getByLabel('Six-digit code').fill('000000');
  await captureState(page, 'code-wrong', 'That code isn’t right');
});

test('sign-in failures', async ({page, phone}) => {
  await phone.launch();
  await page.getByLabel('Email address').fill('lena@');
  await clickButton(page, 'Email me a sign-in link');
  await captureState(page, 'welcome-invalid', 'Enter an email address');

  await page
    .getByLabel('Email address')
    .fill('maximiliane.wolfeschlegelsteinhausen@nachtleben.example.com');
  const restoreRequests = await phone.failRequests('/auth/email');
  await clickButton(page, 'Email me a sign-in link');
  await captureState(page, 'welcome-error', 'Sign-in failed');

  await restoreRequests();
  await clickButton(page, 'Retry');
  const releaseRequests = await phone.holdRequests('/auth/code');
  await page.getByLabel('Six-digit code').fill('000000');
  await captureState(page, 'code-loading', 'Check your email');

  await releaseRequests();
  await page.getByText('That code isn’t right').waitFor();
  await phone.setAirplaneMode(true);
  await page.getByLabel('Six-digit code').fill('481516');
  await captureState(page, 'code-offline', 'Setlight isn’t answering');
});

test('expired session', async ({page, phone, server}) => {
  const account = await server.createAccount();
  await phone.launch({account: {...account, token: 'expired'}});
  await captureState(page, 'welcome-signed-out', 'You were signed out');
});
