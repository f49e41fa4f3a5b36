import { bestLineup } from "@fantamates/domain/rules/best-lineup";
import { MODIFIERS, type Lineup, type PricedPlayer } from "@fantamates/domain/rules/lineup";
import { scoreLineup } from "@fantamates/domain/rules/lineup-score";
import { lineupProblems, shapeProblems } from "@fantamates/domain/rules/lineup-validity";
import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { defaultSettings, type GameSettings } from "@fantamates/domain/rules/settings";
import { suggestLineup } from "@fantamates/domain/rules/suggest-lineup";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  anyRoster,
  anySettings,
  combinations,
  FIVE_A_SIDE,
  rate,
  SEEDED,
} from "./game-arbitraries";

const classic = defaultSettings(5);
const idsOf = (players: PricedPlayer[]) => players.map(({ id }) => id);
const lineupOf = (picks: string[]): Lineup => ({
  picks,
  reserves: [],
  modifier: "none",
  modifierTarget: null,
});
const validLineups = (roster: PricedPlayer[], settings: GameSettings) =>
  combinations(roster, 5)
    .filter((picks) => shapeProblems(picks, settings).length === 0)
    .map(idsOf);

const squad = Array.from({ length: 20 }, (_, at) => ({
  id: `p${at}`,
  role: FIVE_A_SIDE[at % 5]!,
  cost: 20,
  form: 6,
  calledUp: true,
  isOut: false,
}));
const five = idsOf(squad.slice(0, 5));

describe("lineup problems", () => {
  test("spending exactly the budget is fine, and more is named", () => {
    expect(lineupProblems(lineupOf(five), squad, classic)).toEqual([]);
    const dearer = squad.map((player) => ({ ...player, cost: 21 }));
    expect(lineupProblems(lineupOf(five), dearer, classic)).toEqual([{ kind: "budget", over: 5 }]);
  });

  test("two keepers break the slots unless any role goes", () => {
    const lineup = lineupOf(["p0", "p5", "p2", "p3", "p4"]);
    expect(lineupProblems(lineup, squad, classic)).toEqual([
      { kind: "slots", role: "GK", picked: 2, needed: 1 },
      { kind: "slots", role: "DEF", picked: 0, needed: 1 },
    ]);
    const anyRole = { ...classic, houseRules: { ...classic.houseRules, anyRole: true } };
    expect(lineupProblems(lineup, squad, anyRole)).toEqual([]);
  });

  test.each<[string, Partial<Lineup>]>([
    ["repeated", { picks: ["p0", "p1", "p2", "p2", "p4"] }],
    ["repeated", { reserves: ["p0"] }],
    ["unavailable", { picks: ["p0", "p1", "p2", "p3", "stranger"] }],
    ["size", { picks: ["p0"] }],
    ["target", { modifier: "captain" }],
    ["target", { modifier: "gamble", modifierTarget: "p9" }],
    ["reserves", { reserves: ["p9"] }],
  ])("%s: %j", (kind, change) => {
    expect(lineupProblems({ ...lineupOf(five), ...change }, squad, classic)[0]?.kind).toBe(kind);
  });
});

describe("whether a lineup exists", () => {
  test("a new eleven-a-side team learns of its roles and its prices at once", () => {
    const midfielders = squad.map(({ id }) => ({ id, role: "MID" as const, cost: 10 }));
    expect(lineupObstacles(midfielders, defaultSettings(11))).toEqual([
      { kind: "role", role: "GK", available: 0, needed: 1 },
      { kind: "role", role: "DEF", available: 0, needed: 4 },
      { kind: "role", role: "FWD", available: 0, needed: 2 },
      { kind: "budget", cheapest: 110, budget: 100 },
    ]);
  });

  test("agrees with brute force", () => {
    const agrees = fc.property(anyRoster, anySettings, fc.nat(2), (all, settings, missing) => {
      const roster = all.slice(missing);
      const exists = validLineups(roster, settings).length > 0;
      expect(lineupObstacles(roster, settings).length === 0).toBe(exists);
    });
    fc.assert(agrees, SEEDED);
  });
});

test("the best lineup equals brute force", () => {
  const equalsBruteForce = fc.property(anyRoster, anySettings, (roster, settings) => {
    const players = rate(roster, settings);
    const pointsOf = (lineup: Lineup) =>
      scoreLineup({ ...lineup, savedCosts: {} }, players, settings).points;
    const everyScore = validLineups(roster, settings).flatMap((picks) =>
      MODIFIERS.flatMap((modifier) =>
        picks.map((modifierTarget) => pointsOf({ picks, reserves: [], modifier, modifierTarget })),
      ),
    );

    const best = bestLineup(players, settings);
    expect(best?.points ?? -Infinity).toBe(Math.max(...everyScore));
    if (!best) return;
    expect(lineupProblems({ ...best, reserves: [] }, roster, settings)).toEqual([]);
    expect(pointsOf({ ...best, reserves: [] })).toBe(best.points);
  });
  fc.assert(equalsBruteForce, SEEDED);
});

describe("suggest", () => {
  const draws = fc.sample(fc.noBias(fc.nat(999_999)), { ...SEEDED, numRuns: 20_011 });
  let turn = 0;
  const random = () => draws[turn++ % draws.length]! / 1e6;

  test("completes the picks so far whenever that can be done", () => {
    const completes = fc.property(anyRoster, anySettings, fc.nat(3), (roster, settings, count) => {
      const kept = idsOf(roster.slice(roster.length - count));
      const candidates = roster.map(({ performance, ...player }) => ({
        ...player,
        form: performance.vote,
        calledUp: performance.played,
        isOut: performance.red,
      }));
      const picks = suggestLineup(kept, candidates, settings, random);

      const keeps = (lineup: string[]) => kept.every((id) => lineup.includes(id));
      expect(picks !== null).toBe(validLineups(roster, settings).some(keeps));
      if (!picks) return;
      expect(keeps(picks)).toBe(true);
      expect(lineupProblems(lineupOf(picks), roster, settings)).toEqual([]);
    });
    fc.assert(completes, SEEDED);
  });

  test("varies, and favours form and those who will be there", () => {
    const changes: Record<string, object> = {
      p0: { form: 9 },
      p10: { calledUp: false },
      p15: { isOut: true },
    };
    const players = squad.map((player) => ({ ...player, ...changes[player.id] }));
    const lineups = Array.from({ length: 200 }, () => suggestLineup([], players, classic, random)!);
    const timesPicked = (id: string) => lineups.filter((picks) => picks.includes(id)).length;

    expect(new Set(lineups.map((picks) => picks.sort().join())).size).toBeGreaterThan(150);
    expect(timesPicked("p0")).toBeGreaterThan(2 * timesPicked("p5"));
    expect(timesPicked("p10") + timesPicked("p15")).toBeLessThan(6);
  });
});
