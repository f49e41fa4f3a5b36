import { sql } from "kysely";

import type { Database } from "../../db/tables";

export const CHANGE_CHANNEL = "team_changes";

/** Who may learn that a change happened. Admins and whoever made it always may. */
export interface Audience {
  wholeTeam: boolean;
  /** Told even when the change is that they were removed. */
  memberId?: string;
}

export const WHOLE_TEAM: Audience = { wholeTeam: true };
export const ADMINS_ONLY: Audience = { wholeTeam: false };

export function adminsAnd(memberId: string): Audience {
  return { wholeTeam: false, memberId };
}

export interface TeamChange extends Audience {
  teamId: string;
  actorId: string | null;
  /** Told alone. A deleted team has no memberships left to find its people by. */
  userId?: string;
}

/** For a change made without the team's lock, which otherwise does this. */
export async function announceChange(db: Database, change: TeamChange): Promise<void> {
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(change)})`.execute(db);
}
