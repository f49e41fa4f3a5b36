import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Language } from "@fantamates/domain/rules/languages";

import type { Database } from "../../db/tables";
import { digestOf, newSecret } from "../../secrets";

interface FeedOwner {
  teamId: string;
  userId: string;
}

export async function hasFeed(db: Database, { teamId, userId }: FeedOwner): Promise<boolean> {
  const feed = await db
    .selectFrom("calendar_feeds")
    .select("team_id")
    .where((eb) => eb.and({ team_id: teamId, user_id: userId }))
    .executeTakeFirst();
  return feed !== undefined;
}

/** Returns the new token, which replaces the owner's last. */
export async function issueFeed(
  db: Database,
  { teamId, userId }: FeedOwner,
  language: Language,
): Promise<string> {
  const token = newSecret();
  const feed = { token_hash: digestOf(token), language };
  await db
    .insertInto("calendar_feeds")
    .values({ team_id: teamId, user_id: userId, ...feed })
    .onConflict((conflict) => conflict.columns(["team_id", "user_id"]).doUpdateSet(feed))
    .execute();
  return token;
}

export async function revokeFeed(db: Database, { teamId, userId }: FeedOwner): Promise<void> {
  await db
    .deleteFrom("calendar_feeds")
    .where((eb) => eb.and({ team_id: teamId, user_id: userId }))
    .execute();
}

export function requireFeed(
  db: Database,
  token: string,
): Promise<{ teamId: string; language: Language }> {
  return db
    .selectFrom("calendar_feeds as feed")
    .innerJoin("memberships as m", (join) =>
      join.onRef("m.team_id", "=", "feed.team_id").onRef("m.user_id", "=", "feed.user_id"),
    )
    .select(["feed.team_id as teamId", "feed.language"])
    .where("feed.token_hash", "=", digestOf(token))
    .where("m.active", "=", true)
    .executeTakeFirstOrThrow(() => new ApiError("feed_not_found"));
}
