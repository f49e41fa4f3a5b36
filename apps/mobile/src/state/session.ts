import { useStore } from "zustand";

import { useRuntime } from "./runtime";
import type { SessionState } from "./session-store";

interface Session extends Pick<SessionState, "signIn" | "forget"> {
  isSignedIn: boolean;
  /** The server ended the last session. Its unsent work waits for the same account to return. */
  hasExpired: boolean;
}

export function useSession(): Session {
  const { account, ending, signIn, forget } = useStore(useRuntime().session);
  return { isSignedIn: account !== null, hasExpired: ending === "expired", signIn, forget };
}
