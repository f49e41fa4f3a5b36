import type { Season } from "@fantamates/domain/contract/seasons/schemas";
import { rankManagers } from "@fantamates/domain/rules/ranking";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { tally } from "../standings/leaderboard";

/** A champion is read from the standings, so a corrected rating can still change who won. */
export async function listSeasons(db: Database, caller: MemberCaller): Promise<Season[]> {
  const seasons = await db
    .selectFrom("seasons")
    .select((eb) => [
      "id",
      "label",
      eb
        .selectFrom("events")
        .select((events) => events.fn.countAll().as("count"))
        .whereRef("events.season_id", "=", "seasons.id")
        .where("events.type", "=", "match")
        .where("events.status", "=", "scored")
        .as("scoredMatches"),
      jsonArrayFrom(
        eb
          .selectFrom("standings as s")
          .innerJoin("memberships as m", "m.id", "s.membership_id")
          .select([
            "m.id as memberId",
            "m.name",
            tally("total").as("total"),
            tally("best").as("best"),
          ])
          .whereRef("s.season_id", "=", "seasons.id")
          .where("s.matches", ">", 0)
          .orderBy("m.joined_at"),
      ).as("managers"),
    ])
    .where("team_id", "=", caller.teamId)
    .orderBy("started_at", "desc")
    .execute();

  return seasons.map(({ id, label, scoredMatches, managers }) => {
    const isCurrent = id === caller.seasonId;
    const [first] = isCurrent ? [] : rankManagers(managers);
    const champion = first
      ? { memberId: first.memberId, name: first.name, total: first.total }
      : null;
    return { id, label, isCurrent, scoredMatches: Number(scoredMatches), champion };
  });
}
