import type { Database } from "@fantamates/server/db/tables";
import { sql } from "kysely";

// Refused tries are counted, and jobs write notices in their own time.
const MAY_CHANGE = ["rate_limits", "magic_links", "notifications", "unsubscribe_tokens"];

/** A digest of each table's rows, to show that a call changed nothing. */
export async function fingerprint(db: Database, except = MAY_CHANGE) {
  const { rows } = await sql<{ name: string; digest: string }>`
    select tablename as name, md5(query_to_xml(
      format('select string_agg(r::text, %L order by r::text) from %I r', '', tablename),
      false, false, '')::text) as digest
    from pg_tables where schemaname = 'public' and tablename <> all(${except})`.execute(db);
  return Object.fromEntries(rows.map(({ name, digest }) => [name, digest]));
}
