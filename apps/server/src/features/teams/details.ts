import type { Body } from "@fantamates/domain/contract/calls";

import { rememberDeleted } from "../../db/deleted-ids";
import type { TeamWrite } from "../../team-lock/team-write";
import { relabelFees } from "../fees/currency";
import { announceChange, WHOLE_TEAM } from "../live/team-change";
import { renameSeason } from "../seasons/service";

export async function updateDetails(write: TeamWrite, change: Body<"updateTeam">): Promise<void> {
  const { db, team } = write;
  const { name, timeZone, currency } = { ...team, ...change };
  await db
    .updateTable("teams")
    .set({ name, time_zone: timeZone, currency })
    .where("id", "=", team.id)
    .execute();
  if (change.season !== undefined) await renameSeason(write, change.season);
  if (currency !== team.currency) await relabelFees(write, currency, change.relabelFees ?? false);
}

export async function deleteTeam({ db, team, actorId }: TeamWrite): Promise<void> {
  const members = await db
    .selectFrom("memberships")
    .select("user_id as userId")
    .where("team_id", "=", team.id)
    .where("active", "=", true)
    .execute();
  for (const { userId } of members) {
    if (userId) await announceChange(db, { teamId: team.id, actorId, userId, ...WHOLE_TEAM });
  }
  await db.deleteFrom("teams").where("id", "=", team.id).execute();
  await rememberDeleted(db, [team.id]);
}
