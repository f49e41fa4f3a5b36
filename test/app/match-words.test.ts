import { createI18n } from "@fantamates/locales";
import * as en from "@fantamates/locales/en";
import { shirtName } from "@fantamates/mobile/src/features/lineups/people";
import { resultText } from "@fantamates/mobile/src/features/matches/match-words";
import { expect, test } from "vitest";

test("players who share a surname can be told apart on the pitch", () => {
  const names = ["Gigi Ferri", "Luca Rossi", "Marco Rossi", "Mario Rossi", "Rossi"];
  const squad = names.map((name) => ({ name }));
  expect(squad.map((player) => shirtName(player, squad))).toEqual([
    "Ferri",
    "L. Rossi",
    "Marco Rossi",
    "Mario Rossi",
    "Rossi",
  ]);
});

test("a game among themselves is neither won nor lost", () => {
  const { t } = createI18n("en", en);
  const result = { goalsFor: 3, goalsAgainst: 5 };
  expect(resultText(t, { result, opponent: "Old Boys" })).toBe("Lost 3–5");
  expect(resultText(t, { result, opponent: null })).toBe("Ended 3–5");
});
