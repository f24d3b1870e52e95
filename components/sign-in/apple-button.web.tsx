/** Only the iOS app offers Sign in with Apple. */
export function AppleButton(): null {
  return null;
}
