import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table events (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      season_id uuid not null references seasons on delete cascade,
      type text not null check (type in ('match', 'training')),
      status text not null default 'scheduled' check (status in ('scheduled', 'locked', 'scored', 'cancelled')),
      starts_at timestamptz not null,
      length_minutes integer not null default 90,
      meet_at timestamptz,
      place text,
      opponent text,
      note text,
      series_id uuid,
      cancelled_alone boolean not null default false,
      sequence integer not null default 0,
      locked_at timestamptz,
      created_at timestamptz not null default clock_timestamp(),
      updated_at timestamptz not null default clock_timestamp()
    );
    create index on events (season_id, type, starts_at);
    create index on events (team_id, starts_at);
    create index on events (team_id, starts_at) where type = 'match' and status = 'scheduled';
    create index on events (starts_at) where type = 'match' and status in ('scheduled', 'locked');

    create table callups (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      primary key (event_id, membership_id)
    );
    create index on callups (membership_id);

    create table availability (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      answer text not null check (answer in ('in', 'out')),
      reason text,
      primary key (event_id, membership_id)
    );
    create index on availability (membership_id);
  `.execute(db);
}
