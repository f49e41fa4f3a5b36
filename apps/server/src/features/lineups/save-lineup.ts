import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Reply } from "@fantamates/domain/contract/calls";
import { type Lineup, playersNamed, totalCost } from "@fantamates/domain/rules/lineup";
import { lineupProblems } from "@fantamates/domain/rules/lineup-validity";
import { withIdsReplaced } from "@fantamates/domain/rules/saved-lineup";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import { anyOf } from "../../db/expressions";
import { type Placeholders, precompile } from "../../db/precompile";
import { excluded } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import { currentIds } from "../claims/merges";
import { earlierReply, rememberReply, type SaveKey } from "../matches/accepted-saves";
import { type MatchKey, teamMatches } from "../matches/match-queries";
import { withdrawNotices } from "../notifications/withdraw";
import { pickablePlayers } from "../teams/game-queries";
import { savedLineups } from "./stored-lineups";

type Saved = Reply<"saveLineup">;

const selectSaveState = precompile(
  (db, given: Placeholders<MatchKey & SaveKey & { named: string[] }>) =>
    teamMatches(db, given.teamId)
      .select([
        "e.status",
        earlierReply<Saved>(db, "lineup", given).as("earlierReply"),
        jsonObjectFrom(
          savedLineups(db, given.matchId).where("l.membership_id", "=", given.memberId),
        ).as("stored"),
        jsonArrayFrom(pickablePlayers(db, given.teamId).where("m.id", "=", anyOf(given.named))).as(
          "pickable",
        ),
      ])
      .where("e.id", "=", given.matchId),
);

const storeLineup = precompile(
  (
    db,
    given: Placeholders<SaveKey & Lineup & Saved & { costs: number[]; now: Date; reply: Saved }>,
  ) =>
    db
      .with("remembered", (cte) => rememberReply(cte, "lineup", given))
      .insertInto("lineups")
      .values({
        event_id: given.matchId,
        membership_id: given.memberId,
        picks: given.picks,
        reserves: given.reserves,
        modifier: given.modifier,
        modifier_target: given.modifierTarget,
        saved_costs: given.costs,
        total_cost: given.totalCost,
        version: given.version,
        saved_at: given.now,
      })
      .onConflict((conflict) =>
        conflict
          .columns(["event_id", "membership_id", "carried_over"])
          .doUpdateSet(
            excluded([
              "picks",
              "reserves",
              "modifier",
              "modifier_target",
              "saved_costs",
              "new_costs",
              "total_cost",
              "version",
              "saved_at",
              "needs_resave",
              "broken_at",
            ]),
          ),
      ),
);

export async function saveLineup(
  write: TeamWrite,
  owner: { matchId: string; memberId: string },
  { saveId, baseVersion, ...choice }: Body<"saveLineup">,
): Promise<Saved> {
  const { db, team, now } = write;
  const lineup = choice.modifier === "none" ? { ...choice, modifierTarget: null } : choice;
  const key = { ...owner, teamId: team.id, saveId: saveId ?? null };
  const named = [...lineup.picks, ...lineup.reserves];
  const [match] = await selectSaveState(db, { ...key, named });
  if (!match) throw new ApiError("event_not_found");
  if (match.earlierReply) return match.earlierReply;

  const { status, stored, pickable } = match;
  if (status === "cancelled") throw new ApiError("match_cancelled");
  if (status !== "scheduled") {
    throw new ApiError("lineup_locked", { earlierLineupStands: stored !== null });
  }
  const version = stored?.version ?? 0;
  if ((baseVersion ?? version) !== version) {
    throw new ApiError("stale_version", { version, lineup: stored });
  }
  const [problem] = lineupProblems(lineup, pickable, team);
  if (problem?.kind === "unavailable") {
    // A save that waited for signal may name a joiner whose claim has been confirmed since.
    const currentId = await currentIds(db, problem.memberIds);
    if (problem.memberIds.every((id) => currentId(id) !== id)) {
      const current = withIdsReplaced(lineup, currentId);
      return saveLineup(write, owner, { saveId, baseVersion, ...current });
    }
  }
  if (problem) throw new ApiError(`lineup_${problem.kind}`, problem);

  const reply = {
    version: version + 1,
    totalCost: totalCost(playersNamed(lineup.picks, pickable)),
  };
  const costs = playersNamed(named, pickable).map((player) => player.cost);
  await storeLineup(db, { ...key, ...lineup, ...reply, costs, now, reply });
  if (!stored || stored.needsResave) {
    const kind = stored ? "lineup_needs_resave" : "lineup_missing";
    await withdrawNotices(write, { kind, event: { id: owner.matchId } }, owner.memberId);
  }
  return reply;
}
