import type { MatchPerson } from "@fantamates/domain/contract/matches/match";
import type { Nullable, SelectQueryBuilder } from "kysely";

import type { Id } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";

type Joined = Tables & { m: Tables["memberships"]; frozen: Nullable<Tables["match_players"]> };

/** Everyone who is or was in the team, each with the role that this match is scored by. */
export function matchPeople(
  db: Database,
  { teamId, matchId }: { teamId: Id; matchId: Id },
): SelectQueryBuilder<Joined, "m" | "frozen", MatchPerson> {
  return db
    .selectFrom("memberships as m")
    .leftJoin("match_players as frozen", (join) =>
      join.onRef("frozen.membership_id", "=", "m.id").on("frozen.event_id", "=", matchId),
    )
    .select((eb) => [
      "m.id",
      "m.name",
      "m.avatar_url as avatarUrl",
      eb.fn.coalesce("frozen.role", "m.role").as("role"),
    ])
    .where("m.team_id", "=", teamId);
}
