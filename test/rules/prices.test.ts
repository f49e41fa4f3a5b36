import { playersNamed, totalCost } from "@fantamates/domain/rules/lineup";
import { shapeProblems } from "@fantamates/domain/rules/lineup-validity";
import { movePrices } from "@fantamates/domain/rules/moving-prices";
import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { defaultSettings } from "@fantamates/domain/rules/settings";
import { suggestLatePrices, suggestPrices } from "@fantamates/domain/rules/suggest-prices";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyRoster, anySettings, combinations, FIVE_A_SIDE, SEEDED } from "./game-arbitraries";

const classic = defaultSettings(5);
const squad = Array.from({ length: 15 }, (_, at) => ({ id: `p${at}`, role: FIVE_A_SIDE[at % 5]! }));

describe("suggested prices", () => {
  test("put the best lineup at 120% of the budget", () => {
    const starred = squad.map((player, at) => ({
      ...player,
      average: null,
      stars: [5, 3, 1][Math.floor(at / 5)],
    }));
    expect(suggestPrices(starred, classic)).toMatchObject({ p0: 24, p5: 14, p10: 4 });
  });

  test("place a late joiner among the locked prices, and change none of those", () => {
    const regulars = [30, 6, 12].map((cost, at) => ({
      ...squad[at]!,
      cost,
      average: 6,
      costLocked: true,
    }));
    const late = [1, 3, 5].map((stars) => ({
      id: `stars${stars}`,
      role: "MID" as const,
      cost: 10,
      average: null,
      costLocked: false,
      stars,
    }));
    expect(suggestLatePrices([...regulars, ...late])).toEqual({
      stars1: 6,
      stars3: 12,
      stars5: 30,
    });
  });

  test("go by rank, so one freak average does not flatten the rest", () => {
    const priced = (top: number) =>
      suggestPrices(
        squad.map((player, at) => ({ ...player, average: at === 14 ? top : 5 + at / 10 })),
        classic,
      );
    expect(priced(30)).toEqual(priced(7));
    expect(priced(7).p0).toBe(4);
  });

  test("leave a lineup affordable on any budget that can buy one", () => {
    const smallBudget = fc.integer({ min: classic.lineupSize, max: 40 });
    const staysPlayable = fc.property(anyRoster, smallBudget, (roster, budget) => {
      const settings = { ...classic, budget };
      const players = roster.map((player) => ({ ...player, average: player.performance.vote }));
      const ids = players.map(({ id }) => id);
      const priced = playersNamed(ids, players, suggestPrices(players, settings));

      expect(lineupObstacles(priced, settings)).toEqual([]);
    });
    fc.assert(staysPlayable, SEEDED);
  });

  test("equal raising the spread step by step and listing every lineup", () => {
    const equalsBruteForce = fc.property(anyRoster, anySettings, (roster, settings) => {
      const players = roster.map(({ id, role, cost }) => ({ id, role, stars: (cost % 5) + 1 }));
      const pricedAt = (spread: number) =>
        players.map((p) => ({ ...p, cost: Math.round(4 + (spread * (p.stars - 1)) / 4) }));
      const lineupCosts = (spread: number) =>
        combinations(pricedAt(spread), 5)
          .filter((picks) => shapeProblems(picks, { ...settings, budget: Infinity }).length === 0)
          .map(totalCost);
      const leavesAQuarter = (costs: number[]) =>
        4 * costs.filter((cost) => cost <= settings.budget).length >= costs.length;

      let spread = 0;
      while (
        spread < 46 &&
        Math.max(...lineupCosts(spread)) < 1.2 * settings.budget &&
        leavesAQuarter(lineupCosts(spread + 1))
      ) {
        spread++;
      }
      const unproven = players.map((player) => ({ ...player, average: null }));
      expect(suggestPrices(unproven, settings)).toEqual(
        Object.fromEntries(pricedAt(spread).map(({ id, cost }) => [id, cost])),
      );
    });
    fc.assert(equalsBruteForce, SEEDED);
  });
});

describe("moving prices", () => {
  test("move toward form, and leave alone whoever has none", () => {
    const players = squad.map((player, at) => ({
      ...player,
      cost: 12,
      form: at === 7 ? null : at,
    }));
    const moved = movePrices(players, classic);
    expect(moved).toMatchObject({ p0: 10, p14: 14 });
    expect(moved).not.toHaveProperty("p7");
  });

  test("move by at most 2, and never price out every lineup", () => {
    const staysPlayable = fc.property(anyRoster, anySettings, (roster, loose) => {
      const [tooDear] = lineupObstacles(roster, { ...loose, budget: 0 });
      const settings = { ...loose, budget: tooDear?.kind === "budget" ? tooDear.cheapest : 0 };
      const players = roster.map((player) => ({ ...player, form: player.performance.vote }));
      const ids = players.map(({ id }) => id);
      const after = playersNamed(ids, players, movePrices(players, settings));

      after.forEach(({ cost }, at) => expect(Math.abs(cost - players[at]!.cost)).toBeLessThan(3));
      expect(lineupObstacles(after, settings)).toEqual([]);
    });
    fc.assert(staysPlayable, SEEDED);
  });
});
