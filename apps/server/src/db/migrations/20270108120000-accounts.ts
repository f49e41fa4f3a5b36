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
      family_hash bytea not null,
      parent_id uuid,
      by_magic_link boolean not null default false,
      token_hash bytea not null unique,
      expires_at timestamptz not null,
      refresh_hash bytea not null,
      refresh_expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (family_hash);

    create table magic_links (
      token_hash bytea primary key,
      email text not null,
      code_hash bytea not null,
      code_tries integer not null default 0,
      expires_at timestamptz not null
    );
    create index on magic_links (email);

    create table email_confirmations (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on email_confirmations (user_id);

    create table avatars (
      user_id uuid primary key references users on delete cascade,
      file_name text not null unique,
      image bytea not null
    );
  `.execute(db);
}
