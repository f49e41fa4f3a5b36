import { z } from "zod";

import { EVENT_TYPES } from "../../rules/event-status";
import {
  DATE_ORDERS,
  ENTRY_KINDS,
  FIXTURE_FIELDS,
  ROSTER_FIELDS,
} from "../../rules/imports/fields";
import { FIXTURE_STANDINGS } from "../../rules/imports/known-fixtures";
import { PLAYER_STANDINGS } from "../../rules/imports/known-players";
import { IMPORT_PROBLEMS } from "../../rules/imports/problems";
import { LIMITS } from "../../rules/limits";
import { cost, id, instant, line, optionalLine, personName, role } from "../fields";
import type { SchemasFor } from "../route";
import type { importsRoutes } from "./routes";

const fileQuery = z.object({
  filename: z.string().max(1000).optional(),
  sheet: z.string().max(LIMITS.shortText).optional().describe("Which sheet of a workbook to read."),
});

const columnList = z
  .string()
  .max(5000)
  .describe("What each column holds, with commas between; a blank ignores a column.")
  .transform((list) => list.split(",").map((field) => field || null));

const column = z.object({ header: z.string(), sample: z.string() });
const sheets = { sheet: z.string(), sheets: z.array(z.string()) };

const importProblem = z.object({
  row: z.number().nullable().describe("Null when it concerns the whole file."),
  code: z.enum(IMPORT_PROBLEMS),
  value: z.string().optional(),
  message: z.string(),
});
export type PreviewProblem = z.infer<typeof importProblem>;

const rosterField = z.enum(ROSTER_FIELDS).nullable();
const playerDraft = z.object({
  name: z.string(),
  role: role.nullable(),
  cost: cost.nullable(),
  isStaff: z.boolean(),
});

const rosterPreview = z.object({
  ...sheets,
  columns: z.array(column.extend({ field: rosterField })).describe("Empty for a pasted list."),
  rows: z.array(
    playerDraft.extend({
      row: z.number(),
      standing: z.enum(PLAYER_STANDINGS),
      memberId: id.nullable(),
    }),
  ),
  problems: z.array(importProblem.extend({ draft: playerDraft.optional() })),
});
export type RosterPreview = z.infer<typeof rosterPreview>;

const fixtureField = z.enum(FIXTURE_FIELDS).nullable();
const fixture = z.object({
  kind: z.enum(ENTRY_KINDS),
  title: z.string().nullable(),
  opponent: z.string().nullable(),
  place: z.string().nullable(),
});

const fixturesPreview = z.object({
  ...sheets,
  columns: z.array(column.extend({ field: fixtureField })).describe("Empty for a calendar."),
  club: z.string().nullable().describe("The team's name in this file."),
  clubs: z.array(z.string()),
  otherClubsRows: z.number(),
  rows: z.array(
    fixture.extend({
      row: z.number(),
      type: z.enum(EVENT_TYPES),
      startsAt: instant,
      isPast: z.boolean(),
      standing: z.enum(FIXTURE_STANDINGS),
      move: z
        .object({ eventId: id, startsAt: instant })
        .nullable()
        .describe("A match to come, against the same opponent, that this row may have moved."),
    }),
  ),
  problems: z.array(
    importProblem.extend({
      draft: fixture.extend({ date: z.string(), time: z.string() }).optional(),
    }),
  ),
});
export type FixturesPreview = z.infer<typeof fixturesPreview>;

const outcome = z.object({ added: z.number(), changed: z.number(), skipped: z.number() });
export type ImportOutcome = z.infer<typeof outcome>;

export const importsSchemas = {
  previewRoster: {
    summary: "Reads a roster from a CSV, an XLSX or a pasted list. It changes nothing.",
    query: fileQuery.extend({ columns: columnList.pipe(z.array(rosterField)).optional() }),
    reply: rosterPreview,
  },
  importRoster: {
    summary:
      "Adds these players, all or none. Someone already on the roster takes the role and cost given.",
    body: z.strictObject({
      rows: z
        .array(
          z.object({
            name: personName,
            role: role.nullish(),
            cost: cost.nullish(),
            isStaff: z.boolean().optional(),
          }),
        )
        .min(1)
        .max(LIMITS.importRows),
    }),
    reply: outcome,
  },
  previewFixtures: {
    summary: "Reads the team's fixtures from a CSV, an XLSX or an ICS. It changes nothing.",
    query: fileQuery.extend({
      columns: columnList.pipe(z.array(fixtureField)).optional(),
      club: line({ min: 1, max: LIMITS.shortText }).optional(),
      dateOrder: z.enum(DATE_ORDERS).optional(),
      defaultTime: z.iso.time({ precision: -1 }).optional(),
    }),
    reply: fixturesPreview,
  },
  importFixtures: {
    summary: "Adds or moves these fixtures, all or none, skipping those already in the calendar.",
    body: z.strictObject({
      rows: z
        .array(
          z.object({
            type: z.enum(EVENT_TYPES).default("match"),
            startsAt: instant,
            opponent: optionalLine,
            place: optionalLine,
            moveEventId: id.optional().describe("Move this match instead of adding one."),
          }),
        )
        .min(1)
        .max(LIMITS.importRows),
    }),
    reply: outcome,
  },
} satisfies SchemasFor<typeof importsRoutes>;
