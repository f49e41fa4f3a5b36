import type { Season } from "@fantamates/domain/contract/seasons/schemas";
import { rankManagers } from "@fantamates/domain/rules/ranking";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { rowCount } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { teamMatches } from "../matches/match-queries";
import { managerTallies } from "../standings/leaderboard";

/** A champion is read from the standings, so a corrected rating can still change who won. */
export async function listSeasons(db: Database, caller: MemberCaller): Promise<Season[]> {
  const seasons = await db
    .selectFrom("seasons as season")
    .select((eb) => {
      const key = { teamId: caller.teamId, seasonId: eb.ref("season.id") };
      return [
        "id",
        "label",
        teamMatches(db, key.teamId)
          .select(rowCount)
          .where("e.season_id", "=", key.seasonId)
          .where("e.status", "=", "scored")
          .$asScalar()
          .as("scoredMatches"),
        jsonArrayFrom(managerTallies(db, key).select("m.name").where("s.matches", ">", 0)).as(
          "managers",
        ),
      ];
    })
    .where("team_id", "=", caller.teamId)
    .orderBy("started_at", "desc")
    .execute();

  return seasons.map(({ id, label, scoredMatches, managers }) => {
    const isCurrent = id === caller.seasonId;
    const [first] = isCurrent ? [] : rankManagers(managers);
    const champion = first
      ? { memberId: first.memberId, name: first.name, total: first.total }
      : null;
    return { id, label, isCurrent, scoredMatches, champion };
  });
}
