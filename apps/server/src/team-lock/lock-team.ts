import { ApiError } from "@fantamates/domain/contract/api-error";
import { sql } from "kysely";

import { type Placeholders, precompile } from "../db/precompile";
import type { Database } from "../db/tables";
import {
  type Audience,
  CHANGE_CHANNEL,
  type TeamChange,
  WHOLE_TEAM,
} from "../features/live/team-change";
import { settleMatches } from "../features/matches/settle";
import type { MemberCaller } from "../http/handler";
import type { Services } from "../services";
import { SETTINGS_COLUMNS, type TeamWrite } from "./team-write";

// The update takes the row's FOR NO KEY UPDATE lock, and what it returns is computed after that.
const takeLock = precompile(
  (db, given: Placeholders<{ teamId: string; actorId: string | null; change: string }>) =>
    db
      .updateTable("teams")
      .set((eb) => ({ revision: eb("revision", "+", sql.lit(1)) }))
      .where("id", "=", given.teamId)
      .returning(["id", "name", "season_id as seasonId", "time_zone as timeZone", "currency"])
      .returning(SETTINGS_COLUMNS)
      .returning((eb) => [
        sql<Date>`clock_timestamp()`.as("now"),
        sql<boolean>`revision - 1 = (select revision from teams where id = ${given.teamId})`.as(
          "sawEveryWrite",
        ),
        eb
          .selectFrom("events")
          .select((events) => events.fn.min("starts_at").as("first"))
          .where("team_id", "=", given.teamId)
          .where("type", "=", sql.lit("match"))
          .where("status", "=", sql.lit("scheduled"))
          .as("nextKickoff"),
        eb
          .selectFrom("memberships")
          .select("is_admin")
          .where("id", "=", given.actorId)
          .where("active", "=", sql.lit(true))
          .as("actorIsAdmin"),
        // PostgreSQL sends this only if the transaction commits.
        sql`pg_notify(${CHANGE_CHANNEL}, ${given.change})`.as("announced"),
      ]),
);

interface LockOptions {
  actor?: MemberCaller;
  audience?: Audience;
}

/** For a transaction that is already open. Take several teams' locks in the order of their ids. */
export async function lockTeam(
  db: Database,
  teamId: string,
  { actor, audience = WHOLE_TEAM }: LockOptions = {},
): Promise<TeamWrite> {
  const actorId = actor?.memberId ?? null;
  const change = JSON.stringify({ teamId, actorId, ...audience } satisfies TeamChange);
  const [row] = await takeLock(db, { teamId, actorId, change });
  if (!row) throw new ApiError("team_not_found");

  const { sawEveryWrite, now, nextKickoff, actorIsAdmin, announced: _announced, ...team } = row;
  // A statement that waited for the lock reads other tables as they were before the wait.
  if (!sawEveryWrite) return lockTeam(db, teamId, { actor, audience });
  if (actor && actorIsAdmin === null) throw new ApiError("team_not_found");
  if (actor?.isAdmin && !actorIsAdmin) throw new ApiError("forbidden");

  const write = { db, team, now, actorId };
  if (nextKickoff && nextKickoff <= now) await settleMatches(write);
  return write;
}

/** Runs a member's change in one transaction under the team's lock, and tells `audience`'s open apps. */
export function writeTeam<Result>(
  { services, caller }: { services: Services; caller: MemberCaller },
  work: (write: TeamWrite) => Promise<Result>,
  audience?: Audience,
): Promise<Result> {
  return services.db
    .transaction()
    .execute(async (db) => work(await lockTeam(db, caller.teamId, { actor: caller, audience })));
}
