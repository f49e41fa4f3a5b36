import { followMerges, reviewLineup } from "@fantamates/domain/rules/saved-lineup";

import { anyOf } from "../../db/expressions";
import type { TeamWrite } from "../../team-lock/team-write";
import type { Game } from "../teams/game-queries";
import { lineupColumns, type StoredLineup, storedLineups } from "./stored-lineups";

/** Gives each manager not among `counted` their latest earlier lineup, if it still fits the rules. */
export async function carryOver(
  { db, team }: TeamWrite,
  match: { id: string; seasonId: string; startsAt: Date },
  { roster, settings }: Game,
  counted: readonly StoredLineup[],
): Promise<StoredLineup[]> {
  const latestEarlier = db
    .selectFrom("lineups as earlier")
    .innerJoin("events as e", "e.id", "earlier.event_id")
    .innerJoin("memberships as owner", "owner.id", "earlier.membership_id")
    .distinctOn("owner.id")
    .select("earlier.id")
    .where("e.season_id", "=", match.seasonId)
    .where("e.starts_at", "<", match.startsAt)
    .where("e.status", "!=", "cancelled")
    .where("earlier.counts", "=", true)
    .where("owner.team_id", "=", team.id)
    .where("owner.active", "=", true)
    .where((eb) => eb.not(eb("owner.id", "=", anyOf(counted.map(({ memberId }) => memberId)))))
    .orderBy("owner.id")
    .orderBy("e.starts_at", "desc");
  const earlier = await storedLineups(db)
    .select(["l.total_cost as totalCost", "l.saved_at as savedAt"])
    .where("l.id", "in", latestEarlier)
    .execute();

  const carried = earlier
    .map((lineup) => followMerges(lineup, roster))
    .filter((lineup) => !reviewLineup(lineup, roster, settings).broken);
  const rows = carried.map((lineup) => ({
    ...lineupColumns(lineup),
    event_id: match.id,
    membership_id: lineup.memberId,
    total_cost: lineup.totalCost,
    saved_at: lineup.savedAt,
    version: 0,
    carried_over: true,
  }));
  if (rows.length > 0) await db.insertInto("lineups").values(rows).execute();
  return carried;
}
