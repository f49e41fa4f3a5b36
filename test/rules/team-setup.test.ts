import { drawInviteCode, invitePath, readInviteCode } from "@fantamates/domain/rules/invite-code";
import { totalCost } from "@fantamates/domain/rules/lineup";
import { shapeProblems } from "@fantamates/domain/rules/lineup-validity";
import { nextSeasonLabel, seasonLabelOn } from "@fantamates/domain/rules/season-label";
import { defaultSettings, type Format } from "@fantamates/domain/rules/settings";
import { dearestLineupCost, setupSteps } from "@fantamates/domain/rules/team-setup";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyRoster, anySettings, combinations, FIVE_A_SIDE, SEEDED } from "./game-arbitraries";

const anyCode = fc
  .infiniteStream(fc.nat())
  .map((numbers) => drawInviteCode((limit) => numbers.next().value % limit));

describe("invite codes", () => {
  test("are six capitals or digits with no look-alikes", () => {
    fc.assert(
      fc.property(anyCode, (code) => /^[A-Z2-9]{6}$/.test(code) && !/[ILO]/.test(code)),
      SEEDED,
    );
  });

  test("are read however they are typed or pasted", () => {
    expect(readInviteCode(" k7m-4wx ")).toBe("K7M4WX");
    fc.assert(
      fc.property(anyCode, fc.constantFrom(" ", "-", "–", "\u00a0", "\u200b"), (code, gap) => {
        expect(readInviteCode(code.toLowerCase().split("").join(gap))).toBe(code);
        expect(readInviteCode(`Join us: https://a.example${invitePath(code)}?x=1 now`)).toBe(code);
      }),
      SEEDED,
    );
  });
});

describe("season labels", () => {
  test("turn over in July", () => {
    expect(seasonLabelOn(new Date(2027, 5, 30))).toBe("2026/27");
    expect(seasonLabelOn(new Date(2027, 6, 1))).toBe("2027/28");
  });

  test.each([
    ["2026-2027", "2027-2028"],
    ["U15 2026/27", "U15 2027/28"],
    ["Summer 2027", "Summer 2028"],
    ["Apertura", ""],
  ])("%s is followed by “%s”", (label, next) => {
    expect(nextSeasonLabel(label)).toBe(next);
  });

  test("the next label is next year's", () => {
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 2199 }), fc.nat(11), (year, month) => {
        expect(nextSeasonLabel(seasonLabelOn(new Date(year, month)))).toBe(
          seasonLabelOn(new Date(year + 1, month)),
        );
      }),
      SEEDED,
    );
  });
});

describe("getting ready", () => {
  const five = FIVE_A_SIDE.map((role, at) => ({ id: `p${at}`, role, cost: 10 }));
  const openSteps = (players: typeof five, format: Format, settingsLocked = false) =>
    setupSteps({ players, hasMatch: true }, { ...defaultSettings(format), settingsLocked })
      .filter((step) => !step.done)
      .map((step) => step.name);

  test("eleven newcomers need roles and prices", () => {
    const eleven = Array.from({ length: 11 }, (_, at) => ({
      id: `p${at}`,
      role: "MID" as const,
      cost: 10,
    }));
    expect(openSteps(eleven, 11)).toEqual(["roles", "prices"]);
  });

  test("default prices are asked about until they lock", () => {
    expect(openSteps(five, 5)).toEqual(["prices"]);
    expect(openSteps(five, 5, true)).toEqual([]);
  });

  test("agrees with trying every lineup", () => {
    fc.assert(
      fc.property(anyRoster, anySettings, (players, settings) => {
        const lineups = combinations(players, settings.lineupSize);
        const within = (budget: number) =>
          lineups.filter((picks) => shapeProblems(picks, { ...settings, budget }).length === 0);

        const steps = setupSteps(
          { players, hasMatch: true },
          { ...settings, settingsLocked: true },
        );
        expect(steps.every((step) => step.done)).toBe(within(settings.budget).length > 0);
        const costs = within(Infinity).map(totalCost);
        if (costs.length > 0) expect(dearestLineupCost(players, settings)).toBe(Math.max(...costs));
      }),
      SEEDED,
    );
  });
});
