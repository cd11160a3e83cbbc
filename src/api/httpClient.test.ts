import {createTestEnvironment} from '../../dev/testing/environment';
import {neverRespond, respondWithError} from '../../dev/testing/FakeApi';
import {FALLBACK_ERROR_MESSAGE} from './apiError';
import {
  configureHttpClient,
  reachabilityEvents,
  sendRequest,
  tokenRejectionEvents,
} from './httpClient';

const BASE_URL = 'https://api.example.com';

async function sendTo(route, options = {}) {
  await createTestEnvironment({routes: {'GET /me': route}});
  configureHttpClient({baseUrl: BASE_URL, token: 'token'});
  return sendRequest({url: '/me', method: 'GET'}, options);
}

test('an error body becomes an ApiError', async () => {
  const body = {code: 'invalid', message: 'No.', fieldErrors: {name: 'Long.'}};

  await expect(sendTo(respondWithError(422, body))).rejects.toMatchObject({
    ...body,
    status: 422,
  });
});

test.each([
  [502, {code: 'unreachable', status: null}],
  [413, {message: FALLBACK_ERROR_MESSAGE, status: 413}],
])('a proxy’s HTML page with status %i gives %j', async (status, expected) => {
  const response = new Response('<html></html>', {status});

  await expect(sendTo(response)).rejects.toMatchObject(expected);
});

test('a timeout counts as unreachable', async () => {
  await expect(sendTo(neverRespond, {timeoutMs: 1})).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an aborted request does not change the reachability', async () => {
  const listener = jest.fn();
  reachabilityEvents.subscribe(listener);

  await Promise.allSettled([sendTo({}, {signal: AbortSignal.abort()})]);

  expect(listener).not.toHaveBeenCalled();
});

test('a 401 for an earlier token does not reject the current token', async () => {
  const listener = jest.fn();
  tokenRejectionEvents.subscribe(listener);

  await Promise.allSettled([
    sendTo(() => {
      configureHttpClient({baseUrl: BASE_URL, token: 'new-token'});
      return respondWithError(401);
    }),
  ]);

  expect(listener).not.toHaveBeenCalled();
});
