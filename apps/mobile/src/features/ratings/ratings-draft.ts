import type { BodyInput, Reply } from "@fantamates/domain/contract/calls";
import type { MatchResult } from "@fantamates/domain/contract/matches/match";
import type { SheetPlayer } from "@fantamates/domain/contract/ratings/schemas";
import { DID_NOT_PLAY, type Performance } from "@fantamates/domain/rules/player-score";
import { byRole } from "@fantamates/domain/rules/roles";
import type { Scoring } from "@fantamates/domain/rules/settings";

export type RatingsSheet = Reply<"getRatingsSheet">;
export type Publication = BodyInput<"publishRatings">;
type Roster = Pick<RatingsSheet, "players" | "scoring">;

export interface RatingsDraft {
  /** What has been entered so far, by member id. */
  entered: Record<string, Performance>;
  result: MatchResult | null;
  /** The published version that this draft corrects, 0 for none. */
  baseVersion: number;
}

export interface RatingLine {
  player: SheetPlayer;
  performance: Performance;
}

const AWAITING_VOTE: Performance = { ...DID_NOT_PLAY, played: true };

export function awaitsVote({ played, vote }: Performance): boolean {
  return played && vote === null;
}

export function countsConceded({ player, performance }: RatingLine, scoring: Scoring): boolean {
  const scores = scoring.goalConceded !== 0 || scoring.cleanSheet !== 0;
  return scores && player.role === "GK" && performance.played;
}

function loneKeeper(lines: readonly RatingLine[], scoring: Scoring): RatingLine | undefined {
  const keepers = lines.filter((line) => countsConceded(line, scoring));
  return keepers.length === 1 ? keepers[0] : undefined;
}

/** The players to rate, as they would be published now. With no call-up, that is everyone. */
export function linesOf(
  { entered, result }: RatingsDraft,
  { players, scoring }: Roster,
): RatingLine[] {
  const hasCallup = players.some((player) => player.calledUp);
  const lines = players
    .filter((player) => !hasCallup || player.calledUp || entered[player.id])
    .map((player) => ({
      player,
      performance:
        entered[player.id] ?? (hasCallup && !player.isOut ? AWAITING_VOTE : DID_NOT_PLAY),
    }));

  const keeper = loneKeeper(lines, scoring);
  if (result && keeper?.performance.goalsConceded === null) {
    keeper.performance = { ...keeper.performance, goalsConceded: result.goalsAgainst };
  }
  return lines;
}

/** From the keeper to the attack. */
export function linesByRole(draft: RatingsDraft, roster: Roster): RatingLine[] {
  return linesOf(draft, roster).sort((a, b) => byRole(a.player, b.player));
}

export function draftOf(
  { ratings, result = null, baseVersion = 0 }: Publication,
  roster: Roster,
): RatingsDraft {
  const entered = Object.fromEntries(
    ratings.map(({ memberId, ...performance }) => [memberId, { ...DID_NOT_PLAY, ...performance }]),
  );
  const draft = { entered, result, baseVersion };
  const keeper = loneKeeper(linesOf(draft, roster), roster.scoring);
  // Goals conceded that came from the result go on following it when it is corrected.
  return keeper && keeper.performance.goalsConceded === result?.goalsAgainst
    ? withEntries(draft, [keeper.player.id], { goalsConceded: null })
    : draft;
}

export function publicationOf(draft: RatingsDraft, roster: Roster): Publication {
  const ratings = linesOf(draft, roster).map(({ player, performance }) => ({
    memberId: player.id,
    ...(performance.played ? performance : DID_NOT_PLAY),
  }));
  return { ratings, result: draft.result, baseVersion: draft.baseVersion };
}

export function withEntries(
  draft: RatingsDraft,
  memberIds: readonly string[],
  change: Partial<Performance>,
): RatingsDraft {
  const changed = memberIds.map(
    (id) => [id, { ...(draft.entered[id] ?? AWAITING_VOTE), ...change }] as const,
  );
  return { ...draft, entered: { ...draft.entered, ...Object.fromEntries(changed) } };
}

/** Those about whom the admin has not yet said anything final, and who were expected to play. */
export function restOf(draft: RatingsDraft, lines: readonly RatingLine[]): string[] {
  return lines
    .filter(({ player, performance }) =>
      draft.entered[player.id] ? awaitsVote(performance) : !player.isOut,
    )
    .map(({ player }) => player.id);
}
