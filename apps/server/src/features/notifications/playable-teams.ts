import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { SETTINGS_COLUMNS } from "../../team-lock/team-write";
import { pickablePlayers } from "../teams/game-queries";

/** Those of these teams in which a lineup can be saved. Nobody is reminded to do the impossible. */
export async function playableTeams(
  db: Database,
  teamIds: readonly string[],
): Promise<Set<string>> {
  const teams = await db
    .selectFrom("teams")
    .select((eb) => [
      "id",
      ...SETTINGS_COLUMNS,
      jsonArrayFrom(pickablePlayers(db, eb.ref("teams.id"))).as("players"),
    ])
    .where("id", "=", anyOf(teamIds))
    .execute();
  return new Set(
    teams.filter((team) => lineupObstacles(team.players, team).length === 0).map((team) => team.id),
  );
}
