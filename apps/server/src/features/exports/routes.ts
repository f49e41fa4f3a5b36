import type { exportsRoutes } from "@fantamates/domain/contract/exports/routes";

import type { Call, Handlers } from "../../http/handler";
import { requestLanguage } from "../../http/request-input";
import { translators } from "../../translate";
import { requireSeason, seasonAsked } from "../seasons/season-scope";
import { writeCalendar } from "./calendar-file";
import { attendanceSheet, feesSheet, medicalSheet, paymentsSheet } from "./club-sheets";
import { type Spreadsheet, writeCsv } from "./csv";
import { hasFeed, issueFeed, requireFeed, revokeFeed } from "./feed-tokens";
import { eventsSheet, leaderboardSheet, ratingsSheet, rosterSheet } from "./game-sheets";
import type { SheetSource } from "./sheet-source";

function asCsv(build: (source: SheetSource) => Promise<Spreadsheet>) {
  return async ({
    services,
    caller,
    query = {},
    http,
  }: Call<"exportRoster"> | Call<"exportEvents">): Promise<Response> => {
    const language = requestLanguage(http);
    const season = seasonAsked({ caller, query });
    await requireSeason(services.db, season);
    const sheet = await build({
      ...caller,
      ...season,
      db: services.db,
      t: translators[language].t,
    });
    return new Response(writeCsv(sheet, language), {
      headers: { "Content-Type": "text/csv; charset=utf-8", "Content-Disposition": "attachment" },
    });
  };
}

function asCalendar(text: string): Response {
  return new Response(text, { headers: { "Content-Type": "text/calendar; charset=utf-8" } });
}

export const exportsHandlers: Handlers<typeof exportsRoutes> = {
  exportRoster: asCsv(rosterSheet),
  exportEvents: asCsv(eventsSheet),
  exportLeaderboard: asCsv(leaderboardSheet),
  exportRatings: asCsv(ratingsSheet),
  exportAttendance: asCsv(attendanceSheet),
  exportFees: asCsv(feesSheet),
  exportPayments: asCsv(paymentsSheet),
  exportMedical: asCsv(medicalSheet),

  exportEvent: async ({ services, params, http }) =>
    asCalendar(await writeCalendar(services, { ...params, language: requestLanguage(http) })),

  getCalendarFeed: async ({ services, caller }) => ({ active: await hasFeed(services.db, caller) }),

  async createCalendarFeed({ services, caller, http }) {
    const token = await issueFeed(services.db, caller, requestLanguage(http));
    return { url: `${services.settings.publicUrl}/feeds/${token}/calendar.ics` };
  },

  revokeCalendarFeed: ({ services, caller }) => revokeFeed(services.db, caller),

  readCalendarFeed: async ({ services, params }) =>
    asCalendar(await writeCalendar(services, await requireFeed(services.db, params.token))),
};
