import type { Rating } from "@fantamates/domain/contract/ratings/schemas";
import type { SelectQueryBuilder } from "kysely";

import type { Id } from "../../db/expressions";
import { asNumber } from "../../db/rows";
import type { Database, Tables } from "../../db/tables";

/** A match's ratings as they were entered. */
export function enteredRatings(
  db: Database,
  matchId: Id,
): SelectQueryBuilder<Tables, "ratings", Rating> {
  return db
    .selectFrom("ratings")
    .select((eb) => [
      "membership_id as memberId",
      "played",
      asNumber(eb.ref("vote")).as("vote"),
      "goals",
      "assists",
      "yellow",
      "red",
      "own_goals as ownGoals",
      "goals_conceded as goalsConceded",
      "penalties_saved as penaltiesSaved",
      "penalties_missed as penaltiesMissed",
    ])
    .where("event_id", "=", matchId);
}
