import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table attendance (
      event_id uuid not null references events on delete cascade,
      membership_id uuid not null references memberships on delete cascade,
      present boolean not null,
      primary key (event_id, membership_id)
    );
    create index on attendance (membership_id);

    create table fees (
      id uuid primary key default gen_random_uuid(),
      membership_id uuid not null references memberships on delete cascade,
      season_id uuid not null references seasons on delete cascade,
      amount_due numeric(7, 2) check (amount_due >= 0),
      currency char(3) not null default 'EUR',
      unique (membership_id, season_id)
    );
    create index on fees (season_id);

    create table fee_payments (
      id uuid primary key,
      fee_id uuid not null references fees on delete cascade,
      amount numeric(7, 2) not null check (amount > 0),
      paid_on date not null,
      note text,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on fee_payments (fee_id);

    create table medical_checks (
      id uuid primary key default gen_random_uuid(),
      membership_id uuid not null references memberships on delete cascade,
      check_date date not null,
      expires_on date not null check (expires_on >= check_date),
      note text
    );
    create index on medical_checks (membership_id, expires_on);
    create index on medical_checks (expires_on);

    create table desk_receipts (
      id uuid primary key,
      membership_id uuid not null references memberships on delete cascade,
      digest bytea
    );
    create index on desk_receipts (membership_id);

    create table exemptions (
      membership_id uuid primary key references memberships on delete cascade,
      fees boolean not null default false,
      medical boolean not null default false
    );

    create table trial_formations (
      id uuid primary key,
      event_id uuid not null references events on delete cascade,
      name text not null,
      items jsonb not null,
      created_at timestamptz not null default clock_timestamp(),
      updated_at timestamptz not null
    );
    create index on trial_formations (event_id);
  `.execute(db);
}
