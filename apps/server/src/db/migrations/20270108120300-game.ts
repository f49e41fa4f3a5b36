import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lineups (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      picks uuid[] not null,
      modifier text not null,
      modifier_target uuid,
      total_cost integer not null,
      version integer not null,
      saved_at timestamptz not null,
      points numeric(7, 1),
      unique (event_id, membership_id)
    );
    create index on lineups (membership_id);

    create table ratings (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      played boolean not null,
      vote numeric(3, 1),
      goals smallint not null,
      assists smallint not null,
      yellow boolean not null,
      red boolean not null,
      own_goals smallint not null,
      fanta_score numeric(6, 1) not null,
      primary key (event_id, membership_id)
    );
    create index on ratings (membership_id);
  `.execute(db);
}
