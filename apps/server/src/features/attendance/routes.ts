import type { attendanceRoutes } from "@fantamates/domain/contract/attendance/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { byName } from "../roster/queries";
import { listAttendees, requireTraining } from "./queries";
import { readSeasonAttendance } from "./season";
import { clearAttendance, saveAttendance } from "./service";

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
  getSeasonAttendance: ({ services: { db }, caller, query }) =>
    readSeasonAttendance(db, caller.teamId, query.seasonId ?? caller.seasonId),

  getAttendance: async ({ services: { db }, caller, params: { eventId } }) => ({
    training: await requireTraining(db, caller.teamId, eventId),
    members: (await listAttendees(db, eventId)).sort(byName),
  }),

  saveAttendance: (call) =>
    writeTeam(call, (write) => saveAttendance(write, call.params.eventId, call.body)),

  clearAttendance: (call) =>
    writeTeam(call, (write) => clearAttendance(write, call.params.eventId)),
};
