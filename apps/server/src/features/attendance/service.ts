import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";

import { excluded } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import { currentIds } from "../claims/merges";
import { requireMembers } from "../roster/queries";
import { requireTraining } from "./queries";

export async function saveAttendance(
  { db, team }: TeamWrite,
  eventId: string,
  { entries }: Body<"saveAttendance">,
): Promise<void> {
  const { cancelled } = await requireTraining(db, team.id, eventId);
  if (cancelled) throw new ApiError("attendance_training_cancelled");
  if (entries.length === 0) return;

  const named = entries.map(({ memberId }) => memberId);
  await requireMembers(db, team.id, named, { former: true });

  // A list ticked offline may name someone by both of the ids that a claim has since made one.
  const currentId = await currentIds(db, named);
  const came = new Set(
    entries.filter(({ present }) => present).map(({ memberId }) => currentId(memberId)),
  );
  const rows = [...new Set(named.map(currentId))].map((memberId) => ({
    event_id: eventId,
    membership_id: memberId,
    present: came.has(memberId),
  }));
  await db
    .insertInto("attendance")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["event_id", "membership_id"]).doUpdateSet(excluded(["present"])),
    )
    .execute();
}

export async function clearAttendance({ db, team }: TeamWrite, eventId: string): Promise<void> {
  await requireTraining(db, team.id, eventId);
  await db.deleteFrom("attendance").where("event_id", "=", eventId).execute();
}
