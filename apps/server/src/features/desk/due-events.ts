import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import { addDays } from "date-fns/addDays";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { listUnratedMatches, pendingEvents } from "../events/pending-events";

const CALLUP_DAYS_AHEAD = 7;
// Past this, nobody remembers who came.
const ATTENDANCE_DAYS_BACK = 14;

type DueEvents = Pick<Todos, "matchesToRate" | "callupsToSend" | "trainingsToRecord">;

export async function findDueEvents(
  db: Database,
  { teamId, now }: MemberCaller,
): Promise<DueEvents> {
  const open = pendingEvents(db, teamId);
  const attendanceTaken = db
    .selectFrom("attendance")
    .innerJoin("events", "events.id", "attendance.event_id")
    .select("events.id")
    .where("events.team_id", "=", teamId);

  return {
    matchesToRate: await listUnratedMatches(db, teamId, now),
    callupsToSend: await open
      .where("e.type", "=", "match")
      .leftJoin("callups", "callups.event_id", "e.id")
      .where("callups.event_id", "is", null)
      .where("e.starts_at", ">", now)
      .where("e.starts_at", "<=", addDays(now, CALLUP_DAYS_AHEAD))
      .execute(),
    trainingsToRecord: await open
      .leftJoin("attendance", "attendance.event_id", "e.id")
      .where("attendance.event_id", "is", null)
      .where("e.type", "=", "training")
      .where((eb) => eb.between("e.starts_at", addDays(now, -ATTENDANCE_DAYS_BACK), now))
      .where((eb) => eb.exists(attendanceTaken))
      .execute(),
  };
}
