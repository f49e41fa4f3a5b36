import type { TeamWrite } from "../../team-lock/team-write";

/** Locks every match whose kickoff has passed. Call it again after putting a kickoff in the past. */
export async function settleMatches({ db, team, now }: TeamWrite): Promise<void> {
  await db
    .updateTable("events")
    .set({ status: "locked", locked_at: now })
    .where("team_id", "=", team.id)
    .where("type", "=", "match")
    .where("status", "=", "scheduled")
    .where("starts_at", "<=", now)
    .execute();
}
