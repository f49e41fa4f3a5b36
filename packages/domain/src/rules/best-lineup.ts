import { knapsackSteps } from "./knapsack";
import { MODIFIERS, slotGroups, totalCost, type Lineup, type Modifier } from "./lineup";
import type { RatedPlayer } from "./lineup-score";
import { modifierEffect } from "./modifiers";
import { fromTenths, sumPoints, toTenths } from "./points";
import type { GameSettings } from "./settings";

export interface BestLineup extends Omit<Lineup, "reserves"> {
  totalCost: number;
  modifierEffect: number;
  points: number;
}

interface Selection {
  tenths: number;
  picks: RatedPlayer[];
  modifier: Modifier;
  modifierTarget: string | null;
}

/** The best selections of one size, by the credits they spend. */
interface Shelf {
  plain: Map<number, Selection>;
  boosted: Map<number, Selection>;
}

const emptyShelf = (): Shelf => ({ plain: new Map(), boosted: new Map() });

function bestModifier(player: RatedPlayer, { modifiers }: GameSettings): Modifier {
  return MODIFIERS.reduce((best, modifier) =>
    modifierEffect(modifier, player, modifiers) > modifierEffect(best, player, modifiers)
      ? modifier
      : best,
  );
}

/** Tries `player` in each selection of `smaller`, and keeps in `larger` those that beat its own. */
function tryPlayer(
  player: RatedPlayer,
  smaller: Shelf,
  larger: Shelf,
  settings: GameSettings,
): void {
  const extend = (from: keyof Shelf, to: keyof Shelf, modifier: Modifier): void => {
    const gain =
      toTenths(player.fantaScore) + toTenths(modifierEffect(modifier, player, settings.modifiers));
    smaller[from].forEach((selection, spent) => {
      const cost = spent + player.cost;
      const tenths = selection.tenths + gain;
      if (cost > settings.budget || tenths <= (larger[to].get(cost)?.tenths ?? -Infinity)) return;
      larger[to].set(cost, {
        tenths,
        picks: [...selection.picks, player],
        modifier: modifier === "none" ? selection.modifier : modifier,
        modifierTarget: modifier === "none" ? selection.modifierTarget : player.id,
      });
    });
  };
  extend("plain", "plain", "none");
  extend("boosted", "boosted", "none");
  extend("plain", "boosted", bestModifier(player, settings));
}

/** The valid lineup and modifier that would have scored most, found as a knapsack. */
export function bestLineup(
  pickable: readonly RatedPlayer[],
  settings: GameSettings,
): BestLineup | null {
  let filled = emptyShelf();
  filled.plain.set(0, { tenths: 0, picks: [], modifier: "none", modifierTarget: null });

  const bestFirst = [...pickable].sort((a, b) => b.fantaScore - a.fantaScore);
  for (const { slots, players } of slotGroups(bestFirst, settings)) {
    const { steps, full } = knapsackSteps(filled, slots, emptyShelf);
    for (const player of players) {
      for (const [smaller, larger] of steps) tryPlayer(player, smaller, larger, settings);
    }
    filled = full;
  }

  const [best] = [...filled.boosted.values()].sort(
    (a, b) => b.tenths - a.tenths || totalCost(a.picks) - totalCost(b.picks),
  );
  if (!best) return null;
  const points = fromTenths(best.tenths);
  return {
    picks: best.picks.map((player) => player.id),
    modifier: best.modifier,
    modifierTarget: best.modifierTarget,
    totalCost: totalCost(best.picks),
    modifierEffect: sumPoints([points, ...best.picks.map((player) => -player.fantaScore)]),
    points,
  };
}
