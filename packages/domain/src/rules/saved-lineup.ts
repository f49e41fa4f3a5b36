import {
  playersNamed,
  type Costs,
  type Lineup,
  type LineupRules,
  type PricedPlayer,
} from "./lineup";
import { shapeProblems } from "./lineup-validity";

/** Anyone who is or was in the team. */
export interface RosterPlayer extends PricedPlayer {
  pickable: boolean;
  /** The roster player whom they became through a claim. */
  mergedInto: string | null;
}

export interface CostedLineup extends Lineup {
  savedCosts: Costs;
  /** Costs set since the save that the lineup must still afford. */
  newCosts: Costs;
}

interface LineupReview {
  needsResave: boolean;
  wrongSize: boolean;
  /** It misses the size, the slots or the budget. A pick who left does not by itself break it. */
  broken: boolean;
}

export function reviewLineup(
  lineup: CostedLineup,
  roster: readonly RosterPlayer[],
  rules: LineupRules,
): LineupReview {
  const picks = playersNamed(lineup.picks, roster, { ...lineup.savedCosts, ...lineup.newCosts });
  const problems = shapeProblems(picks, rules);
  return {
    needsResave: problems.length > 0 || picks.some((pick) => !pick.pickable),
    wrongSize: problems.some((problem) => problem.kind === "size"),
    broken: problems.length > 0,
  };
}

/** A lineup that a change broke is forgiven in the first match to lock afterwards, but not its size. */
export function countsAtKickoff(review: LineupReview, isFirstLockSinceChange: boolean): boolean {
  return !review.broken || (isFirstLockSinceChange && !review.wrongSize);
}

/** Someone who ends up named twice keeps only their first place. */
export function withIdsReplaced<Named extends Lineup>(
  lineup: Named,
  replace: (id: string) => string,
): Named {
  const replaced = (ids: string[]): string[] => [...new Set(ids.map(replace))];
  const picks = replaced(lineup.picks);
  return {
    ...lineup,
    picks,
    reserves: replaced(lineup.reserves).filter((reserve) => !picks.includes(reserve)),
    modifierTarget: lineup.modifierTarget && replace(lineup.modifierTarget),
  };
}

/** Names each claimed player by who they are now. A lineup that held both ends up one pick short. */
export function followMerges<Saved extends CostedLineup>(
  lineup: Saved,
  roster: readonly RosterPlayer[],
): Saved {
  let current = lineup;
  for (const { id, mergedInto } of roster) {
    const kept = mergedInto && roster.find((player) => player.id === mergedInto);
    const savedCost = current.savedCosts[id];
    if (!kept || savedCost === undefined) continue;

    current = {
      ...withIdsReplaced(current, (named) => (named === id ? kept.id : named)),
      savedCosts: { [kept.id]: savedCost, ...current.savedCosts },
      newCosts: { ...current.newCosts, [kept.id]: kept.cost },
    };
  }
  return current;
}
