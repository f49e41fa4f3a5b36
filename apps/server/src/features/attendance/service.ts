import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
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

  await db
    .insertInto("attendance")
    .values(
      entries.map(({ memberId, present }) => ({
        event_id: eventId,
        membership_id: memberId,
        present,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(["event_id", "membership_id"])
        .doUpdateSet((eb) => ({ present: eb.ref("excluded.present") })),
    )
    .execute();
}

export async function clearAttendance({ db, team }: TeamWrite, eventId: string): Promise<void> {
  await requireTraining(db, team.id, eventId);
  await db.deleteFrom("attendance").where("event_id", "=", eventId).execute();
}
