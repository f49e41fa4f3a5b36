import { type RawBuilder, sql } from "kysely";

import { databaseNow } from "../../db/expressions";

export function expiryIn(span: `${number} ${"minutes" | "days"}`): RawBuilder<Date> {
  return sql`${databaseNow} + ${span}::interval`;
}
