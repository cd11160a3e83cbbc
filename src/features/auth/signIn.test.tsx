import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildUser,
  failToConnect,
  neverRespond,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {pressButton} from '../../../dev/testing/interactions';
import {readStoredSession} from '../../session/storedSession';
import {SignInCodeScreen} from './SignInCodeScreen';
import {WelcomeScreen} from './WelcomeScreen';

const EMAIL = 'lena@example.com';
const SESSION = {token: 'new-token', user: buildUser()};

type Options = Parameters<typeof renderScreen>[1];

function renderWelcome(options?: Options) {
  return renderScreen(WelcomeScreen, {user: null, ...options});
}

function renderCodeScreen(options?: Options) {
  return renderScreen(SignInCodeScreen, {
    user: null,
    params: {email: EMAIL},
    ...options,
  });
}

async function requestEmail(email: string) {
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a sign-in link');
}

function typeCode(code: string) {
  return fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
}

afterEach(() => jest.useRealTimers());

describe('Welcome', () => {
  test('a sent email leads to the code screen', async () => {
    const {navigations} = await renderWelcome({
      routes: {'POST /auth/email': null},
    });

    await requestEmail(` ${EMAIL} `);

    await waitFor(() =>
      expect(navigations).toMatchObject([
        {name: 'SignInCode', params: {email: EMAIL}},
      ]),
    );
  });

  test('a malformed address shows an error and sends nothing', async () => {
    const {api} = await renderWelcome();

    await requestEmail('lena@');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
    expect(api.listRequests('POST /auth/email')).toEqual([]);
  });

  test('the button is busy until the server responds', async () => {
    const {handler, respond} = createDeferredResponse({});
    await renderWelcome({routes: {'POST /auth/email': handler}});

    await requestEmail(EMAIL);
    await screen.findByRole('button', {busy: true});
    respond();

    await waitFor(() =>
      expect(screen.queryByRole('button', {busy: true})).toBeNull(),
    );
  });

  test('a sign-in times out after 15 s and offers Retry', async () => {
    jest.useFakeTimers();
    await renderWelcome({
      params: {token: 'link-token'},
      routes: {'POST /auth/link': neverRespond},
    });

    await act(() => jest.advanceTimersByTimeAsync(14_000));
    expect(screen.getByRole('button', {busy: true})).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1_500));

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('Retry repeats a link sign-in that received no response', async () => {
    const {api} = await renderWelcome({
      params: {token: 'link-token'},
      routes: {'POST /auth/link': failToConnect},
    });

    await pressButton('Retry');

    await waitFor(() =>
      expect(api.listRequests('POST /auth/link')).toMatchObject([
        {body: {token: 'link-token'}},
        {body: {token: 'link-token'}},
      ]),
    );
  });

  test('a used link shows "Link expired"', async () => {
    await renderWelcome({
      params: {token: 'used'},
      routes: {
        'POST /auth/link': respondWithError(400, {
          code: 'link_expired',
          message: 'Link expired',
        }),
      },
    });

    expect(await screen.findByText('Link expired')).toBeOnTheScreen();
  });

  test('a refused Apple token shows "Sign-in failed"', async () => {
    await renderWelcome({
      routes: {
        'POST /auth/apple': respondWithError(400, {
          code: 'sign_in_failed',
          message: 'Apple didn’t confirm it was you.',
        }),
      },
    });

    await pressButton('Continue with Apple');

    expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
  });

  test('cancelling Apple’s sheet is not an error', async () => {
    const {api} = await renderWelcome({device: {appleEmail: null}});

    await pressButton('Continue with Apple');

    await screen.findByRole('button', {
      name: 'Continue with Apple',
      busy: false,
    });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(api.listRequests('POST /auth/apple')).toEqual([]);
  });

  test('the Apple button is absent where Apple sign-in is unavailable', async () => {
    await renderWelcome({
      services: {
        appleSignIn: {isAvailable: false, requestCredential: async () => null},
      },
    });

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });
});

describe('code screen', () => {
  test('a pasted code with a space signs in', async () => {
    const {api, services} = await renderCodeScreen({
      routes: {'POST /auth/code': SESSION},
    });

    await typeCode('123 456');

    await waitFor(async () =>
      expect(await readStoredSession(services.secureStorage)).toMatchObject({
        token: SESSION.token,
      }),
    );
    expect(api.listRequests('POST /auth/code')).toMatchObject([
      {body: {email: EMAIL, code: '123456'}},
    ]);
  });

  test('a wrong code is cleared and explained', async () => {
    await renderCodeScreen({
      routes: {
        'POST /auth/code': respondWithError(400, {
          code: 'wrong_code',
          message: 'That code isn’t right.',
        }),
      },
    });

    await typeCode('000000');

    expect(await screen.findByText('That code isn’t right.')).toBeVisible();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a new email clears the digits of the previous code', async () => {
    await renderCodeScreen({routes: {'POST /auth/email': null}});
    await typeCode('123');

    await pressButton('Send a new email');

    await screen.findByText('We sent a new email.');
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('the code is kept when the server is unreachable', async () => {
    await renderCodeScreen({routes: {'POST /auth/code': failToConnect}});

    await typeCode('123456');

    await screen.findByRole('button', {name: 'Retry'});
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
      '123456',
    );
  });
});
