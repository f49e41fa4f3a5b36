import { ApiError } from "@fantamates/domain/contract/api-error";
import { EVENT_LENGTH_MINUTES } from "@fantamates/domain/rules/event-times";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { repeatCount, weeklyRepeats } from "@fantamates/domain/rules/weekly-repeats";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import { rowCount } from "../../db/expressions";
import type { TeamWrite } from "../../team-lock/team-write";
import { settleMatches } from "../matches/settle";
import { type EventDetails, toColumns } from "./event-columns";

export type NewEvent = Pick<EventDetails, "type" | "startsAt"> & Partial<EventDetails>;

const UNSTATED = {
  lengthMinutes: EVENT_LENGTH_MINUTES.usual,
  meetAt: null,
  opponent: null,
  place: null,
  note: null,
  seriesId: null,
};

function refusePastLimit(count: number): void {
  const max = LIMITS.eventsPerSeason;
  if (count > max) throw new ApiError("too_many_events", { max });
}

/** Adds events to the current season, all or none. A match in the past locks at once. */
export async function addEvents(write: TeamWrite, events: readonly NewEvent[]): Promise<void> {
  if (events.length === 0) return;
  const { db, team, now } = write;
  const { count } = await db
    .selectFrom("events")
    .select(rowCount)
    .where("season_id", "=", team.seasonId)
    .executeTakeFirstOrThrow();
  refusePastLimit(count + events.length);

  const rows = events.map((event) => ({
    ...toColumns({ ...UNSTATED, ...event }),
    team_id: team.id,
    season_id: team.seasonId,
  }));
  await db.insertInto("events").values(rows).execute();
  if (events.some(({ type, startsAt }) => type === "match" && startsAt <= now))
    await settleMatches(write);
}

/** The weekly starts after `last`, up to and including the local date `until`. */
export function startsUntil(last: Date, until: string, timeZone: string): Date[] {
  const lastDate = dateIn(last, timeZone);
  if (until < lastDate) throw new ApiError("repeat_ends_early");
  const count = repeatCount(lastDate, until);
  refusePastLimit(count);
  return weeklyRepeats(last, count, timeZone);
}
