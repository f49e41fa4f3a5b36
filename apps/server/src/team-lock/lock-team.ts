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

const takeLock = precompile((db, given: Placeholders<{ teamId: string }>) =>
  db
    .selectFrom("teams")
    .select([
      "id",
      "name",
      "season_id as seasonId",
      "time_zone as timeZone",
      "currency",
      ...SETTINGS_COLUMNS,
    ])
    .where("id", "=", given.teamId)
    .forNoKeyUpdate(),
);

// A statement of its own, so that it sees all that was committed while we waited for the lock.
const readUnderLock = precompile(
  (db, given: Placeholders<{ teamId: string; actorId: string | null; change: string }>) =>
    db.selectNoFrom((eb) => [
      sql<Date>`clock_timestamp()`.as("now"),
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
  const [team] = await takeLock(db, { teamId });
  const actorId = actor?.memberId ?? null;
  const change = JSON.stringify({ teamId, actorId, ...audience } satisfies TeamChange);
  const [state] = await readUnderLock(db, { teamId, actorId, change });

  if (!team || !state || (actor && state.actorIsAdmin === null))
    throw new ApiError("team_not_found");
  if (actor?.isAdmin && !state.actorIsAdmin) throw new ApiError("forbidden");

  const write = { db, team, now: state.now, actorId };
  if (state.nextKickoff && state.nextKickoff <= state.now) await settleMatches(write);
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
