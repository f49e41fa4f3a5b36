import { countsAtKickoff, reviewLineup } from "@fantamates/domain/rules/saved-lineup";

import { anyOf } from "../../db/expressions";
import type { TeamWrite } from "../../team-lock/team-write";
import type { Game } from "../teams/game-queries";
import { type StoredLineup, storedLineups } from "./stored-lineups";

/** Decides at kickoff which of a match's lineups count, and returns those. */
export async function countLineups(
  { db, team, now }: TeamWrite,
  matchId: string,
  { roster, settings }: Game,
  isFirstLockSince: (change: Date) => boolean,
): Promise<StoredLineup[]> {
  const saved = await storedLineups(db)
    .innerJoin("memberships as owner", "owner.id", "l.membership_id")
    .select("l.broken_at as brokenAt")
    .where("l.event_id", "=", matchId)
    .where("owner.team_id", "=", team.id)
    .where("owner.active", "=", true)
    .execute();
  const counted = saved.filter((lineup) =>
    countsAtKickoff(
      reviewLineup(lineup, roster, settings),
      isFirstLockSince(lineup.brokenAt ?? now),
    ),
  );

  await db
    .updateTable("lineups")
    .set((eb) => ({
      counts: eb("id", "=", anyOf(counted.map((lineup) => lineup.id))).$castTo<boolean>(),
      needs_resave: false,
    }))
    .where("event_id", "=", matchId)
    .execute();
  return counted;
}
