import { MODIFIERS } from "@fantamates/domain/rules/lineup";
import type { RatedPlayer } from "@fantamates/domain/rules/lineup-score";
import { scorePlayer, type Performance } from "@fantamates/domain/rules/player-score";
import { PRESETS } from "@fantamates/domain/rules/presets";
import { ROLES, type Role } from "@fantamates/domain/rules/roles";
import { defaultSettings, type GameSettings } from "@fantamates/domain/rules/settings";
import fc from "fast-check";

export const SEEDED = { seed: 2027, numRuns: 150 };
export const FIVE_A_SIDE: Role[] = ["GK", "DEF", "MID", "MID", "FWD"];

const counter = fc.nat({ max: 3 });

export const anyPerformance: fc.Arbitrary<Performance> = fc.record({
  played: fc.nat({ max: 3 }).map((roll) => roll > 0),
  vote: fc.integer({ min: 8, max: 20 }).map((halves) => halves / 2),
  goals: counter,
  assists: counter,
  yellow: fc.boolean(),
  red: fc.boolean(),
  ownGoals: counter,
  goalsConceded: fc.option(counter),
  penaltiesSaved: counter,
  penaltiesMissed: counter,
});

export const anyModifier = fc.constantFrom(...MODIFIERS);

export const anySettings: fc.Arbitrary<GameSettings> = fc
  .tuple(fc.constantFrom(...Object.values(PRESETS)), fc.integer({ min: 40, max: 100 }))
  .map(([preset, budget]) => ({ ...defaultSettings(5), ...preset, budget }));

/** Up to nine players, of whom the first five fill the five-a-side slots. */
export const anyRoster = fc
  .array(
    fc.record({
      role: fc.constantFrom(...ROLES),
      cost: fc.integer({ min: 1, max: 25 }),
      performance: anyPerformance,
    }),
    { minLength: 5, maxLength: 9 },
  )
  .map((players) =>
    players.map((player, at) => ({
      ...player,
      id: `p${at}`,
      role: FIVE_A_SIDE[at] ?? player.role,
    })),
  );

export function rate(
  roster: { id: string; role: Role; cost: number; performance: Performance }[],
  { scoring }: GameSettings,
): RatedPlayer[] {
  return roster.map((player) => ({
    ...player,
    ...scorePlayer(player.performance, player.role, scoring),
  }));
}

export function combinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, at) =>
    combinations(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]),
  );
}
