import { ApiError } from "@fantamates/domain/contract/api-error";

import { anyOf } from "../../db/expressions";
import type { TeamWrite } from "../../team-lock/team-write";
import { alignCallupsWithRoster } from "../callups/follow-roster";
import { reviewLineups } from "../lineups/review";
import { notify } from "../notifications/notify";
import { rebuildStandings } from "../standings/rebuild";
import { MATCH_HEADER, teamMatches } from "./match-queries";
import { settleMatches } from "./settle";

async function undoLock({ db }: TeamWrite, matchId: string): Promise<void> {
  await db.updateTable("events").set({ locked_at: null }).where("id", "=", matchId).execute();
  await db.deleteFrom("match_sheets").where("event_id", "=", matchId).execute();
  await db
    .deleteFrom("lineups")
    .where("event_id", "=", matchId)
    .where("carried_over", "=", true)
    .execute();
  await db.updateTable("lineups").set({ counts: true }).where("event_id", "=", matchId).execute();
}

/**
 * Brings the game in line with events that were just moved, cancelled, or restored as `scheduled`.
 * Returns the locked matches that are open again, of which the team has been told.
 */
export async function reconcileMatches(
  write: TeamWrite,
  eventIds: readonly string[],
): Promise<string[]> {
  const { db, team, now } = write;
  const onceLocked = await teamMatches(db, team.id)
    .innerJoin("match_sheets as sheet", "sheet.event_id", "e.id")
    .select([...MATCH_HEADER, "e.season_id as seasonId", "sheet.ratings_version as version"])
    .where("e.id", "=", anyOf(eventIds))
    .execute();

  const reopened: string[] = [];
  const rescoredSeasons = new Set<string>();
  for (const { seasonId, version, status, ...match } of onceLocked) {
    const isScored = version > 0;
    const isAhead = new Date(match.startsAt) > now;
    if (isAhead && isScored) throw new ApiError("match_already_scored");
    if (isAhead) await undoLock(write, match.id);

    if (status !== "cancelled") {
      const played = isScored ? "scored" : "locked";
      await db
        .updateTable("events")
        .set({ status: isAhead ? "scheduled" : played })
        .where("id", "=", match.id)
        .execute();
    }
    if (isScored) rescoredSeasons.add(seasonId);
    if (isAhead && status === "locked") {
      await notify(write, "team", { kind: "match_reopened", event: { ...match, type: "match" } });
      reopened.push(match.id);
    }
  }

  for (const seasonId of rescoredSeasons) await rebuildStandings(write, seasonId);
  await alignCallupsWithRoster(write);
  await settleMatches(write);
  await reviewLineups(write);
  return reopened;
}
