import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table claims (
      membership_id uuid not null references memberships on delete cascade,
      claimed_id uuid not null references memberships on delete cascade,
      created_at timestamptz not null default clock_timestamp(),
      primary key (membership_id)
    );
    create index on claims (claimed_id);
  `.execute(db);
}
