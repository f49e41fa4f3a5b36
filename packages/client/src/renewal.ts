import { ApiError } from "@fantamates/domain/contract/api-error";
import { errorStatuses } from "@fantamates/domain/contract/errors";

import type { Tokens, TokenStore } from "./tokens";

interface RenewalOptions {
  store: TokenStore;
  refresh: (refreshToken: string) => Promise<Tokens>;
  onSessionEnded?: () => void;
}

/** Runs an attempt, and once more with a refreshed session if the server refused the token. */
type WithRenewal = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

export function createRenewal({ store, refresh, onSessionEnded }: RenewalOptions): WithRenewal {
  let running: Promise<boolean> | undefined;

  /** Whether another call, or another tab, has refreshed since these tokens were read. */
  async function hasMovedOn(used: Tokens | null): Promise<boolean> {
    const held = await store.read();
    return held !== null && held.sessionToken !== used?.sessionToken;
  }

  async function renew(refused: Tokens | null): Promise<boolean> {
    if (await hasMovedOn(refused)) return true;
    const held = await store.read();
    if (!held) return false;
    try {
      const { sessionToken, refreshToken } = await refresh(held.refreshToken);
      // Signing out while the refresh was under way must not be undone by it.
      if (!(await store.read())) return false;
      await store.write({ sessionToken, refreshToken });
      return true;
    } catch (error) {
      // Only the server's own refusal ends a session: never a lack of signal, never a fault.
      if (!(error instanceof ApiError && errorStatuses[error.code] === 401)) throw error;
      await store.write(null);
      return false;
    }
  }

  return async (attempt) => {
    const used = await store.read();
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "unauthorized")) throw error;
      if (await hasMovedOn(used)) return attempt();
      running ??= store.exclusively(() => renew(used)).finally(() => (running = undefined));
      if (await running) return attempt();
      onSessionEnded?.();
      throw error;
    }
  };
}
