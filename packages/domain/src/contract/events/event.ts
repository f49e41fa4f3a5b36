import { z } from "zod";

import { EVENT_STATUSES, EVENT_TYPES } from "../../rules/event-status";
import { id } from "../fields";

export const teamEvent = z.object({
  id,
  type: z.enum(EVENT_TYPES),
  status: z.enum(EVENT_STATUSES).describe("A training is only ever scheduled or cancelled."),
  startsAt: z.string(),
  lengthMinutes: z.number(),
  meetAt: z.string().nullable(),
  opponent: z.string().nullable(),
  place: z.string().nullable(),
  note: z.string().nullable(),
  seriesId: id.nullable().describe("Shared by the events of one weekly repeat."),
});
export type TeamEvent = z.infer<typeof teamEvent>;

export const eventBrief = teamEvent.pick({ id: true, startsAt: true, opponent: true });
export type EventBrief = z.infer<typeof eventBrief>;
