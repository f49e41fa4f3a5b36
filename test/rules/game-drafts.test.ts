import { lineupProblems } from "@fantamates/domain/rules/lineup-validity";
import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { PRESETS } from "@fantamates/domain/rules/presets";
import {
  EMPTY_LINEUP,
  limitedTo,
  withModifier,
  withPickToggled,
  withSuggestion,
} from "@fantamates/mobile/src/features/lineups/builder/lineup-edits";
import { shortName } from "@fantamates/mobile/src/features/lineups/people";
import { pitchRows } from "@fantamates/mobile/src/features/lineups/pitch-rows";
import {
  draftOf,
  linesOf,
  publicationOf,
  restOf,
  withEntries,
} from "@fantamates/mobile/src/features/ratings/ratings-draft";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { anyModifier, anyRoster, anySettings, SEEDED } from "./game-arbitraries";

const PERSON = {
  name: "",
  avatarUrl: null,
  form: null,
  calledUp: true,
  isOut: false,
  pickable: true,
};
const anyPlayers = anyRoster.map((roster) => roster.map((player) => ({ ...PERSON, ...player })));

describe("the builder's edits", () => {
  const anyBuild = fc
    .tuple(anyPlayers, anySettings, fc.array(fc.tuple(fc.nat(), anyModifier)))
    .map(([players, settings, taps]) => {
      let lineup = { ...EMPTY_LINEUP, reserves: [players[0]!.id] };
      for (const [place, modifier] of taps) {
        const { id } = players[place % players.length]!;
        lineup = withPickToggled(lineup, id);
        if (lineup.picks.includes(id)) lineup = withModifier(lineup, modifier, id);
      }
      return { players, settings, lineup: limitedTo(lineup, players, settings) };
    });

  test("can break only the size, the slots and the budget", () => {
    const property = fc.property(anyBuild, ({ players, settings, lineup }) => {
      const kinds = lineupProblems(lineup, players, settings).map(({ kind }) => kind);
      expect(kinds.filter((kind) => !["size", "slots", "budget"].includes(kind))).toEqual([]);
    });
    fc.assert(property, SEEDED);
  });

  test("survive the claims that give players another id", () => {
    const claimed = (id: string) => `claimed ${id}`;
    const property = fc.property(anyBuild, ({ players, settings, lineup }) => {
      const linked = players.map(({ id }) => ({ id: claimed(id), formerIds: [id] }));
      expect(limitedTo(lineup, linked, settings)).toEqual({
        picks: lineup.picks.map(claimed),
        reserves: lineup.reserves.map(claimed),
        modifier: lineup.modifier,
        modifierTarget: lineup.modifierTarget && claimed(lineup.modifierTarget),
      });
    });
    fc.assert(property, SEEDED);
  });

  test("are one Suggest away from a valid lineup, wherever there is one", () => {
    const property = fc.property(anyBuild, ({ players, settings, lineup }) => {
      fc.pre(lineupObstacles(players, settings).length === 0);
      expect(lineupProblems(withSuggestion(lineup, players, settings), players, settings)).toEqual(
        [],
      );
    });
    fc.assert(property, SEEDED);
  });

  test("put every pick on the pitch once, and with any role leave just the slots still free", () => {
    const property = fc.property(anyBuild, ({ players, settings, lineup }) => {
      const picks = players.filter(({ id }) => lineup.picks.includes(id));
      const rows = pitchRows(picks, { ...settings, ...PRESETS.kickabout });
      expect(rows.flatMap((row) => row.players.map(({ id }) => id)).sort()).toEqual(
        [...lineup.picks].sort(),
      );
      expect(rows.reduce((sum, row) => sum + row.emptySlots, 0)).toBe(
        Math.max(0, 5 - picks.length),
      );
    });
    fc.assert(property, SEEDED);
  });
});

describe("a ratings draft", () => {
  const { scoring } = PRESETS.league;
  const keepers = ["first", "second"].map((id) => ({ ...PERSON, id, role: "GK" as const }));
  const roster = { players: keepers, scoring };
  const blank = { entered: {}, result: { goalsFor: 1, goalsAgainst: 2 }, baseVersion: 0 };
  const bothPlayed = withEntries(blank, ["first", "second"], { vote: 6 });
  const conceded = (draft: typeof bothPlayed) =>
    publicationOf(draft, roster).ratings.map((rating) => rating.goalsConceded);

  test("reopens as it was published", () => {
    const anyResult = fc.option(fc.record({ goalsFor: fc.nat(3), goalsAgainst: fc.nat(3) }));
    const property = fc.property(anyPlayers, anyResult, (players, result) => {
      const sheet = { players, scoring };
      const entered = Object.fromEntries(players.map(({ id, performance }) => [id, performance]));
      const published = publicationOf({ entered, result, baseVersion: 1 }, sheet);
      expect(publicationOf(draftOf(published, sheet), sheet)).toEqual(published);
    });
    fc.assert(property, SEEDED);
  });

  test("gives a lone keeper the goals against, also when the result is corrected", () => {
    const alone = withEntries(bothPlayed, ["second"], { played: false });
    expect(conceded(alone)).toEqual([2, null]);
    const reopened = draftOf(publicationOf(alone, roster), roster);
    expect(conceded({ ...reopened, result: { goalsFor: 1, goalsAgainst: 0 } })).toEqual([0, null]);
  });

  test.each([true, false])("leaves whoever is out from the rest (call-up: %s)", (calledUp) => {
    const players = keepers.map((keeper) => ({
      ...keeper,
      calledUp,
      isOut: keeper.id === "second",
    }));
    const sheet = { players, scoring };
    const passed = withEntries(blank, restOf(blank, linesOf(blank, sheet)), { vote: 6 });
    expect(publicationOf(passed, sheet).ratings).toMatchObject([{ vote: 6 }, { played: false }]);
  });

  test("does not guess how two keepers shared them", () => {
    expect(conceded(bothPlayed)).toEqual([null, null]);
  });
});

test.each([
  ["Luca De Santis", "De Santis"],
  ["Marco B.", "Marco B."],
  ["Pelé", "Pelé"],
])("%s stands on the pitch as %s", (name, short) => {
  expect(shortName({ name })).toBe(short);
});
