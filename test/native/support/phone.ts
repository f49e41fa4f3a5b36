/** What the mocked native modules keep, for tests to look at and to drive. */
export const keychain = new Map<string, string>();
export const networkListeners = new Set<(state: object) => void>();
