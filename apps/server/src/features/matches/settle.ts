import type { TeamWrite } from "../../team-lock/team-write";
import { carryOver } from "../lineups/carry-over";
import { countLineups } from "../lineups/count-lineups";
import { type Game, readGame } from "../teams/game-queries";
import { teamMatches } from "./match-queries";

async function freeze(
  { db, now }: TeamWrite,
  matchId: string,
  { settings, roster }: Game,
  named: ReadonlySet<string>,
): Promise<void> {
  await db
    .updateTable("events")
    .set({ status: "locked", locked_at: now })
    .where("id", "=", matchId)
    .execute();
  await db.insertInto("match_sheets").values({ event_id: matchId, settings }).execute();

  const players = roster
    .filter((player) => player.pickable || named.has(player.id))
    .map(({ id, role, cost, pickable }) => ({
      event_id: matchId,
      membership_id: id,
      role,
      cost,
      pickable,
    }));
  if (players.length > 0) await db.insertInto("match_players").values(players).execute();
}

/**
 * Locks every match whose kickoff has passed, and freezes all that it will be scored by.
 * Call it again after putting a kickoff in the past.
 */
export async function settleMatches(write: TeamWrite): Promise<void> {
  const { db, team, now } = write;
  const due = await teamMatches(db, team.id)
    .select(["e.id", "e.season_id as seasonId", "e.starts_at as startsAt"])
    .where("e.status", "=", "scheduled")
    .where("e.starts_at", "<=", now)
    .orderBy("e.starts_at")
    .execute();
  const [first] = due;
  if (!first) return;

  const game = await readGame(db, team.id);
  const { lastLock } = await teamMatches(db, team.id)
    .select((eb) => eb.fn.max("e.locked_at").as("lastLock"))
    .where("e.status", "!=", "cancelled")
    .executeTakeFirstOrThrow();

  for (const match of due) {
    const isFirstLockSince = (change: Date): boolean =>
      match.startsAt <= first.startsAt && (lastLock === null || lastLock <= change);
    const own = await countLineups(write, match.id, game, isFirstLockSince);
    const carried = game.settings.houseRules.carryOver
      ? await carryOver(write, match, game, own)
      : [];
    const named = [...own, ...carried].flatMap(({ picks, reserves }) => [...picks, ...reserves]);
    await freeze(write, match.id, game, new Set(named));
  }
}
