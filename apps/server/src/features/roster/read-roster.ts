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
      eb("m.joined_at", "<", lockingKickoff(eb.val(teamId))).as("costLocked"),
    ])
    .where("m.team_id", "=", teamId)
    .orderBy("m.joined_at")
    .execute();

  const roster: Reply<"listMembers"> = { members: [], former: [] };
  for (const { removed, costLocked, ...member } of rows.sort(byName)) {
    if (member.active) roster.members.push({ ...member, costLocked: Boolean(costLocked) });
    else roster.former.push({ ...member, removed });
  }
  return roster;
}

async function latestAverages(db: Database, teamId: string): Promise<Map<string, number | null>> {
  const rows = await db
    .selectFrom("ratings as r")
    .innerJoin("events as e", "e.id", "r.event_id")
    .innerJoin("seasons as s", "s.id", "e.season_id")
    .distinctOn("r.membership_id")
    .select((eb) => [
      "r.membership_id as id",
      eb.fn.sum("r.fanta_score").as("total"),
      eb.fn.countAll().as("matches"),
    ])
    .where("e.team_id", "=", teamId)
    .where("e.status", "=", "scored")
    .where("r.played", "=", true)
    .groupBy(["r.membership_id", "s.id"])
    .orderBy("r.membership_id")
    .orderBy("s.started_at", "desc")
    .execute();
  return new Map(rows.map((row) => [row.id, averageOf(Number(row.total), Number(row.matches))]));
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
