import { z } from "zod";

import { EVENT_TYPES } from "../../rules/event-status";
import { calendarDate, id, instant } from "../fields";

/** The event as it stood when the notice was made. */
export const noticedEvent = z.object({
  id,
  type: z.enum(EVENT_TYPES),
  startsAt: instant,
  opponent: z.string().nullable(),
  place: z.string().nullish(),
  meetAt: instant.nullish(),
});
export type NoticedEvent = z.infer<typeof noticedEvent>;

export const notice = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum([
      "called_up",
      "call_up_dropped",
      "called_player_out",
      "answer_missing",
      "event_moved",
      "event_cancelled",
      "event_deleted",
      "event_restored",
      "match_reopened",
      "lineup_missing",
      "lineup_needs_resave",
      "ratings_waiting",
      "scores_published",
      "scores_corrected",
    ]),
    event: noticedEvent,
    movedFrom: instant.optional(),
    count: z.number().optional().describe("How many events changed together, from `event` on."),
  }),
  z.object({ kind: z.literal("medical_expiring"), expiresOn: calendarDate }),
  z.object({ kind: z.literal("member_joined"), memberId: id }),
  z.object({ kind: z.literal("season_started"), season: z.string() }),
  z.object({
    kind: z.enum([
      "transfer_window_opened",
      "claim_requested",
      "claim_confirmed",
      "claim_declined",
    ]),
  }),
]);
export type Notice = z.infer<typeof notice>;
export type NoticeKind = Notice["kind"];
