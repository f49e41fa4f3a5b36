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
      amount_due numeric(7, 2),
      currency char(3) not null,
      unique (membership_id, season_id)
    );
    create index on fees (season_id);

    create table fee_payments (
      id uuid primary key,
      fee_id uuid not null references fees on delete cascade,
      amount numeric(7, 2) not null,
      paid_on date not null,
      note text
    );
    create index on fee_payments (fee_id);

    create table medical_checks (
      id uuid primary key default gen_random_uuid(),
      membership_id uuid not null references memberships on delete cascade,
      check_date date not null,
      expires_on date not null,
      note text
    );
    create index on medical_checks (membership_id, expires_on);
    create index on medical_checks (expires_on);
  `.execute(db);
}
