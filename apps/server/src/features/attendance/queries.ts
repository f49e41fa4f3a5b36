import { ApiError } from "@fantamates/domain/contract/api-error";
import type { AttendanceSheet, Attendee } from "@fantamates/domain/contract/attendance/schemas";

import type { Database } from "../../db/tables";
import { PERSON_COLUMNS } from "../desk/people";
import { requireEvent } from "../events/stored-event";
import { isTraining, wasNotInTeam } from "./training-counts";

export async function requireTraining(
  db: Database,
  teamId: string,
  eventId: string,
): Promise<AttendanceSheet["training"]> {
  const { id, type, status, place, startsAt } = await requireEvent(db, teamId, eventId);
  if (type !== "training") throw new ApiError("attendance_needs_training");
  return { id, place, startsAt: startsAt.toISOString(), cancelled: status === "cancelled" };
}

/** The roster, and whoever has left since their attendance was recorded. */
export function listAttendees(db: Database, eventId: string): Promise<Attendee[]> {
  return db
    .selectFrom("events as training")
    .innerJoin("memberships as m", "m.team_id", "training.team_id")
    .leftJoin("attendance", (join) =>
      join
        .onRef("attendance.event_id", "=", "training.id")
        .onRef("attendance.membership_id", "=", "m.id"),
    )
    .leftJoin("availability", (join) =>
      join
        .onRef("availability.event_id", "=", "training.id")
        .onRef("availability.membership_id", "=", "m.id"),
    )
    .select(PERSON_COLUMNS)
    .select((eb) => [
      "attendance.present",
      "availability.answer",
      eb
        .and([eb.ref("m.active"), wasNotInTeam(eb.ref("m.joined_at"), eb.ref("m.away"))])
        .$castTo<boolean>()
        .as("joinedLater"),
    ])
    .where("training.id", "=", eventId)
    .where((eb) => eb("m.active", "=", true).or("attendance.present", "is not", null))
    .execute();
}

interface AttendanceRecord {
  startsAt: Date;
  name: string;
  present: boolean;
}

export function listAttendanceRecords(
  db: Database,
  teamId: string,
  seasonId: string,
): Promise<AttendanceRecord[]> {
  return db
    .selectFrom("attendance")
    .innerJoin("events as training", "training.id", "attendance.event_id")
    .innerJoin("memberships as m", "m.id", "attendance.membership_id")
    .select(["training.starts_at as startsAt", "m.name", "attendance.present"])
    .where("training.team_id", "=", teamId)
    .where("training.season_id", "=", seasonId)
    .where(isTraining)
    .orderBy("training.starts_at")
    .orderBy("m.name")
    .execute();
}
