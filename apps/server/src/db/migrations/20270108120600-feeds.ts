import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_feeds (
      user_id uuid not null references users on delete cascade,
      team_id uuid not null references teams on delete cascade,
      token_hash bytea not null unique,
      language text not null,
      primary key (team_id, user_id)
    );
    create index on calendar_feeds (user_id);
  `.execute(db);
}
