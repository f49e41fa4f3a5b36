import type { TeamWrite } from "../../team-lock/team-write";
import { reviewLineups } from "../lineups/review";
import { rebuildStandings } from "../standings/rebuild";
import { type Merge, moveEventRows } from "./merges";

async function moveVotes({ db }: TeamWrite, { playerId, joinerId }: Merge): Promise<void> {
  const joiners = db.selectFrom("match_votes").select("event_id").where("voter_id", "=", joinerId);
  const dropOwn = db.deleteFrom("match_votes").where("voter_id", "=", playerId);
  await dropOwn.where("event_id", "in", joiners).execute();
  for (const column of ["voter_id", "candidate_id"] as const) {
    await db
      .updateTable("match_votes")
      .set(column, playerId)
      .where(column, "=", joinerId)
      .execute();
  }
  await dropOwn.where("candidate_id", "=", playerId).execute();
}

/** Makes a joiner and the roster player whom they claimed one manager and one player. */
export async function mergeGameRecords(write: TeamWrite, merge: Merge): Promise<void> {
  const { db, team } = write;
  const { playerId, joinerId } = merge;
  await db
    .updateTable("member_merges")
    .set({ kept_id: playerId })
    .where("kept_id", "=", joinerId)
    .execute();
  await db.insertInto("member_merges").values({ merged_id: joinerId, kept_id: playerId }).execute();
  await moveEventRows(db, "lineups", merge);
  await moveEventRows(db, "accepted_saves", merge);
  await moveVotes(write, merge);
  await reviewLineups(write);

  const seasons = await db
    .selectFrom("seasons")
    .select("id")
    .where("team_id", "=", team.id)
    .execute();
  for (const season of seasons) await rebuildStandings(write, season.id);
}
