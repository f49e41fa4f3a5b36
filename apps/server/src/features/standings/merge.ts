import type { TeamWrite } from "../../team-lock/team-write";
import { reviewLineups } from "../lineups/review";
import { rebuildStandings } from "./rebuild";

interface Merge {
  /** The roster player, who takes the joiner's account. */
  keptId: string;
  /** The joiner's own membership, which locked matches go on naming. */
  mergedId: string;
}

/** A roster player has lineups of their own only if they once had an account; the joiner's win. */
async function moveLineups({ db }: TeamWrite, { keptId, mergedId }: Merge): Promise<void> {
  for (const table of ["lineups", "accepted_saves"] as const) {
    const joiners = db.selectFrom(table).select("event_id").where("membership_id", "=", mergedId);
    await db
      .deleteFrom(table)
      .where("membership_id", "=", keptId)
      .where("event_id", "in", joiners)
      .execute();
    await db
      .updateTable(table)
      .set({ membership_id: keptId })
      .where("membership_id", "=", mergedId)
      .execute();
  }
}

async function moveVotes({ db }: TeamWrite, { keptId, mergedId }: Merge): Promise<void> {
  const joiners = db.selectFrom("match_votes").select("event_id").where("voter_id", "=", mergedId);
  const dropOwn = db.deleteFrom("match_votes").where("voter_id", "=", keptId);
  await dropOwn.where("event_id", "in", joiners).execute();
  for (const column of ["voter_id", "candidate_id"] as const) {
    await db.updateTable("match_votes").set(column, keptId).where(column, "=", mergedId).execute();
  }
  await dropOwn.where("candidate_id", "=", keptId).execute();
}

/** Makes a joiner and the roster player whom they claimed one manager and one player. */
export async function mergeGameRecords(write: TeamWrite, merge: Merge): Promise<void> {
  const { db, team } = write;
  const { keptId, mergedId } = merge;
  await db
    .updateTable("member_merges")
    .set({ kept_id: keptId })
    .where("kept_id", "=", mergedId)
    .execute();
  await db.insertInto("member_merges").values({ merged_id: mergedId, kept_id: keptId }).execute();
  await moveLineups(write, merge);
  await moveVotes(write, merge);
  await reviewLineups(write);

  const seasons = await db
    .selectFrom("seasons")
    .select("id")
    .where("team_id", "=", team.id)
    .execute();
  for (const season of seasons) await rebuildStandings(write, season.id);
}
