import type { Reply } from "@fantamates/domain/contract/calls";
import type { ListedPlayer } from "@fantamates/domain/contract/roster/schemas";
import { averageOf } from "@fantamates/domain/rules/points";

import type { Database } from "../../db/tables";
import { lockingKickoff } from "../teams/settings-lock";
import { byName, MEMBER_COLUMNS } from "./queries";

export async function readRoster(db: Database, teamId: string): Promise<Reply<"listMembers">> {
  const rows = await db
    .selectFrom("memberships as m")
    .select(MEMBER_COLUMNS)
    .select((eb) => [
      "m.removed",
      // Those who were never away share one look-up.
      eb
        .case()
        .when("m.away", "=", "{}")
        .then(eb("m.joined_at", "<", lockingKickoff(eb.val(teamId))))
        .else(eb("m.joined_at", "<", lockingKickoff(eb.val(teamId), eb.ref("m.away"))))
        .end()
        .as("costLocked"),
    ])
    .where("m.team_id", "=", teamId)
    .orderBy("m.joined_at")
    .execute();

  const roster: Reply<"listMembers"> = { members: [], former: [] };
  for (const { removed, costLocked, ...member } of rows.sort(byName)) {
    if (member.active) roster.members.push({ ...member, costLocked: Boolean(costLocked) });
    // An account that was deleted, or linked to another player, leaves nobody to come back.
    else if (removed || member.hasAccount) roster.former.push({ ...member, removed });
  }
  return roster;
}

async function latestAverages(db: Database, teamId: string): Promise<Map<string, number | null>> {
  const rows = await db
    .selectFrom("standings")
    .innerJoin("seasons", "seasons.id", "standings.season_id")
    .distinctOn("membership_id")
    .select(["membership_id as id", "score_total as total", "matches_played as matches"])
    .where("seasons.team_id", "=", teamId)
    .where("matches_played", ">", 0)
    .orderBy("membership_id")
    .orderBy("seasons.started_at", "desc")
    .execute();
  return new Map(rows.map((row) => [row.id, averageOf(Number(row.total), row.matches)]));
}

export async function readPriceList(db: Database, teamId: string): Promise<ListedPlayer[]> {
  const [{ members }, averages] = await Promise.all([
    readRoster(db, teamId),
    latestAverages(db, teamId),
  ]);
  return members
    .filter((member) => !member.isStaff)
    .map((player) => ({ ...player, average: averages.get(player.id) ?? null }));
}
