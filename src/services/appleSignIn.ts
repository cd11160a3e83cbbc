export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce; `identityToken` holds its lowercase hex SHA-256. */
  nonce: string;
  /** Apple returns the name on the first sign-in only. */
  fullName: string | null;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** Returns null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
