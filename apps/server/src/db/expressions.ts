import { type Expression, type RawBuilder, sql } from "kysely";

/** An id, or a placeholder or column that holds one. */
export type Id = string | Expression<string>;

/** `now()` stands still inside a transaction; this moves with each statement. */
export const databaseNow = sql<Date>`statement_timestamp()`;

/** For `.where("id", "=", anyOf(ids))`: one statement for any number of ids, none included. */
export function anyOf(ids: readonly string[] | Expression<string[]>): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** An instant as the API writes it, also inside JSON that the database builds. */
export function isoInstant<Value extends Date | null>(
  column: Expression<Value>,
): RawBuilder<Value extends null ? null : string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** pg hands over a plain `count(*)` as text. */
export const rowCount = sql<number>`count(*)::int`.as("count");
