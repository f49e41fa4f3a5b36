export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

/** Where one account's tokens are kept. */
export interface TokenStore {
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens | null) => Promise<void>;
  /** Runs `task` while nothing else that shares the store, such as another browser tab, does. */
  exclusively: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function tokensInMemory(initial: Tokens | null = null): TokenStore {
  let held = initial;
  return {
    read: async () => held,
    write: async (tokens) => {
      held = tokens;
    },
    exclusively: (task) => task(),
  };
}
