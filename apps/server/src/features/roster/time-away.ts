import { type Expression, type RawBuilder, sql } from "kysely";

const onwards = (from: Date): RawBuilder<string> => sql`tstzmultirange(tstzrange(${from}, null))`;

/** A membership's `away`, once they have left at this instant. */
export const awayFrom = (now: Date): RawBuilder<string> => sql`away + ${onwards(now)}`;

/** A membership's `away`, once they have come back at this instant. */
export const awayUntil = (now: Date): RawBuilder<string> => sql`away - ${onwards(now)}`;

export function wasAwayAt(
  away: Expression<string>,
  instant: Expression<Date>,
): RawBuilder<boolean> {
  return sql`(${away} @> ${instant})`;
}
