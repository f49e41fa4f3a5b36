import { z } from "zod";

import { ANSWERS } from "../../rules/availability";
import { LIMITS } from "../../rules/limits";
import { person } from "../desk/person";
import { id, onePerMember, seasonQuery } from "../fields";
import type { SchemasFor } from "../route";
import type { attendanceRoutes } from "./routes";

const training = z.object({ id, startsAt: z.string(), place: z.string().nullable() });

const attendee = person.extend({
  present: z.boolean().nullable().describe("Null until it is recorded."),
  answer: z.enum(ANSWERS).nullable(),
  joinedLater: z
    .boolean()
    .describe("The training was already past when they joined, or came back."),
});
export type Attendee = z.infer<typeof attendee>;

const attendanceSheet = z.object({
  training: training.extend({ cancelled: z.boolean() }),
  members: z.array(attendee),
});
export type AttendanceSheet = z.infer<typeof attendanceSheet>;

const seasonAttendance = z.object({
  members: z.array(person.extend({ attended: z.number(), held: z.number() })),
  trainings: z
    .array(training.extend({ present: z.number(), recorded: z.number() }))
    .describe("Those held, the latest first."),
  next: training.nullable(),
});
export type SeasonAttendance = z.infer<typeof seasonAttendance>;

export const attendanceSchemas = {
  getSeasonAttendance: {
    summary: "Who comes to training in a season, and how many came each time.",
    query: seasonQuery,
    reply: seasonAttendance,
  },
  getAttendance: {
    summary: "A training's attendance, beside what each member had answered.",
    reply: attendanceSheet,
  },
  saveAttendance: {
    summary: "Marks the members named as present or absent, and leaves the others as they are.",
    body: z.object({
      entries: onePerMember(
        z.object({ memberId: id, present: z.boolean() }),
        2 * LIMITS.activeMembers,
      ),
    }),
  },
  clearAttendance: { summary: "Takes a training back to having no attendance recorded." },
} satisfies SchemasFor<typeof attendanceRoutes>;
