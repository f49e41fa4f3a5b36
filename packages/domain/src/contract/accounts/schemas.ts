import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { MAGIC_LINK } from "../../rules/magic-link";
import { email, id, instant, language, personName, problem } from "../fields";
import type { SchemasFor } from "../route";
import { membership } from "../teams/team";
import type { accountsRoutes } from "./routes";

const password = z.string().min(LIMITS.password.min).max(LIMITS.password.max);
const secret = z.string().min(1).max(LIMITS.password.max);
const currentPassword = secret
  .optional()
  .describe("Not needed in the hour after a magic-link sign-in.");

const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .refine(
    (code) => code.length === MAGIC_LINK.codeDigits && /^\d+$/.test(code),
    problem("sign_in_code_malformed", undefined, { digits: MAGIC_LINK.codeDigits }),
  );

const linkOrCode = z
  .object({ token: secret.optional(), email: email.optional(), code: signInCode.optional() })
  .refine((given) => given.token ?? given.email, problem("field_required", "email"))
  .refine((given) => given.token ?? given.code, problem("field_required", "code"));

const user = z.object({
  id,
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  language,
});
export type User = z.infer<typeof user>;

const signedIn = z.object({ sessionToken: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

const records = z.array(z.record(z.string(), z.unknown()));

export const accountsSchemas = {
  register: {
    summary: "Create an account and sign in. A mail asks to confirm the address.",
    body: z.object({ email, password, displayName: personName }),
    reply: signedIn,
  },
  login: {
    summary: "Sign in with a password.",
    body: z.object({ email, password: secret }),
    reply: signedIn,
  },
  requestMagicLink: {
    summary: "Mail a sign-in link and code. The answer is the same for every address.",
    body: z.object({ email }),
  },
  verifyMagicLink: {
    summary: "Sign in with a link's `token`, or `email` and `code`. A new address gets an account.",
    body: linkOrCode,
    reply: signedIn.extend({
      isNewAccount: z.boolean(),
      passwordRevoked: z.boolean().describe("The address had not been confirmed before."),
    }),
  },
  confirmEmailWithPassword: {
    summary: "Confirm an address with the mailed token and the account's password, and sign in.",
    body: z.object({ token: secret, password: secret }),
    reply: signedIn,
  },
  refreshSession: {
    summary: "Trade a refresh token for a new pair of tokens.",
    body: z.object({ refreshToken: secret }),
    reply: signedIn,
  },
  signOut: {
    summary: "Sign out on this device, or on all of them.",
    body: z.object({ everywhere: z.boolean().default(false) }),
  },
  signOutByKey: {
    summary: "Sign a device out without its tokens. The answer is the same for every key.",
    body: z.object({ key: secret.describe("What follows the dot in its refresh token.") }),
  },
  getOperator: {
    summary: "Who runs this server and holds its accounts, and where to write to them.",
    reply: z.object({ name: z.string(), email: z.string() }),
  },
  getMe: {
    summary: "The caller's account and teams.",
    reply: z.object({ user, memberships: z.array(membership) }),
  },
  updateProfile: {
    summary: "Change one's name in every team, or the language of one's mail.",
    body: z.object({ displayName: personName.optional(), language: language.optional() }),
    reply: user,
  },
  setPassword: {
    summary: "Set a new password, and sign out every other device.",
    body: z.object({
      password,
      currentPassword,
    }),
  },
  correctEmail: {
    summary: "Correct an address that is not confirmed yet, voiding every link already mailed.",
    body: z.object({ email }),
    reply: user,
  },
  resendConfirmation: { summary: "Mail another link that confirms the address." },
  confirmEmail: {
    summary: "Confirm the caller's address with the mailed token.",
    body: z.object({ token: secret }),
    reply: user,
  },
  requestEmailChange: {
    summary: "Mail a code to a new address. Nothing changes until that code is given.",
    body: z.object({ email, password: currentPassword }),
  },
  confirmEmailChange: {
    summary: "Move to the new address, sign out every other device, and tell the old address.",
    body: z.object({ email, code: signInCode }),
    reply: user,
  },
  downloadOwnData: {
    summary:
      "Everything stored about the caller, in the teams they are in and those they have left.",
    reply: z.object({
      account: user.extend({ createdAt: instant }),
      teams: records,
      lineups: records,
      ratings: records,
      votes: records,
      answers: records,
      callups: records,
      attendance: records,
      fees: records,
      payments: records,
      medicalChecks: records,
      exemptions: records,
      notifications: records,
      mutedMail: records,
    }),
  },
  getDeletionObstacles: {
    summary: "The teams that need another admin before the caller's account can be deleted.",
    reply: z.object({ lastAdminOf: z.array(z.object({ id, name: z.string() })) }),
  },
  deleteAccount: {
    summary: "Delete one's account. Ratings, points and amounts stay in each team, without a name.",
    body: z.object({ password: currentPassword }),
  },
} satisfies SchemasFor<typeof accountsRoutes>;
