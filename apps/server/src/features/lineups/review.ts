import type { NoticedEvent } from "@fantamates/domain/contract/notifications/notice";
import { followMerges, reviewLineup } from "@fantamates/domain/rules/saved-lineup";

import { isoInstant } from "../../db/expressions";
import { type JsonRow, rowsOf } from "../../db/rows";
import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { teamMatches } from "../matches/match-queries";
import { notify } from "../notifications/notify";
import { readGame } from "../teams/game-queries";
import { chargeNewCosts } from "./new-costs";
import { lineupColumns, storedLineups } from "./stored-lineups";

async function storeReviews(db: Database, rows: JsonRow<"lineups">[]): Promise<void> {
  await db
    .updateTable("lineups as l")
    .from(rowsOf("lineups", JSON.stringify(rows)).as("reviewed"))
    .set((eb) => ({
      picks: eb.ref("reviewed.picks"),
      reserves: eb.ref("reviewed.reserves"),
      modifier_target: eb.ref("reviewed.modifier_target"),
      saved_costs: eb.ref("reviewed.saved_costs"),
      new_costs: eb.ref("reviewed.new_costs"),
      needs_resave: eb.ref("reviewed.needs_resave"),
      broken_at: eb.ref("reviewed.broken_at"),
    }))
    .whereRef("l.id", "=", "reviewed.id")
    .execute();
}

/**
 * Call it after changing settings, costs, roles or who can be picked. It flags the open lineups
 * that are no longer valid, tells each owner once, and clears those that are valid again.
 */
export async function reviewLineups(
  write: TeamWrite,
  repricedIds: readonly string[] = [],
): Promise<void> {
  const { db, team, now } = write;
  if (repricedIds.length > 0) {
    // Locked matches too, because their lineups may yet be carried over.
    const season = teamMatches(db, team.id).select("e.id").where("e.season_id", "=", team.seasonId);
    await chargeNewCosts(db, season, repricedIds);
  }

  const open = await storedLineups(db)
    .innerJoin("events as e", "e.id", "l.event_id")
    .select(["l.needs_resave as wasFlagged", "l.broken_at as brokenAt"])
    .select(["e.id as matchId", "e.status", "e.opponent"])
    .select((eb) => isoInstant(eb.ref("e.starts_at")).as("startsAt"))
    .where("e.team_id", "=", team.id)
    .where("e.locked_at", "is", null)
    .orderBy("e.starts_at")
    .execute();
  if (open.length === 0) return;

  const { roster, settings } = await readGame(db, team.id);
  const changed: JsonRow<"lineups">[] = [];
  const toTell = new Map<string, { event: NoticedEvent; count: number }>();
  for (const stored of open) {
    const lineup = followMerges(stored, roster);
    const { needsResave, broken } = reviewLineup(lineup, roster, settings);
    const flagged = needsResave && lineup.status === "scheduled";
    const brokenAt = broken ? (lineup.brokenAt ?? now) : null;
    if (lineup === stored && flagged === stored.wasFlagged && brokenAt === stored.brokenAt)
      continue;

    changed.push({
      ...lineupColumns(lineup),
      id: lineup.id,
      needs_resave: flagged,
      broken_at: brokenAt,
    });
    if (flagged && !stored.wasFlagged) {
      const { matchId: id, startsAt, opponent, memberId } = lineup;
      const told = toTell.get(memberId) ?? {
        event: { id, type: "match", startsAt, opponent },
        count: 0,
      };
      toTell.set(memberId, { ...told, count: told.count + 1 });
    }
  }

  if (changed.length > 0) await storeReviews(db, changed);
  for (const [memberId, matches] of toTell) {
    await notify(write, [memberId], { kind: "lineup_needs_resave", ...matches });
  }
}
