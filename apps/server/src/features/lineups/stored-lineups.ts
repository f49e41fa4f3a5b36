import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { Costs } from "@fantamates/domain/rules/lineup";
import type { CostedLineup } from "@fantamates/domain/rules/saved-lineup";
import { type Selectable, type SelectQueryBuilder, sql } from "kysely";

import type { Id } from "../../db/expressions";
import { asNumber } from "../../db/rows";
import type { Database, Tables } from "../../db/tables";

type LineupQuery<Row> = SelectQueryBuilder<Tables & { l: Tables["lineups"] }, "l", Row>;

export interface StoredLineup extends CostedLineup {
  id: string;
  memberId: string;
}

const LINEUP_COLUMNS = [
  "l.picks",
  "l.reserves",
  "l.modifier",
  "l.modifier_target as modifierTarget",
] as const;

export function lineupColumns(
  lineup: CostedLineup,
): Pick<
  Selectable<Tables["lineups"]>,
  "picks" | "reserves" | "modifier" | "modifier_target" | "saved_costs" | "new_costs"
> {
  const { picks, reserves, modifier, savedCosts } = lineup;
  return {
    picks,
    reserves,
    modifier,
    modifier_target: lineup.modifierTarget,
    saved_costs: [...picks, ...reserves].map((id) => savedCosts[id] ?? 0),
    new_costs: lineup.newCosts,
  };
}

/** Lineups as the rules take them. */
export function storedLineups(db: Database): LineupQuery<StoredLineup> {
  const savedCosts = sql<Costs>`(
    select json_object_agg(id, cost) from unnest(l.picks || l.reserves, l.saved_costs) as saved(id, cost))`;
  return db
    .selectFrom("lineups as l")
    .select([
      "l.id",
      "l.membership_id as memberId",
      ...LINEUP_COLUMNS,
      savedCosts.as("savedCosts"),
      "l.new_costs as newCosts",
    ]);
}

/** The lineups that count in a match, as the API shows them. */
export function savedLineups(db: Database, matchId: Id): LineupQuery<SavedLineup> {
  return db
    .selectFrom("lineups as l")
    .select((eb) => [
      ...LINEUP_COLUMNS,
      "l.version",
      "l.total_cost as totalCost",
      sql<number | null>`l.saved_costs[array_position(l.picks, l.modifier_target)]`.as(
        "targetCost",
      ),
      "l.needs_resave as needsResave",
      "l.carried_over as carriedOver",
      "l.substitutions",
      asNumber(eb.ref("l.modifier_effect")).as("modifierEffect"),
      asNumber(eb.ref("l.points")).as("points"),
    ])
    .where("l.event_id", "=", matchId)
    .where((eb) => eb.ref("l.counts"));
}

/** A scored match keeps its points while cancelled, in case it is restored. */
export function withoutScore(lineup: SavedLineup | null): SavedLineup | null {
  return lineup && { ...lineup, substitutions: [], modifierEffect: null, points: null };
}
