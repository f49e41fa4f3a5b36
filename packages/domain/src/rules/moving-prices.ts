import type { Costs, LineupRules, PricedPlayer } from "./lineup";
import { lineupObstacles } from "./playability";
import { suggestPrices } from "./suggest-prices";

export const LARGEST_PRICE_MOVE = 2;

/**
 * The new cost of each player whose price moves toward what their form is worth. Someone with no
 * form stays put, and a rise stops short of leaving no lineup affordable.
 */
export function movePrices(
  pickable: readonly (PricedPlayer & { form: number | null })[],
  rules: LineupRules,
): Costs {
  const worth = suggestPrices(
    pickable.map(({ id, role, form }) => ({ id, role, average: form })),
    rules,
  );
  const market = pickable.map((player) => {
    const gap = player.form === null ? 0 : (worth[player.id] ?? player.cost) - player.cost;
    const move = Math.sign(gap) * Math.min(Math.abs(gap), LARGEST_PRICE_MOVE);
    return { ...player, before: player.cost, move };
  });
  const isTooDear = (): boolean =>
    lineupObstacles(market, rules).some((obstacle) => obstacle.kind === "budget");

  // Falls go first, since they make room for the rises.
  for (const player of market.sort((a, b) => a.move - b.move)) {
    player.cost += player.move;
    while (player.cost > player.before && isTooDear()) player.cost--;
  }
  const moved = market.filter((player) => player.cost !== player.before);
  return Object.fromEntries(moved.map((player) => [player.id, player.cost]));
}
