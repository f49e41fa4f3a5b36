import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lineups (
      id uuid primary key default gen_random_uuid(),
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      picks uuid[] not null,
      reserves uuid[] not null,
      modifier text not null check (modifier in ('none', 'captain', 'gamble', 'underdog')),
      modifier_target uuid,
      saved_costs smallint[] not null,
      new_costs jsonb not null default '{}',
      total_cost integer not null,
      version integer not null,
      saved_at timestamptz not null,
      needs_resave boolean not null default false,
      broken_at timestamptz,
      carried_over boolean not null default false,
      counts boolean not null default true,
      substitutions jsonb not null default '[]',
      modifier_effect numeric(7, 1),
      points numeric(7, 1),
      rank smallint,
      unique (event_id, membership_id, carried_over)
    );
    create index on lineups (membership_id, event_id) include (counts, needs_resave, points, rank);

    create table match_sheets (
      event_id uuid not null references events on delete cascade,
      ratings_version integer not null default 0,
      manager_count smallint not null default 0,
      result jsonb,
      settings jsonb not null,
      primary key (event_id) include (manager_count, result)
    );

    create table match_players (
      event_id uuid not null references match_sheets on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      role text not null check (role in ('GK', 'DEF', 'MID', 'FWD')),
      cost smallint not null,
      pickable boolean not null,
      primary key (event_id, membership_id)
    );
    create index on match_players (membership_id);

    create table ratings (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      played boolean not null,
      vote numeric(3, 1) check ((vote is not null) = played),
      goals smallint not null,
      assists smallint not null,
      yellow boolean not null,
      red boolean not null,
      own_goals smallint not null,
      goals_conceded smallint,
      penalties_saved smallint not null default 0,
      penalties_missed smallint not null default 0,
      bonuses jsonb not null default '[]',
      fanta_score numeric(6, 1) not null,
      primary key (event_id, membership_id)
    );
    create index on ratings (membership_id)
      include (event_id, vote, goals, assists, fanta_score, played);

    create table accepted_saves (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      kind text not null check (kind in ('lineup', 'ratings')),
      save_id text not null,
      reply json not null,
      primary key (event_id, membership_id, kind, save_id)
    );
    create index on accepted_saves (membership_id);

    create table standings (
      season_id uuid not null references seasons on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      team_matches integer not null,
      matches integer not null,
      total numeric(10, 1) not null,
      best numeric(7, 1) not null,
      previous_total numeric(10, 1) not null,
      previous_best numeric(7, 1) not null,
      matches_played integer not null,
      goals integer not null,
      assists integer not null,
      vote_total numeric(7, 1) not null,
      score_total numeric(9, 1) not null,
      form numeric(6, 1),
      recent_scores jsonb,
      primary key (season_id, membership_id)
    ) with (fillfactor = 50);
    create index on standings (membership_id);

    create table member_merges (
      merged_id uuid primary key references memberships on delete cascade,
      kept_id uuid not null references memberships on delete cascade
    );
    create index on member_merges (kept_id);

    create table match_votes (
      event_id uuid not null references match_sheets on delete cascade,
      voter_id uuid not null references memberships on delete cascade,
      candidate_id uuid not null references memberships on delete cascade,
      primary key (event_id, voter_id)
    );
    create index on match_votes (voter_id);
    create index on match_votes (candidate_id);
  `.execute(db);
}
