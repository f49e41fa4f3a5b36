import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      email_confirmed_at timestamptz,
      password_hash text,
      display_name text not null,
      language text not null default 'en',
      avatar_url text,
      created_at timestamptz not null default clock_timestamp()
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      family_id uuid not null,
      token_hash bytea not null unique,
      expires_at timestamptz not null,
      refresh_hash bytea not null unique,
      refresh_expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (family_id);
  `.execute(db);
}
