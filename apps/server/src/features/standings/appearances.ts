import type { Nullable, SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../../db/tables";

type Joined = Tables & { r: Tables["ratings"]; merge: Nullable<Tables["member_merges"]> };

interface Appearance {
  event_id: string;
  member_id: string;
  vote: string | null;
  goals: number;
  assists: number;
  fanta_score: string;
}

/**
 * The ratings that count in a player's stats. After a claim one person can have two in a match:
 * the one that says played counts, and the roster player's if both do.
 */
export function appearances(db: Database): SelectQueryBuilder<Joined, "r" | "merge", Appearance> {
  return db
    .selectFrom("ratings as r")
    .leftJoin("member_merges as merge", "merge.merged_id", "r.membership_id")
    .select(["r.event_id", "r.vote", "r.goals", "r.assists", "r.fanta_score"])
    .select((eb) => eb.fn.coalesce("merge.kept_id", "r.membership_id").as("member_id"))
    .where((eb) => eb.ref("r.played"))
    .where((eb) => {
      const rosterPlayerPlayed = eb
        .selectFrom("ratings as own")
        .select("own.played")
        .whereRef("own.event_id", "=", "r.event_id")
        .whereRef("own.membership_id", "=", "merge.kept_id");
      return eb("merge.kept_id", "is", null).or(rosterPlayerPlayed, "is not", true);
    });
}
