import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";

import type { FakeHandlers, FakeUser, World } from "./world";

function addUser(world: World, email: string, displayName: string, password?: string) {
  const user: FakeUser = {
    id: randomUUID(),
    email,
    emailConfirmed: !password,
    hasPassword: !!password,
    password,
    displayName,
    avatarUrl: null,
    language: "en",
  };
  world.usersByEmail.set(email, user);
  return user;
}

function signIn(world: World, user: FakeUser) {
  const tokens = { sessionToken: randomUUID(), refreshToken: randomUUID() };
  world.sessionTokens.set(tokens.sessionToken, user);
  world.refreshTokens.set(tokens.refreshToken, user);
  return { ...tokens, user };
}

export const accountHandlers: FakeHandlers = {
  register({ world, body }) {
    if (world.usersByEmail.has(body.email)) throw new ApiError("email_taken");
    return signIn(world, addUser(world, body.email, body.displayName, body.password));
  },

  login({ world, body }) {
    const user = world.usersByEmail.get(body.email);
    if (user?.password !== body.password) throw new ApiError("credentials_wrong");
    return signIn(world, user);
  },

  requestMagicLink({ world, body }) {
    const code = String(randomInt(100_000, 1_000_000));
    world.magicLinksByEmail.set(body.email, { token: randomUUID(), code });
    return undefined;
  },

  verifyMagicLink({ world, body }) {
    const [email] =
      [...world.magicLinksByEmail].find(([address, { token, code }]) =>
        body.token ? token === body.token : address === body.email && code === body.code,
      ) ?? [];
    if (!email) throw new ApiError(body.token ? "sign_in_link_spent" : "sign_in_code_wrong");
    world.magicLinksByEmail.delete(email);
    const known = world.usersByEmail.get(email);
    const user = known ?? addUser(world, email, email.split("@")[0]!);
    return { ...signIn(world, user), isNewAccount: !known, passwordRevoked: false };
  },

  refreshSession({ world, body }) {
    const user = world.refreshTokens.get(body.refreshToken);
    if (!user) throw new ApiError("unauthorized");
    world.refreshTokens.delete(body.refreshToken);
    return signIn(world, user);
  },
};
