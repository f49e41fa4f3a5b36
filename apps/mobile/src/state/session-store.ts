import type { SignedIn } from "@fantamates/domain/contract/accounts/schemas";
import { createStore, type StoreApi } from "zustand";

import { takeTurns } from "../device/turns";
import { openAccount, type Account, type AccountTools } from "./account";
import { readCredentials, writeCredentials } from "./credentials";

interface Circumstances {
  /** How the last session ended, while nobody is signed in. */
  ending?: "expired" | "chosen";
  /** A page to show on the way to wherever the person was heading. */
  via?: string;
}

export interface SessionState extends Circumstances {
  account: Account | null;
  signIn: (signedIn: SignedIn, options?: Pick<Circumstances, "via">) => Promise<void>;
  /** Signs out on this device, and leaves nothing of the account on it. */
  forget: () => Promise<void>;
  /** Catches up with a sign-in or sign-out made in another browser tab. */
  recheck: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function openSession(tools: AccountTools): Promise<SessionStore> {
  const inTurn = takeTurns();
  // The server may end a session just before the person does, and it must be wiped all the same.
  let lastAccount: Account | null = null;

  /** The stored credentials decide who is signed in; every change goes through them. */
  async function followCredentials({ ending, via }: Circumstances): Promise<void> {
    const accountId = (await readCredentials())?.accountId;
    const previous = store.getState().account;
    if (accountId === previous?.id) {
      if (via) store.setState({ via });
      return;
    }
    const onSessionEnded = (): void => void settle({ ending: "expired" });
    const account = accountId ? await openAccount(accountId, tools, onSessionEnded) : null;
    lastAccount = account ?? previous;
    store.setState({ account, via, ending: account ? undefined : ending });
    previous?.close();
  }

  const settle = (circumstances: Circumstances): Promise<void> =>
    inTurn(() => followCredentials(circumstances));

  const store: SessionStore = createStore<SessionState>(() => ({
    account: null,
    async signIn({ user, sessionToken, refreshToken }, options = {}) {
      await writeCredentials({ accountId: user.id, sessionToken, refreshToken });
      await settle(options);
    },
    forget: () =>
      inTurn(async () => {
        await lastAccount?.wipe();
        store.setState({ ending: undefined });
        await followCredentials({ ending: "chosen" });
      }),
    recheck: () => settle({ ending: "chosen" }),
  }));

  await settle({});
  return store;
}
