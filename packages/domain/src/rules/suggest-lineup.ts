import {
  playersNamed,
  slotGroups,
  totalCost,
  type LineupRules,
  type PricedPlayer,
  type SlotGroup,
} from "./lineup";

export interface Candidate extends PricedPlayer {
  form: number | null;
  /** Null until the match has a call-up. */
  calledUp: boolean | null;
  isOut: boolean;
}

const UNKNOWN_FORM = 6;
const LONG_SHOT = 0.01;

const isExpected = (player: Candidate): boolean => player.calledUp !== false && !player.isOut;

/** The least that the empty slots can be filled for. Each group lists its cheapest first. */
function costToFinish(groups: readonly SlotGroup<Candidate>[], picks: readonly string[]): number {
  const picked = new Set(picks);
  let cost = 0;
  for (const { slots, players } of groups) {
    const free = players.filter((player) => !picked.has(player.id));
    const empty = slots - (players.length - free.length);
    if (empty < 0 || empty > free.length) return Infinity;
    cost += totalCost(free.slice(0, empty));
  }
  return cost;
}

/** A random order in which a player comes early in proportion to their weight. */
function drawOrder(players: readonly Candidate[], random: () => number): Candidate[] {
  const weightOf = (player: Candidate): number =>
    Math.max(player.form ?? UNKNOWN_FORM, 1) ** 3 * (isExpected(player) ? 1 : LONG_SHOT);
  return players
    .map((player) => ({ player, turn: -Math.log(1 - random()) / weightOf(player) }))
    .sort((a, b) => a.turn - b.turn)
    .map(({ player }) => player);
}

function fillSlots(
  kept: readonly string[],
  pool: readonly Candidate[],
  rules: LineupRules,
): string[] | null {
  const cheapestFirst = [...pool].sort((a, b) => a.cost - b.cost);
  const groups = slotGroups(cheapestFirst, rules);
  const canFinish = (picks: readonly string[]): boolean =>
    totalCost(playersNamed(picks, pool)) + costToFinish(groups, picks) <= rules.budget;
  if (!canFinish(kept)) return null;

  const picks = [...kept];
  for (const { id } of pool) {
    if (picks.length === rules.lineupSize) break;
    if (!picks.includes(id) && canFinish([...picks, id])) picks.push(id);
  }
  return picks;
}

/**
 * Fills the empty slots at random within the budget, favouring form and those expected to play.
 * Null when the picks so far cannot be made into a valid lineup.
 */
export function suggestLineup(
  picks: readonly string[],
  pickable: readonly Candidate[],
  rules: LineupRules,
  random: () => number = Math.random,
): string[] | null {
  const kept = playersNamed(picks, pickable).map((player) => player.id);
  const drawn = drawOrder(pickable, random);
  // Absentees who were drawn late are a last resort, or dear early picks would force them in.
  const shortlist = drawn.filter(
    (player, turn) => isExpected(player) || turn < rules.lineupSize || kept.includes(player.id),
  );
  return fillSlots(kept, shortlist, rules) ?? fillSlots(kept, drawn, rules);
}
