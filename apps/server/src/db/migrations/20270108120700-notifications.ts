import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      team_id uuid not null references teams on delete cascade,
      notice jsonb not null,
      created_at timestamptz not null default clock_timestamp(),
      read_at timestamptz
    );
    create index on notifications (user_id, created_at);
    create index on notifications (team_id);
  `.execute(db);
}
