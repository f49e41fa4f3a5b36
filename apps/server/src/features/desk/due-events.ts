import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import { addDays } from "date-fns/addDays";

import { isoInstant } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";

const CALLUP_DAYS_AHEAD = 7;
// Past this, nobody remembers who came.
const ATTENDANCE_DAYS_BACK = 14;

type DueEvents = Pick<Todos, "matchesToRate" | "callupsToSend" | "trainingsToRecord">;

export async function findDueEvents(
  db: Database,
  { teamId, now }: MemberCaller,
): Promise<DueEvents> {
  const open = db
    .selectFrom("events as e")
    .select((eb) => ["e.id", "e.opponent", isoInstant(eb.ref("e.starts_at")).as("startsAt")])
    .where("e.team_id", "=", teamId)
    .where("e.status", "in", ["scheduled", "locked"])
    .orderBy("e.starts_at");
  const matches = open.where("e.type", "=", "match");
  const attendanceTaken = db
    .selectFrom("attendance")
    .innerJoin("events", "events.id", "attendance.event_id")
    .select("events.id")
    .where("events.team_id", "=", teamId);

  return {
    matchesToRate: await matches.where("e.starts_at", "<=", now).execute(),
    callupsToSend: await matches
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
