import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      team_id uuid not null references teams on delete cascade,
      notice jsonb not null,
      once_key text,
      created_at timestamptz(3) not null default statement_timestamp(),
      read boolean not null,
      sent boolean not null default false
    );
    create index on notifications (user_id, created_at);
    create index on notifications (team_id);
    create unique index on notifications (team_id, once_key, user_id) where once_key is not null;

    create table muted_mail (
      user_id uuid not null references users on delete cascade,
      topic text not null,
      primary key (user_id, topic)
    );

    create table unsubscribe_tokens (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on unsubscribe_tokens (user_id);

    create table push_tokens (
      token text primary key,
      user_id uuid not null references users on delete cascade,
      family_hash bytea not null,
      updated_at timestamptz not null default clock_timestamp()
    );
    create index on push_tokens (user_id);
  `.execute(db);
}
