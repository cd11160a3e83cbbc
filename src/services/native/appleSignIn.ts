import {
  appleAuth,
  type AppleRequestResponse,
} from '@invertase/react-native-apple-authentication';

import type {AppleCredential, AppleSignIn} from '../appleSignIn';
import {hasErrorCode} from './errorCode';

function parseCredential(response: AppleRequestResponse): AppleCredential {
  const {identityToken, authorizationCode, nonce, fullName} = response;
  if (!identityToken || !authorizationCode) {
    throw new Error(
      "Apple's response lacks identityToken or authorizationCode.",
    );
  }
  const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return {
    identityToken,
    authorizationCode,
    nonce,
    fullName: nameParts.join(' ') || null,
  };
}

export const appleSignIn: AppleSignIn = {
  isAvailable: appleAuth.isSupported,

  async requestCredential() {
    try {
      const response = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        // The library returns the name only when FULL_NAME comes first.
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      return parseCredential(response);
    } catch (error) {
      if (hasErrorCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
