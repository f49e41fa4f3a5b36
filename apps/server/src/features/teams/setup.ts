import { ApiError } from "@fantamates/domain/contract/api-error";
import type { TeamSetup, UnratedMatch } from "@fantamates/domain/contract/teams/schemas";

import { isoInstant } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import type { TeamWrite } from "../../team-lock/team-write";

function listUnratedMatches(db: Database, teamId: string, now: Date): Promise<UnratedMatch[]> {
  return db
    .selectFrom("events")
    .select((eb) => ["id", isoInstant(eb.ref("starts_at")).as("startsAt"), "opponent"])
    .where("team_id", "=", teamId)
    .where("type", "=", "match")
    .where("status", "in", ["scheduled", "locked"])
    .where("starts_at", "<=", now)
    .orderBy("starts_at")
    .execute();
}

export async function requireMatchesRated({ db, team, now }: TeamWrite): Promise<void> {
  const matches = await listUnratedMatches(db, team.id, now);
  if (matches.length > 0) throw new ApiError("match_awaits_ratings", { matches });
}

export async function readTeamSetup(
  db: Database,
  { teamId, seasonId, now }: MemberCaller,
): Promise<TeamSetup> {
  const [players, events, unratedMatches] = await Promise.all([
    db
      .selectFrom("memberships")
      .select(["id", "role", "cost"])
      .where("team_id", "=", teamId)
      .where("active", "=", true)
      .where("is_staff", "=", false)
      .execute(),
    db
      .selectFrom("events")
      .select(({ fn }) => [
        fn.countAll().filterWhere("starts_at", ">", now).as("upcoming"),
        fn
          .countAll()
          .filterWhere("type", "=", "match")
          .filterWhere("status", "!=", "cancelled")
          .as("matches"),
      ])
      .where("season_id", "=", seasonId)
      .executeTakeFirstOrThrow(),
    listUnratedMatches(db, teamId, now),
  ]);
  return {
    players,
    hasMatch: Number(events.matches) > 0,
    upcomingEvents: Number(events.upcoming),
    unratedMatches,
  };
}
