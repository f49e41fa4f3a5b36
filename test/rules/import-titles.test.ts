import { offerMoves, recogniseFixtures } from "@fantamates/domain/rules/imports/known-fixtures";
import { readFixturesFile } from "@fantamates/server/features/imports/readings";
import { describe, expect, it } from "vitest";

import { calendarFile } from "../support/import-files";

async function entryTitled(title: string) {
  const file = calendarFile([["DTSTART:20270321T140000Z", `SUMMARY:${title}`]]);
  const { rows } = await readFixturesFile(file, {
    teamName: "ASD Aurora",
    timeZone: "UTC",
    now: new Date(0),
  });
  return rows[0];
}

describe("a calendar title", () => {
  it.each([
    "ASD Aurora - Real Navigli",
    "Real Navigli – A.S.D. Aurora",
    "ASD Aurora-Real Navigli",
    "AURORA V Real Navigli",
    "ASD Aurora : Real Navigli",
    "ASD Aurora at Real Navigli",
    "Real Navigli @ ASD Aurora",
    "Real Navigli 2-1 ASD Aurora",
    "Real Navigli - ASD Aurora 2:1",
    "vs. Real Navigli",
    "@ Real Navigli",
    "Real Navigli (A)",
    "⚽ Real Navigli",
    "Match: Real Navigli",
    "Amichevole Real Navigli",
    "Home game vs Real Navigli",
    "U15 vs Real Navigli (H)",
    "Partita contro Real Navigli ore 15.00",
    "Partido contra Real Navigli, jornada 5",
    "Heimspiel gegen Real Navigli",
    "⚽️ ASD Aurora 🆚 Real Navigli [Cup]",
    "Partita ASD Aurora - Real Navigli",
    "Coppa Lombardia: Real Navigli - ASD Aurora | Campo Lambrate",
    "5ª giornata - Real Navigli - ASD Aurora - Serie D",
    "Sunday League - ASD Aurora v Real Navigli at Campo Lambrate",
    "15:00 ASD Aurora vs Real Navigli - Round 5 (home)",
  ])("gives the bare opponent of %s", async (title) => {
    expect(await entryTitled(title)).toMatchObject({ kind: "match", opponent: "Real Navigli" });
  });

  it.each([
    "Rot-Weiss Essen",
    "Game Over FC",
    "Campo Ligure",
    "1. FC Köln II",
    "Schalke 04",
    "Dog & Duck",
    "Home Farm",
    "Social Club Isola",
    "Pizza Party FC",
  ])("keeps the whole name of %s", async (opponent) => {
    for (const title of [
      `${opponent} - ASD Aurora`,
      `ASD Aurora - ${opponent}`,
      `${opponent} vs ASD Aurora`,
    ]) {
      expect(await entryTitled(title), title).toMatchObject({ kind: "match", opponent });
    }
  });

  it.each([
    ["Allenamento", "training"],
    ["ASD Aurora - Training at Campo Lambrate", "training"],
    ["ASD Aurora - Cena di Natale", "other"],
    ["Team dinner - Pizzeria Roma", "other"],
    ["Dentist", "other"],
    ["CANCELLED: ASD Aurora vs Real Navigli", "cancelled"],
  ])("shows %s as %s", async (title, kind) => {
    expect(await entryTitled(title)).toMatchObject({ kind, title });
  });
});

describe("importing again", () => {
  const fixture = (day: number, opponent: string) => ({
    type: "match" as const,
    startsAt: new Date(Date.UTC(2027, 2, day, 14)).toISOString(),
    opponent,
  });
  const stored = (id: string, day: number, opponent: string, isMovable = true) => ({
    ...fixture(day, opponent),
    id,
    isMovable,
    isCancelled: false,
  });
  const events = [
    stored("played", 1, "Old Boys", false),
    stored("kept", 7, "FC Isola"),
    stored("moved", 14, "Bar & Sport"),
  ];
  const fixtures = recogniseFixtures(
    [
      fixture(7, "ISOLA"),
      fixture(7, "Isola"),
      fixture(14, "Dinamo"),
      fixture(15, "Old Boys"),
      fixture(90, "Bar & Sport"),
      fixture(16, "Bar & Sport"),
      fixture(80, "FC Isola"),
    ],
    events,
  );

  it("knows what is in the calendar already", () => {
    expect(fixtures.map(({ standing }) => standing)).toEqual([
      "known",
      "repeated",
      "clash",
      "new",
      "new",
      "new",
      "new",
    ]);
  });

  it("offers a match that the file dropped to the nearest row against that opponent", () => {
    expect([...offerMoves(fixtures, events)]).toMatchObject([
      [fixture(16, "Bar & Sport"), { eventId: "moved" }],
    ]);
  });
});
