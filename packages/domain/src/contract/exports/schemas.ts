import { z } from "zod";

import { seasonQuery } from "../fields";
import type { SchemasFor } from "../route";
import type { exportsRoutes } from "./routes";

export const exportsSchemas = {
  exportRoster: {
    summary: "The roster as CSV. Like each export, it is written for the Accept-Language.",
  },
  exportEvents: { summary: "A season's matches and trainings as CSV.", query: seasonQuery },
  exportLeaderboard: { summary: "A season's leaderboard as CSV.", query: seasonQuery },
  exportRatings: { summary: "A season's published ratings as CSV.", query: seasonQuery },
  exportAttendance: { summary: "A season's attendance as CSV.", query: seasonQuery },
  exportFees: {
    summary: "What each member owes and has paid in a season, as CSV.",
    query: seasonQuery,
  },
  exportPayments: { summary: "A season's payments as CSV.", query: seasonQuery },
  exportMedical: { summary: "Each member's latest medical check as CSV, without its note." },

  exportEvent: { summary: "One event as an ICS file." },
  getCalendarFeed: {
    summary: "Whether the caller has a calendar feed of this team.",
    reply: z.object({ active: z.boolean() }),
  },
  createCalendarFeed: {
    summary: "A new address for the caller's calendar feed. It is shown once, and ends the last.",
    reply: z.object({ url: z.string() }),
  },
  revokeCalendarFeed: { summary: "Ends the caller's calendar feed." },
  readCalendarFeed: { summary: "The team's events as ICS: this season's and the past year's." },
} satisfies SchemasFor<typeof exportsRoutes>;
