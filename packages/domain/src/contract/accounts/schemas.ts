import { z } from "zod";

import { LIMITS } from "../../rules/limits";
import { email, id, language, personName } from "../fields";
import type { SchemasFor } from "../route";
import { membership } from "../teams/team";
import type { accountsRoutes } from "./routes";

const password = z.string().min(LIMITS.password.min).max(LIMITS.password.max);
const secret = z.string().min(1).max(LIMITS.password.max);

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

export const accountsSchemas = {
  register: {
    summary: "Create an account and sign in.",
    body: z.object({ email, password, displayName: personName }),
    reply: signedIn,
  },
  login: {
    summary: "Sign in with a password.",
    body: z.object({ email, password: secret }),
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
  getMe: {
    summary: "The caller's account and teams.",
    reply: z.object({ user, memberships: z.array(membership) }),
  },
} satisfies SchemasFor<typeof accountsRoutes>;
