import { type Role, ROLES } from "./roles";

export interface SidePlayer {
  id: string;
  role: Role;
  cost: number;
  /** Null until they have been rated. */
  form: number | null;
}

export type Sides = [string[], string[]];

interface Placed {
  id: string;
  role: Role;
  /** How far above the group's average. */
  edge: number;
  side: 1 | -1;
}

const DEALS = 24;
/** Splits whose averages are this near the best count as just as fair, so that a shuffle varies. */
const UNNOTICED_GAP = 0.05;
const TOO_SMALL_TO_MATTER = 1e-9;

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Over the players who have a form; null when none has. */
export function averageForm(players: readonly SidePlayer[]): number | null {
  const forms = players.flatMap(({ form }) => form ?? []);
  return forms.length > 0 ? meanOf(forms) : null;
}

/** Form, with newcomers taken as average. Before anyone has been rated, prices stand in for it. */
function strengthAmong(players: readonly SidePlayer[]): (player: SidePlayer) => number {
  const average = averageForm(players);
  return ({ form, cost }) => (average === null ? cost : (form ?? average));
}

export function averageStrength(
  side: readonly SidePlayer[],
  everyone: readonly SidePlayer[],
): number | null {
  return side.length > 0 ? meanOf(side.map(strengthAmong(everyone))) : null;
}

function shuffled<Item>(items: readonly Item[], random: () => number): Item[] {
  return items
    .map((item) => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

/** Dealing role by role, left and right in turn, splits each role and the whole group evenly. */
function deal(players: readonly Omit<Placed, "side">[], random: () => number): Placed[] {
  const mixed = shuffled(players, random);
  return shuffled(ROLES, random)
    .flatMap((role) => mixed.filter((player) => player.role === role))
    .map((player, turn) => ({ ...player, side: turn % 2 === 0 ? 1 : -1 }));
}

const gapOf = (placed: Placed[]): number =>
  placed.reduce((sum, { edge, side }) => sum + edge * side, 0);

function bestSwap(placed: Placed[]): Placed[] {
  const gap = gapOf(placed);
  const others = placed.filter(({ side }) => side === -1);
  let best = { pair: [] as Placed[], gap: Math.abs(gap) - TOO_SMALL_TO_MATTER };
  for (const one of placed.filter(({ side }) => side === 1)) {
    for (const other of others) {
      const after = Math.abs(gap - 2 * (one.edge - other.edge));
      if (one.role === other.role && after < best.gap) best = { pair: [one, other], gap: after };
    }
  }
  return best.pair;
}

function evenedOut(placed: Placed[]): Placed[] {
  for (let pair = bestSwap(placed); pair.length > 0; pair = bestSwap(placed)) {
    for (const player of pair) player.side = player.side === 1 ? -1 : 1;
  }
  return placed;
}

/** Two sides, even in numbers and in each role, that no swap of two like players makes closer. */
export function makeFairSides(
  players: readonly SidePlayer[],
  random: () => number = Math.random,
): Sides {
  const strengthOf = strengthAmong(players);
  const average = meanOf(players.map(strengthOf));
  const measured = players.map((player) => ({
    id: player.id,
    role: player.role,
    edge: strengthOf(player) - average,
  }));

  const deals = Array.from({ length: DEALS }, () => evenedOut(deal(measured, random)));
  const gaps = deals.map((placed) => Math.abs(gapOf(placed)) / (players.length / 2));
  const closeEnough = Math.min(...gaps) + UNNOTICED_GAP;
  const closest = deals[gaps.findIndex((gap) => gap <= closeEnough)] ?? [];
  const idsOn = (wanted: number): string[] =>
    closest.filter(({ side }) => side === wanted).map(({ id }) => id);
  return [idsOn(1), idsOn(-1)];
}
