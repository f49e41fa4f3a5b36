import { ApiError } from "@fantamates/domain/contract/api-error";
import type { TeamSetup } from "@fantamates/domain/contract/teams/schemas";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import type { TeamWrite } from "../../team-lock/team-write";
import { listUnratedMatches } from "../events/pending-events";
import { pickablePlayers } from "./game-queries";

export async function requireMatchesRated({ db, team, now }: TeamWrite): Promise<void> {
  const matches = await listUnratedMatches(db, team.id, now);
  if (matches.length > 0) throw new ApiError("match_awaits_ratings", { matches });
}

export async function readTeamSetup(
  db: Database,
  { teamId, seasonId, now }: MemberCaller,
): Promise<TeamSetup> {
  const [players, events, unratedMatches, accounts] = await Promise.all([
    pickablePlayers(db, teamId).execute(),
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
    db
      .selectFrom("memberships")
      .select("id")
      .where("team_id", "=", teamId)
      .where("active", "=", true)
      .where("user_id", "is not", null)
      .limit(2)
      .execute(),
  ]);
  return {
    players,
    hasMatch: Number(events.matches) > 0,
    hasTeammates: accounts.length > 1,
    upcomingEvents: Number(events.upcoming),
    unratedMatches,
  };
}
