/** Returns the deep link that a sign-in email's landing page opens, or null for other emails. */
export function findSignInDeepLink(emailText: string): string | null {
  const match = /\/(sign-in\?token=\S+)/.exec(emailText);
  return match && `setlight://${match[1]}`;
}
