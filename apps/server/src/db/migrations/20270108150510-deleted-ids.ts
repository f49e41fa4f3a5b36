import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table deleted_ids (id uuid primary key)`.execute(db);
}
