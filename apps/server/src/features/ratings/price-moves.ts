import { movePrices } from "@fantamates/domain/rules/moving-prices";

import { rowsOf } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import { chargeNewCosts } from "../lineups/new-costs";
import { reviewLineups } from "../lineups/review";
import { teamMatches } from "../matches/match-queries";
import { formOf } from "../standings/form";
import { pickablePlayers } from "../teams/game-queries";

export async function movePricesAfterMatch(write: TeamWrite): Promise<void> {
  const { db, team } = write;
  const players = await pickablePlayers(db, team.id)
    .select((eb) => formOf(eb.ref("m.id")).as("form"))
    .orderBy("m.joined_at")
    .execute();
  const costs = movePrices(players, team);
  const rows = Object.entries(costs).map(([id, cost]) => ({ id, cost }));
  if (rows.length === 0) return;

  await db
    .updateTable("memberships as m")
    .from(rowsOf("memberships", JSON.stringify(rows)).as("moved"))
    .set((eb) => ({ cost: eb.ref("moved.cost") }))
    .whereRef("m.id", "=", "moved.id")
    .execute();

  // Only the next match is spared, or a whole season could be bought at its opening prices.
  const unlocked = teamMatches(db, team.id).select("e.id").where("e.locked_at", "is", null);
  const next = unlocked.where("e.status", "=", "scheduled").orderBy("e.starts_at").limit(1);
  await chargeNewCosts(db, unlocked.where("e.id", "not in", next), Object.keys(costs));
  await reviewLineups(write);
}
