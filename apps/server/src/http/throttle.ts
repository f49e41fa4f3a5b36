import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { digestOf } from "../secrets";

export interface RateLimit {
  name: string;
  tries: number;
  minutes: number;
}

/** Each call takes a connection of its own, so never make one inside a transaction. */
export interface Throttle {
  /** Counts one try, and refuses it past the limit. */
  spend(limit: RateLimit, key: string): Promise<void>;
  /** Gives a try back, for limits that count only failures. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

export function createThrottle(pool: Pool): Throttle {
  const limiterFor = ({ name, tries, minutes }: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: tries,
      duration: minutes * 60,
    });
  const anonymous = (key: string): string => digestOf(key).toString("base64url");

  return {
    async spend(limit, key) {
      try {
        await limiterFor(limit).consume(anonymous(key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfter = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        throw new ApiError("rate_limited", {
          limit: limit.tries,
          retryAfter,
          minutes: Math.ceil(retryAfter / 60),
        });
      }
    },
    async refund(limit, key) {
      await limiterFor(limit).reward(anonymous(key));
    },
  };
}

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
