import type { Tokens, TokenStore } from "@fantamates/client";

import { secretStorage } from "../device/secret-storage";
import { createStorageLock } from "../device/storage-lock";

interface Credentials extends Tokens {
  accountId: string;
}

const KEY = "credentials";
// A tab that still read the spent refresh token would use it again, which revokes the session.
const LINGER_MS = 1500;

export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse((await secretStorage.getItem(KEY)) ?? "null");
}

export function writeCredentials(credentials: Credentials): Promise<void> {
  return secretStorage.setItem(KEY, JSON.stringify(credentials));
}

/** Empty once another tab has signed someone else in, so that nothing is sent in their name. */
export function tokensOf(accountId: string): TokenStore {
  async function read(): Promise<Tokens | null> {
    const stored = await readCredentials();
    return stored?.accountId === accountId ? stored : null;
  }

  return {
    read,
    async write(tokens) {
      if (!(await read())) return;
      await (tokens ? writeCredentials({ ...tokens, accountId }) : secretStorage.removeItem(KEY));
    },
    exclusively: createStorageLock(KEY, LINGER_MS),
  };
}
