import type { PricedPlayer } from "@fantamates/domain/rules/lineup";
import type { RosterPlayer } from "@fantamates/domain/rules/saved-lineup";
import type { GameSettings } from "@fantamates/domain/rules/settings";
import { expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Id } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";
import { SETTINGS_COLUMNS } from "../../team-lock/team-write";

/** Whether `memberships as m` can be picked today. */
export const isPickable = sql<boolean>`(m.active and not m.is_staff)`;

export function settingsOf(teamId: Id): RawBuilder<GameSettings> {
  const settings = expressionBuilder<Tables>()
    .selectFrom("teams")
    .select(SETTINGS_COLUMNS)
    .where("id", "=", teamId);
  return sql`(select to_jsonb(team_settings) from ${settings} as team_settings)`;
}

export function pickablePlayers(
  db: Database,
  teamId: Id,
): SelectQueryBuilder<Tables & { m: Tables["memberships"] }, "m", PricedPlayer> {
  return db
    .selectFrom("memberships as m")
    .select(["m.id", "m.role", "m.cost"])
    .where("m.team_id", "=", teamId)
    .where(isPickable);
}

export function rosterOf(db: Database, teamId: Id): RawBuilder<RosterPlayer[]> {
  return jsonArrayFrom(
    db
      .selectFrom("memberships as m")
      .leftJoin("member_merges as merge", "merge.merged_id", "m.id")
      .select([
        "m.id",
        "m.role",
        "m.cost",
        isPickable.as("pickable"),
        "merge.kept_id as mergedInto",
      ])
      .where("m.team_id", "=", teamId),
  );
}

/** A team's game as it stands at this point of a write, the write's own changes included. */
export interface Game {
  settings: GameSettings;
  roster: RosterPlayer[];
}

export function readGame(db: Database, teamId: string): Promise<Game> {
  return db
    .selectNoFrom([settingsOf(teamId).as("settings"), rosterOf(db, teamId).as("roster")])
    .executeTakeFirstOrThrow();
}
