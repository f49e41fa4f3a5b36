import { anyOf, databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { TeamChange } from "./team-change";

export interface Delivery {
  sessionId: string;
  teamId: string;
}

// Asked afresh for each change, so that a removal or a sign-out takes effect at once.
const liveSessions = (db: Database) =>
  db
    .selectFrom("memberships as m")
    .innerJoin("sessions as s", "s.user_id", "m.user_id")
    .select(["s.id as sessionId", "m.team_id as teamId"])
    .where("s.expires_at", ">", databaseNow);

export function findAudience(db: Database, change: TeamChange): Promise<Delivery[]> {
  if (change.userId) {
    return db
      .selectFrom("sessions")
      .select((eb) => [
        "id as sessionId",
        eb.cast<string>(eb.val(change.teamId), "uuid").as("teamId"),
      ])
      .where("user_id", "=", change.userId)
      .where("expires_at", ">", databaseNow)
      .execute();
  }
  const named = [change.actorId, change.memberId].filter((id) => typeof id === "string");
  return liveSessions(db)
    .where("m.team_id", "=", change.teamId)
    .where((eb) =>
      eb.or([
        eb("m.id", "=", anyOf(named)),
        eb.and(change.wholeTeam ? { "m.active": true } : { "m.active": true, "m.is_admin": true }),
      ]),
    )
    .execute();
}

export function findTeamsOf(db: Database, sessionIds: string[]): Promise<Delivery[]> {
  return liveSessions(db)
    .where("s.id", "=", anyOf(sessionIds))
    .where("m.active", "=", true)
    .execute();
}

export async function findStillSignedIn(db: Database, sessionIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", anyOf(sessionIds))
    .where("expires_at", ">", databaseNow)
    .execute();
  return new Set(rows.map((row) => row.id));
}
