import {appleAuth} from '@invertase/react-native-apple-authentication';

import {appleSignIn} from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    Error: {CANCELED: '1001'},
  },
}));

describe('appleSignIn', () => {
  const tokens = {identityToken: 'jwt', authorizationCode: 'code', nonce: 'n'};
  const performRequest = jest.mocked(appleAuth.performRequest);

  test.each([
    [{givenName: 'Pia', familyName: 'Halden'}, 'Pia Halden'],
    [{givenName: null, familyName: null}, null],
  ])('converts the name %j to %s', async (fullName, expected) => {
    performRequest.mockResolvedValue({...tokens, fullName});

    expect(await appleSignIn.requestCredential()).toEqual({
      ...tokens,
      fullName: expected,
    });
  });

  test('returns null on cancellation', async () => {
    performRequest.mockRejectedValue({code: '1001'});

    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test('rejects a response without an identity token', async () => {
    performRequest.mockResolvedValue({...tokens, identityToken: null});

    await expect(appleSignIn.requestCredential()).rejects.toThrow(
      'identityToken',
    );
  });
});
