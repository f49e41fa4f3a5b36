import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table claims (
      membership_id uuid primary key references memberships on delete cascade,
      claimed_id uuid references memberships on delete cascade,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on claims (claimed_id);
  `.execute(db);
}
