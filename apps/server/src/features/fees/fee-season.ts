import { ApiError } from "@fantamates/domain/contract/api-error";
import type { TeamFees } from "@fantamates/domain/contract/fees/schemas";

import type { Database } from "../../db/tables";

export type FeeSeason = Pick<TeamFees, "season" | "seasons" | "currency">;

/** A season's fees share one currency, which a past season keeps when the team changes its own. */
export async function findFeeSeason(
  db: Database,
  teamId: string,
  seasonId: string,
): Promise<FeeSeason> {
  const rows = await db
    .selectFrom("seasons as s")
    .innerJoin("teams", "teams.id", "s.team_id")
    .select((eb) => [
      "s.id",
      "s.label",
      eb.fn
        .coalesce(
          eb
            .selectFrom("fees")
            .select("fees.currency")
            .whereRef("fees.season_id", "=", "s.id")
            .limit(1),
          "teams.currency",
        )
        .as("currency"),
    ])
    .where("s.team_id", "=", teamId)
    .orderBy("s.started_at", "desc")
    .execute();

  const found = rows.find(({ id }) => id === seasonId);
  if (!found) throw new ApiError("not_found");
  const { currency, ...season } = found;
  return { season, currency, seasons: rows.map(({ id, label }) => ({ id, label })) };
}
