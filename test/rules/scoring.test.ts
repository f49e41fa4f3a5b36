import type { Lineup, Modifier } from "@fantamates/domain/rules/lineup";
import { scoreLineup, type RatedPlayer } from "@fantamates/domain/rules/lineup-score";
import { modifierEffect } from "@fantamates/domain/rules/modifiers";
import { DID_NOT_PLAY, scorePlayer } from "@fantamates/domain/rules/player-score";
import { averageOf, sumPoints } from "@fantamates/domain/rules/points";
import { presetOf, PRESETS } from "@fantamates/domain/rules/presets";
import type { Role } from "@fantamates/domain/rules/roles";
import { defaultSettings } from "@fantamates/domain/rules/settings";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import cases from "../cases/rules.json";
import { anyModifier, anyRoster, FIVE_A_SIDE, rate, SEEDED } from "./game-arbitraries";

interface CasePlayer {
  role: Role;
  cost: number;
  costToday?: number;
  own_goals: number;
}

const classic = defaultSettings(5);
const league = { ...classic, ...PRESETS.league };

const scoreCase = (row: CasePlayer) =>
  scorePlayer({ ...DID_NOT_PLAY, ...row, ownGoals: row.own_goals }, row.role, classic.scoring);

function player(id: string, role: Role, vote: number | null, cost = 10): RatedPlayer {
  return { id, role, cost, played: vote !== null, vote, fantaScore: vote ?? 0 };
}

describe("worked examples", () => {
  test.each(cases.filter(({ kind }) => kind === "score"))("$id", ({ input, expected }) => {
    expect(scoreCase(input as CasePlayer).fantaScore).toBe(expected);
  });

  test.each(cases.filter(({ kind }) => kind === "modifier"))("$id", ({ input, expected }) => {
    const row = input.target as CasePlayer;
    const target = {
      id: "target",
      role: row.role,
      cost: row.costToday ?? row.cost,
      ...scoreCase(row),
    };
    const players = [
      target,
      ...input.otherPickScores!.map((vote, at) => player(`p${at}`, "MID", vote)),
    ];
    const lineup = {
      picks: players.map(({ id }) => id),
      reserves: [],
      modifier: input.modifier as Modifier,
      modifierTarget: "target",
      savedCosts: { target: row.cost },
    };
    const { modifierEffect: effect, points } = scoreLineup(lineup, players, classic);
    expect({ targetScore: target.fantaScore, effect, points }).toEqual(expected);
  });
});

describe("arithmetic", () => {
  test("sums do not drift", () => {
    expect(sumPoints([0.1, 0.2])).toBe(0.3);
    expect(sumPoints([-0.5, 0.5])).toBe(0);
  });

  test("halves round away from zero", () => {
    const captain = (fantaScore: number) =>
      modifierEffect("captain", { vote: 6, fantaScore, cost: 10 }, league.modifiers);
    expect([captain(6.5), captain(-1.5)]).toEqual([3.3, -0.8]);
    expect([averageOf(0.1, 4), averageOf(-0.1, 4), averageOf(0, 0)]).toEqual([0.03, -0.03, null]);
  });

  test("with house rules off, points are the plain formula's whatever else is entered", () => {
    const plainFormula = fc.property(anyRoster, anyModifier, (roster, modifier) => {
      const scores = roster.slice(0, 5).map(({ role, performance: p }) => {
        const goals = p.goals * (role === "GK" ? 4 : 3);
        const cards = (p.yellow ? 0.5 : 0) + (p.red ? 1 : 0);
        return p.played ? p.vote! + goals + p.assists - cards - 2 * p.ownGoals : 0;
      });
      const { cost, performance } = roster[0]!;
      const vote = performance.played ? performance.vote! : 0;
      const effect = {
        none: 0,
        captain: scores[0]!,
        gamble: vote >= 7 ? 5 : -3,
        underdog: cost <= 5 && vote >= 6.5 ? 3 : 0,
      }[modifier];

      const ids = roster.map(({ id }) => id);
      const lineup = { picks: ids.slice(0, 5), reserves: ids.slice(5, 8), savedCosts: {} };
      expect(
        scoreLineup({ ...lineup, modifier, modifierTarget: "p0" }, rate(roster, classic), classic),
      ).toEqual({
        substitutions: [],
        modifierEffect: effect,
        points: scores.reduce((sum, score) => sum + score, effect),
      });
    });
    fc.assert(plainFormula, SEEDED);
  });
});

describe("keepers", () => {
  const score = (role: Role, goalsConceded: number | null, penaltiesSaved = 0) =>
    scorePlayer(
      { ...DID_NOT_PLAY, played: true, vote: 6, goalsConceded, penaltiesSaved },
      role,
      league.scoring,
    );

  test("itemises goals conceded and penalties saved", () => {
    expect(score("GK", 2, 1)).toMatchObject({
      fantaScore: 7,
      bonuses: [
        { kind: "penaltySaved", count: 1, points: 3 },
        { kind: "goalConceded", count: 2, points: -2 },
      ],
    });
  });

  test("a clean sheet takes a keeper and an entered zero", () => {
    const scores = [score("GK", 0), score("GK", null), score("DEF", 0), score("DEF", 3)];
    expect(scores.map(({ fantaScore }) => fantaScore)).toEqual([7, 6, 6, 6]);
  });
});

describe("reserves", () => {
  const starters = FIVE_A_SIDE.map((role, at) => player(`p${at}`, role, at === 2 ? null : 6, 20));
  const bench = [
    player("absent", "MID", null),
    player("defender", "DEF", 9),
    player("dear", "MID", 8, 21),
    player("first", "MID", 7),
    player("second", "MID", 10),
  ];
  const score = (choice: Partial<Lineup>, settings = league, savedCosts = {}) =>
    scoreLineup(
      {
        picks: starters.map(({ id }) => id),
        reserves: [],
        modifier: "none",
        modifierTarget: null,
        savedCosts,
        ...choice,
      },
      [...starters, ...bench],
      settings,
    );

  test("the first who played comes on", () => {
    expect(score({ reserves: ["absent", "first", "second"] })).toMatchObject({
      substitutions: [{ out: "p2", in: "first" }],
      points: 31,
    });
  });

  test("one who would break the slots or the budget stays off", () => {
    expect(score({ reserves: ["defender", "dear"] }).points).toBe(24);
  });

  test("the budget goes by the costs saved", () => {
    expect(score({ reserves: ["dear"] }, league, { dear: 20 }).points).toBe(32);
  });

  test("any role lets anyone come on", () => {
    const anyRole = { ...league, houseRules: { ...league.houseRules, anyRole: true } };
    expect(score({ reserves: ["defender"] }, anyRole).points).toBe(33);
  });

  test("the modifier stays with the pick who did not play", () => {
    const choice = { reserves: ["second"], modifierTarget: "p2" };
    expect(score({ ...choice, modifier: "captain" }).modifierEffect).toBe(0);
    expect(score({ ...choice, modifier: "gamble" }).modifierEffect).toBe(-3);
  });
});

test("settings are recognised as a preset only when they equal it", () => {
  const ownMix = { ...league, scoring: classic.scoring };
  expect([classic, league, ownMix].map(presetOf)).toEqual(["classic", "league", null]);
});
