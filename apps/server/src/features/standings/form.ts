import { type Expression, expressionBuilder, type RawBuilder, sql } from "kysely";

import { asNumber } from "../../db/rows";
import type { Tables } from "../../db/tables";

/** A player's form, from the latest season in which they played. */
export function formOf(memberId: Expression<string>): RawBuilder<number | null> {
  return asNumber(
    expressionBuilder<Tables>()
      .selectFrom("standings as played")
      .innerJoin("seasons as during", "during.id", "played.season_id")
      .select("played.form")
      .where("played.membership_id", "=", memberId)
      .where("played.form", "is not", null)
      .orderBy("during.started_at", "desc")
      .limit(sql.lit(1))
      .$asScalar(),
  );
}
