import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table teams (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      format smallint not null check (format in (5, 7, 11)),
      season_id uuid not null,
      invite_code char(6) not null unique,
      time_zone text not null,
      currency char(3) not null default 'EUR',
      lineup_size integer not null,
      budget integer not null,
      role_slots jsonb not null,
      scoring jsonb not null,
      modifiers jsonb not null,
      house_rules jsonb not null,
      revision integer not null default 0,
      created_at timestamptz not null default clock_timestamp()
    ) with (fillfactor = 70);
    create index on teams (season_id);

    create table seasons (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      label text not null,
      started_at timestamptz not null default clock_timestamp(),
      window_opened_at timestamptz
    );
    create index on seasons (team_id);
    alter table teams add foreign key (season_id) references seasons deferrable initially deferred;

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      user_id uuid references users on delete set null,
      name text not null,
      avatar_url text,
      role text not null check (role in ('GK', 'DEF', 'MID', 'FWD')),
      cost integer not null check (cost between 1 and 50),
      is_admin boolean not null default false,
      is_staff boolean not null default false,
      active boolean not null default true,
      removed boolean not null default false,
      joined_at timestamptz not null default clock_timestamp(),
      unique (team_id, user_id)
    );
    create index on memberships (user_id);
  `.execute(db);
}
