import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table address_changes (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      family_hash bytea not null,
      email text not null,
      code_hash bytea not null,
      code_tries integer not null default 0,
      expires_at timestamptz not null
    );
    create index on address_changes (user_id);
  `.execute(db);
}
