import type { Reply } from "@fantamates/domain/contract/calls";

export type MagicSignIn = Reply<"verifyMagicLink">;

/** What to ask on the way in. Someone who has a password and used a link may have forgotten it. */
export function stopOnTheWay({
  isNewAccount,
  passwordRevoked,
  user,
}: MagicSignIn): string | undefined {
  if (isNewAccount) return "/account/profile?first=yes";
  if (passwordRevoked) return "/account/password?offer=revoked";
  return user.hasPassword ? "/account/password?offer=forgotten" : undefined;
}
