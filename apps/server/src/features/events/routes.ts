import type { eventsRoutes } from "@fantamates/domain/contract/events/routes";

import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { createEvent } from "./create-event";
import { deleteEvent, recordsLostWith } from "./delete-event";
import { listCalendar, readEvent } from "./queries";
import { presentEvent } from "./stored-event";
import { updateEvent } from "./update-event";

export const eventsHandlers: Handlers<typeof eventsRoutes> = {
  listEvents: async ({ services, caller, query }) => ({
    events: await listCalendar(services.db, caller, query.seasonId ?? caller.seasonId),
  }),
  getEvent: ({ services, caller, params }) => readEvent(services.db, caller, params.eventId),
  createEvent: (call) =>
    writeTeam(call, async (write) => presentEvent(await createEvent(write, call.body), write.now)),
  updateEvent: (call) =>
    writeTeam(call, async (write) =>
      presentEvent(await updateEvent(write, call.params.eventId, call.body), write.now),
    ),
  deleteEvent: (call) =>
    writeTeam(call, (write) => deleteEvent(write, { ...call.params, ...call.query })),
  countEventRecords: ({ services, caller, params, query }) =>
    recordsLostWith(services.db, caller.teamId, { ...params, ...query }),
};
