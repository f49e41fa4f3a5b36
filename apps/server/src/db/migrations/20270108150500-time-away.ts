import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  // Those who are already gone are taken to have left after the last register that lists them.
  await sql`
    alter table memberships add column away tstzmultirange not null default '{}';

    update memberships as m
    set away = tstzmultirange(tstzrange(greatest(m.joined_at, (
      select max(e.starts_at) from attendance as a join events as e on e.id = a.event_id
      where a.membership_id = m.id)), null))
    where not m.active;
  `.execute(db);
}
