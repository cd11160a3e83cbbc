import {useMutation} from '@tanstack/react-query';

import type {AppleSignIn} from '../services/appleSignIn';
import {useServices} from '../services/ServicesProvider';
import {useSession} from '../session/useSession';
import {
  requestSignInEmail,
  signInWithApple,
  signInWithCode,
  signInWithLink,
  type SessionCreated,
} from './generated';

type SignInAttempt =
  | {method: 'link'; token: string}
  | {method: 'code'; email: string; code: string}
  | {method: 'apple'};

export function useRequestSignInEmail() {
  return useMutation({
    mutationFn: (email: string) => requestSignInEmail({email}),
  });
}

/** On success the signed-in screens replace the caller's screen. */
export function useSignIn() {
  const {appleSignIn} = useServices();
  const {signIn} = useSession();
  return useMutation({
    mutationFn: async (attempt: SignInAttempt) => {
      const session = await createSession(attempt, appleSignIn);
      if (session !== null) {
        await signIn(session);
      }
    },
  });
}

/** Returns null when the user cancels Apple's sheet. */
async function createSession(
  attempt: SignInAttempt,
  appleSignIn: AppleSignIn,
): Promise<SessionCreated | null> {
  switch (attempt.method) {
    case 'link':
      return signInWithLink({token: attempt.token});
    case 'code':
      return signInWithCode({email: attempt.email, code: attempt.code});
    case 'apple': {
      const credential = await appleSignIn.requestCredential();
      return credential && signInWithApple(credential);
    }
  }
}
