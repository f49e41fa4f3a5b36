import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { Lineup, LineupRules, Modifier } from "@fantamates/domain/rules/lineup";
import { suggestLineup } from "@fantamates/domain/rules/suggest-lineup";

export const EMPTY_LINEUP: Lineup = {
  picks: [],
  reserves: [],
  modifier: "none",
  modifierTarget: null,
};

/** A reserve who is picked leaves the bench, and a modifier goes when its target does. */
function withPicks(lineup: Lineup, picks: string[]): Lineup {
  const next = { ...lineup, picks, reserves: lineup.reserves.filter((id) => !picks.includes(id)) };
  return picks.some((id) => id === lineup.modifierTarget) ? next : withModifier(next, "none", null);
}

export function withModifier(lineup: Lineup, modifier: Modifier, target: string | null): Lineup {
  return { ...lineup, modifier, modifierTarget: modifier === "none" ? null : target };
}

export function withPickToggled(lineup: Lineup, id: string): Lineup {
  const { picks } = lineup;
  return withPicks(
    lineup,
    picks.includes(id) ? picks.filter((pick) => pick !== id) : [...picks, id],
  );
}

/**
 * Names each claimed player by who they are now. Leaves out whoever is not among `players`, and the
 * reserves of a team that plays without.
 */
export function limitedTo(
  lineup: Lineup,
  players: readonly Pick<BuilderPlayer, "id" | "formerIds">[],
  rules: LineupRules,
): Lineup {
  const currentId = (named: string): string | undefined =>
    players.find(({ id, formerIds }) => id === named || formerIds?.includes(named))?.id;
  const known = (ids: string[]): string[] => [...new Set(ids.flatMap((id) => currentId(id) ?? []))];
  const reserves = rules.houseRules.reserves ? known(lineup.reserves) : [];
  const modifierTarget = lineup.modifierTarget && (currentId(lineup.modifierTarget) ?? null);
  return withPicks({ ...lineup, reserves, modifierTarget }, known(lineup.picks));
}

/** Fills the empty slots. A lineup that is full, or cannot be completed, is drawn afresh. */
export function withSuggestion(
  lineup: Lineup,
  pickable: readonly BuilderPlayer[],
  rules: LineupRules,
): Lineup {
  const completed =
    lineup.picks.length < rules.lineupSize ? suggestLineup(lineup.picks, pickable, rules) : null;
  return withPicks(lineup, completed ?? suggestLineup([], pickable, rules) ?? lineup.picks);
}

export function isSameLineup(one: Lineup, other: Lineup): boolean {
  const spelled = ({ picks, reserves, modifier, modifierTarget }: Lineup): string =>
    JSON.stringify([[...picks].sort(), reserves, modifier, modifierTarget]);
  return spelled(one) === spelled(other);
}
