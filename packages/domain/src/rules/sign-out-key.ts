/**
 * Every refresh token of one sign-in ends with the same key. Alone, the key can end that sign-in
 * and do nothing else, so a device may keep it after it has forgotten the account.
 */
export function signOutKeyOf(refreshToken: string): string {
  return refreshToken.split(".")[1] ?? "";
}
