import { z } from "zod";

import { ANSWERS } from "../../rules/availability";
import { EVENT_TYPES } from "../../rules/event-status";
import { EVENT_LENGTH_MINUTES } from "../../rules/event-times";
import { SERIES_SCOPES } from "../../rules/weekly-repeats";
import {
  calendarDate,
  id,
  instant,
  optionalLine,
  optionalNote,
  seasonQuery,
  wholeNumber,
} from "../fields";
import { member } from "../roster/member";
import type { SchemasFor } from "../route";
import { teamEvent } from "./event";
import type { eventsRoutes } from "./routes";

const eventFields = z.object({
  type: z.enum(EVENT_TYPES),
  startsAt: instant,
  lengthMinutes: wholeNumber(EVENT_LENGTH_MINUTES).optional(),
  meetAt: instant.nullish(),
  opponent: optionalLine,
  place: optionalLine,
  note: optionalNote,
  repeatWeeklyUntil: calendarDate
    .nullish()
    .describe("Adds a copy each week at the same local time, up to and including this date."),
});

const scope = z
  .enum(SERIES_SCOPES)
  .default("one")
  .describe("`following` takes in the later events of its weekly repeat.");

const ownPart = {
  answer: z.enum(ANSWERS).nullable(),
  calledUp: z.boolean().nullable().describe("Null until there is a call-up."),
};

const calendarEntry = teamEvent.extend({ ...ownPart, inCount: z.number() });
export type CalendarEntry = z.infer<typeof calendarEntry>;

export const invitee = member
  .pick({ id: true, name: true, avatarUrl: true, role: true, isStaff: true })
  .extend({
    answer: z.enum(ANSWERS).nullable(),
    reason: z.string().nullable().describe("Null unless the caller is an admin or this member."),
    calledUp: z.boolean(),
  });
export type Invitee = z.infer<typeof invitee>;

const eventDetail = teamEvent.extend({
  following: z.number().describe("How many later events its weekly repeat has."),
  invitees: z.array(invitee).describe("The active members, by name."),
});
export type EventDetail = z.infer<typeof eventDetail>;

const eventRecords = z.object({
  lineups: z.number(),
  ratings: z.number(),
  callups: z.number(),
  formations: z.number(),
  attendance: z.number(),
  answers: z.number(),
});
export type EventRecords = z.infer<typeof eventRecords>;

export const eventsSchemas = {
  listEvents: {
    summary: "A season's matches and trainings by start, with the caller's answer and call-up.",
    query: seasonQuery,
    reply: z.object({ events: z.array(calendarEntry) }),
  },
  createEvent: {
    summary: "Adds a match or a training, once or weekly, and answers with the first.",
    body: eventFields.extend({
      id: id.optional().describe("The caller's own uuid. Sending it again adds nothing."),
    }),
    reply: teamEvent,
  },
  getEvent: {
    summary: "An event with everyone's answer and call-up.",
    reply: eventDetail,
  },
  updateEvent: {
    summary: "Changes the fields given. A meeting time that is not given moves with the start.",
    body: eventFields.partial().extend({
      status: z.enum(["cancelled", "scheduled"]).optional().describe("Cancels or restores."),
      scope,
    }),
    reply: teamEvent,
  },
  deleteEvent: {
    summary: "Deletes an event and all that was recorded for it.",
    query: z.object({ scope }),
  },
  countEventRecords: {
    summary: "What deleting an event would take with it.",
    query: z.object({ scope }),
    reply: eventRecords,
  },
} satisfies SchemasFor<typeof eventsRoutes>;
