import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { setExemptions } from "../desk/exemptions";
import { fromStored, toStored } from "../formations/stored-items";
import type { Merge } from "./merges";

async function mergeFees(db: Database, { joinerId, playerId }: Merge): Promise<void> {
  const fees = await db
    .selectFrom("fees")
    .selectAll()
    .where("membership_id", "=", joinerId)
    .execute();
  for (const { id, ...fee } of fees) {
    const kept = await db
      .insertInto("fees")
      .values({ ...fee, membership_id: playerId })
      .onConflict((conflict) =>
        conflict.columns(["membership_id", "season_id"]).doUpdateSet((eb) => ({
          amount_due: eb.fn.coalesce("fees.amount_due", "excluded.amount_due"),
        })),
      )
      .returning("id")
      .executeTakeFirstOrThrow();
    await db
      .updateTable("fee_payments")
      .set({ fee_id: kept.id })
      .where("fee_id", "=", id)
      .execute();
  }
  await db.deleteFrom("fees").where("membership_id", "=", joinerId).execute();
}

async function mergeAttendance(db: Database, { joinerId, playerId }: Merge): Promise<void> {
  const records = await db
    .deleteFrom("attendance")
    .where("membership_id", "=", joinerId)
    .returningAll()
    .execute();
  if (records.length === 0) return;
  await db
    .insertInto("attendance")
    .values(records.map((record) => ({ ...record, membership_id: playerId })))
    .onConflict((conflict) =>
      conflict
        .columns(["event_id", "membership_id"])
        .doUpdateSet({ present: true })
        .where("excluded.present", "=", true),
    )
    .execute();
}

async function mergeExemptions(write: TeamWrite, { joinerId, playerId }: Merge): Promise<void> {
  const moved = await write.db
    .deleteFrom("exemptions")
    .where("membership_id", "=", joinerId)
    .returningAll()
    .executeTakeFirst();
  if (moved?.fees) await setExemptions(write, playerId, { fees: true });
  if (moved?.medical) await setExemptions(write, playerId, { medical: true });
}

async function mergeFormations(
  { db, team }: TeamWrite,
  { joinerId, playerId }: Merge,
): Promise<void> {
  const formations = await db
    .selectFrom("trial_formations as f")
    .innerJoin("events", "events.id", "f.event_id")
    .select(["f.id", "f.items"])
    .where("events.team_id", "=", team.id)
    // A match that has kicked off keeps its call-ups, and so its formations, as they were.
    .where("events.locked_at", "is", null)
    .execute();

  for (const { id, items } of formations) {
    const placings = fromStored(items);
    const joiner = placings.find(({ memberId }) => memberId === joinerId);
    const player = placings.find(({ memberId }) => memberId === playerId);
    if (!joiner) continue;
    const dropped = player && player.position !== "SUB" ? joiner : player;
    const merged = placings
      .filter((placing) => placing !== dropped)
      .map((placing) => (placing === joiner ? { ...placing, memberId: playerId } : placing));
    await db
      .updateTable("trial_formations")
      .set({ items: toStored(merged) })
      .where("id", "=", id)
      .execute();
  }
}

/** For a confirmed claim: what was recorded of the joiner becomes the roster player's. */
export async function mergeClubRecords(write: TeamWrite, merge: Merge): Promise<void> {
  await mergeFees(write.db, merge);
  await mergeAttendance(write.db, merge);
  await mergeExemptions(write, merge);
  await mergeFormations(write, merge);
  for (const table of ["medical_checks", "desk_receipts"] as const) {
    await write.db
      .updateTable(table)
      .set({ membership_id: merge.playerId })
      .where("membership_id", "=", merge.joinerId)
      .execute();
  }
}
