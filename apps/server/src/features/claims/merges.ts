import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";

export interface Merge {
  /** The joiner's own membership, which locked matches go on naming. */
  joinerId: string;
  /** The roster player, who takes the joiner's account. */
  playerId: string;
}

/** Says who each of these members is now, since a claim gives its joiner another id. */
export async function currentIds(
  db: Database,
  memberIds: readonly string[],
): Promise<(memberId: string) => string> {
  const merges = await db
    .selectFrom("member_merges")
    .select(["merged_id", "kept_id"])
    .where("merged_id", "=", anyOf(memberIds))
    .execute();
  const kept = new Map(merges.map((merge) => [merge.merged_id, merge.kept_id]));
  return (memberId) => kept.get(memberId) ?? memberId;
}

/** Gives the player what the joiner entered for each event, in place of their own for it. */
export async function moveEventRows(
  db: Database,
  table: "availability" | "lineups" | "accepted_saves",
  { joinerId, playerId }: Merge,
): Promise<void> {
  const joiners = db.selectFrom(table).select("event_id").where("membership_id", "=", joinerId);
  await db
    .deleteFrom(table)
    .where("membership_id", "=", playerId)
    .where("event_id", "in", joiners)
    .execute();
  await db
    .updateTable(table)
    .set({ membership_id: playerId })
    .where("membership_id", "=", joinerId)
    .execute();
}
