import { type Expression, type RawBuilder, type Selectable, sql } from "kysely";

import type { Tables } from "./tables";

/** Some columns of a table's row, as JSON holds them: a numeric may be a number. */
export type JsonRow<Table extends keyof Tables> = {
  [Column in keyof Selectable<Tables[Table]>]?: Selectable<Tables[Table]>[Column] | number;
};

/** A JSON array read as rows of `table`, so that one prepared statement writes any number of them. */
export function rowsOf<Table extends keyof Tables>(
  table: Table,
  json: string | Expression<string>,
): RawBuilder<Selectable<Tables[Table]>> {
  return sql`jsonb_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/** pg hands over a numeric as text; points have one decimal, which a number holds safely. */
export function asNumber<Value>(
  numeric: Expression<Value>,
): RawBuilder<Value extends null ? null : number> {
  return sql`(${numeric})::float8`;
}

/** A subquery's only column, as an array. */
export function arrayOf<Row>(query: Expression<Row>): RawBuilder<Row[keyof Row][]> {
  return sql`to_json(array${query})`;
}

/** For `doUpdateSet`: these columns take the values of the row that conflicted. */
export function excluded<Column extends string>(
  columns: readonly Column[],
): Record<Column, RawBuilder<never>> {
  const entries = columns.map((column) => [column, sql.ref(`excluded.${column}`)]);
  return Object.fromEntries(entries);
}
