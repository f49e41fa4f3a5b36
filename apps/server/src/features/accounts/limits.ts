import { ApiError } from "@fantamates/domain/contract/api-error";

import type { RateLimit, Throttle } from "../../http/throttle";

const HOUR = 60;
const DAY = 24 * HOUR;

// A network's limits leave room for a whole club on one Wi-Fi. The tight ones pair a network with
// an address, so that a stranger uses up only their own tries.
export const ACCOUNT_LIMITS = {
  registrationsFromNetwork: { name: "register", tries: 300, minutes: 10 },
  failuresFromNetwork: { name: "sign-in", tries: 300, minutes: 10 },
  wrongPasswordsFromNetworkForAddress: { name: "password-pair", tries: 10, minutes: 10 },
  wrongPasswordsForAddress: { name: "password", tries: 100, minutes: HOUR },
  linksFromNetwork: { name: "link-network", tries: 150, minutes: 10 },
  linksFromNetworkToAddress: { name: "link-pair", tries: 5, minutes: HOUR },
  dailyLinksFromNetworkToAddress: { name: "link-pair-daily", tries: 10, minutes: DAY },
  linksToAddress: { name: "link", tries: 15, minutes: DAY },
  confirmationsFromAccount: { name: "confirmation-account", tries: 5, minutes: HOUR },
  confirmationsToAddress: { name: "confirmation", tries: 10, minutes: DAY },
} satisfies Record<string, RateLimit>;

/** Counts one try, for a limit that holds mail back instead of refusing the call. */
export async function isWithin(
  throttle: Throttle,
  limit: RateLimit,
  key: string,
): Promise<boolean> {
  try {
    await throttle.spend(limit, key);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Tries are counted before the attempt, so that guesses sent all at once cannot outrun a limit. */
export async function limitFailures<Result>(
  throttle: Throttle,
  counters: [RateLimit, key: string][],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const [limit, key] of counters) await throttle.spend(limit, key);
  const result = await attempt();
  for (const [limit, key] of counters) await throttle.refund(limit, key);
  return result;
}
