import type { ratingsRoutes } from "@fantamates/domain/contract/ratings/routes";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { matchPeople } from "../matches/match-people";
import { MATCH_HEADER, type MatchKey, teamMatches } from "../matches/match-queries";
import { readMatch } from "../matches/read-settled";
import { byName } from "../roster/queries";
import { settingsOf } from "../teams/game-queries";
import { publishRatings } from "./publish";
import { enteredRatings } from "./stored-ratings";

const selectSheet = precompile((db, given: Placeholders<MatchKey>) => {
  const players = matchPeople(db, given)
    .leftJoin("callups as c", (join) =>
      join.onRef("c.membership_id", "=", "m.id").on("c.event_id", "=", given.matchId),
    )
    .leftJoin("availability as a", (join) =>
      join.onRef("a.membership_id", "=", "m.id").on("a.event_id", "=", given.matchId),
    )
    .select([
      sql<boolean>`c.event_id is not null`.as("calledUp"),
      sql<boolean>`(a.answer = 'out' or (m.is_staff and c.event_id is null)) is true`.as("isOut"),
    ])
    .where(sql<boolean>`(m.active or frozen.role is not null or c.event_id is not null)`);

  return teamMatches(db, given.teamId)
    .leftJoin("match_sheets as sheet", "sheet.event_id", "e.id")
    .select((eb) => [
      ...MATCH_HEADER,
      "sheet.result",
      eb.fn.coalesce("sheet.settings", settingsOf(given.teamId)).as("settings"),
      eb.fn.coalesce("sheet.ratings_version", sql.lit(0)).as("version"),
      jsonArrayFrom(players).as("players"),
      jsonArrayFrom(enteredRatings(db, given.matchId)).as("ratings"),
    ])
    .where("e.id", "=", given.matchId);
});

export const ratingsHandlers: Handlers<typeof ratingsRoutes> = {
  async getRatingsSheet(call) {
    const { result, settings, version, players, ratings, ...match } = await readMatch(
      call,
      selectSheet,
    );
    players.sort(byName);
    return { match, result, scoring: settings.scoring, players, ratings, version };
  },

  publishRatings(call) {
    const author = { matchId: call.params.matchId, memberId: call.caller.memberId };
    return writeTeam(call, (write) => publishRatings(write, author, call.body));
  },
};
