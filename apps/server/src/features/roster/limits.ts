import { ApiError } from "@fantamates/domain/contract/api-error";
import { LIMITS } from "@fantamates/domain/rules/limits";

import { rowCount } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";

async function countActive(db: Database, of: "team_id" | "user_id", id: string): Promise<number> {
  const { count } = await db
    .selectFrom("memberships")
    .select(rowCount)
    .where(of, "=", id)
    .where("active", "=", true)
    .executeTakeFirstOrThrow();
  return count;
}

export async function requireRoomInTeam({ db, team }: TeamWrite, arrivals: number): Promise<void> {
  const limit = LIMITS.activeMembers;
  if ((await countActive(db, "team_id", team.id)) + arrivals > limit)
    throw new ApiError("team_full", { limit });
}

export async function requireRoomForTeam(db: Database, userId: string): Promise<void> {
  const limit = LIMITS.teamsPerUser;
  if ((await countActive(db, "user_id", userId)) >= limit)
    throw new ApiError("too_many_teams", { limit });
}
