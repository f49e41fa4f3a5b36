import { ApiError } from "@fantamates/domain/contract/api-error";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";

import type { Id } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";

export interface SeasonKey<Value = string> {
  teamId: Value;
  seasonId: Value;
}

/** The season that a call names, or else the current one. */
export function seasonAsked({
  caller,
  query,
}: {
  caller: MemberCaller;
  query: { seasonId?: string };
}): SeasonKey {
  return { teamId: caller.teamId, seasonId: query.seasonId ?? caller.seasonId };
}

/** No row unless the season is this team's, which scopes whatever is selected beside it. */
export function teamSeason(
  db: Database,
  { teamId, seasonId }: SeasonKey<Id>,
): SelectQueryBuilder<Tables & { season: Tables["seasons"] }, "season", object> {
  return db
    .selectFrom("seasons as season")
    .where("season.id", "=", seasonId)
    .where("season.team_id", "=", teamId);
}

export async function requireSeason(db: Database, key: SeasonKey): Promise<void> {
  await teamSeason(db, key)
    .select("id")
    .executeTakeFirstOrThrow(() => new ApiError("not_found"));
}

/** When the season after `seasons as season` started; null for the current one. */
export const seasonEnd: RawBuilder<Date | null> = sql`(
  select min(later.started_at) from seasons as later
  where later.team_id = season.team_id and later.started_at > season.started_at)`;

/** Whether `memberships as m` joined before `seasons as season` was over. */
export const joinedInTime = sql<boolean>`m.joined_at < coalesce(${seasonEnd}, 'infinity')`;
