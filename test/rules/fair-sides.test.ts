import {
  averageStrength,
  makeFairSides,
  type SidePlayer,
} from "@fantamates/domain/rules/fair-sides";
import { ROLES } from "@fantamates/domain/rules/roles";
import fc from "fast-check";
import { expect, it } from "vitest";

const seeded = (seed: number) => () => (seed = (seed * 48_271 + 1) % 2_147_483_647) / 2_147_483_647;

const group = (maxLength: number) =>
  fc
    .array(
      fc.record({
        role: fc.constantFrom(...ROLES),
        cost: fc.integer({ min: 1, max: 50 }),
        form: fc.option(fc.integer({ min: 30, max: 140 }).map((tenths) => tenths / 10)),
      }),
      { minLength: 2, maxLength, size: "max" },
    )
    .map((players) => players.map((player, index) => ({ ...player, id: String(index) })));

function isEven(players: SidePlayer[], side: string[]) {
  const groups = [
    players,
    ...ROLES.map((role) => players.filter((player) => player.role === role)),
  ];
  return groups.every(
    (alike) => Math.abs(alike.length - 2 * alike.filter(({ id }) => side.includes(id)).length) <= 1,
  );
}

function gapOf(players: SidePlayer[], side: string[]) {
  const average = (onSide: boolean) =>
    averageStrength(
      players.filter(({ id }) => side.includes(id) === onSide),
      players,
    )!;
  return Math.abs(average(true) - average(false));
}

it("puts everyone on one side, even in numbers and in each role", () => {
  fc.assert(
    fc.property(group(60), fc.nat(), (players, seed) => {
      const sides = makeFairSides(players, seeded(seed));
      expect(sides.flat().sort()).toEqual(players.map(({ id }) => id).sort());
      expect(isEven(players, sides[0])).toBe(true);
    }),
    { seed: 11, numRuns: 100 },
  );
});

it("comes within a tenth of the closest split there is", () => {
  fc.assert(
    fc.property(group(11), fc.nat(), (players, seed) => {
      const splits = Array.from({ length: 2 ** players.length }, (_, bits) =>
        players.filter((_player, index) => (bits >> index) & 1).map(({ id }) => id),
      );
      const gaps = splits
        .filter((side) => isEven(players, side))
        .map((side) => gapOf(players, side));
      const [side] = makeFairSides(players, seeded(seed));
      expect(gapOf(players, side)).toBeLessThan(Math.min(...gaps) + 0.1);
    }),
    { seed: 12, numRuns: 100 },
  );
});

it("goes by price before anyone has been rated", () => {
  const players = [30, 29, 5, 4].map((cost) => ({
    id: String(cost),
    role: "MID" as const,
    cost,
    form: null,
  }));
  const sides = makeFairSides(players, seeded(1)).map((side) => side.sort().join());
  expect(sides.sort()).toEqual(["29,5", "30,4"]);
});
