import { NoAnswerError } from "@fantamates/client";
import { ApiError } from "@fantamates/domain/contract/api-error";
import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { inHours, PLAYER, SQUAD, TEAM, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { networkListeners } from "./support/phone";
import type { Script } from "./support/scripted-backend";
import { slowReply } from "./support/slow-reply";
import { tap } from "./support/tap";

const PICKS = SQUAD.map(({ id }) => id);

const LINEUP: SavedLineup = {
  picks: PICKS,
  reserves: [],
  modifier: "captain",
  modifierTarget: SQUAD[4].id,
  version: 1,
  totalCost: 50,
  targetCost: 10,
  needsResave: false,
  carriedOver: false,
  substitutions: [],
  modifierEffect: null,
  points: null,
};

const MATCH: MatchDetail = {
  id: uuid(50),
  status: "scheduled",
  startsAt: inHours(30),
  opponent: "Real Navigli",
  place: "Campo Lambrate",
  meetAt: null,
  result: null,
  calledUp: null,
  answer: null,
  lineupStatus: "none",
  needsResave: false,
  points: null,
  rank: null,
  managerCount: 0,
  people: [...SQUAD],
  note: null,
  reason: null,
  callups: PICKS,
  myLineup: null,
  lineupVoided: false,
  managers: [],
  average: null,
  ratings: [],
  ratingsVersion: 0,
  modifiers: TEAM.modifiers,
};

const SCORED: MatchDetail = {
  ...MATCH,
  id: uuid(51),
  status: "scored",
  startsAt: inHours(-30),
  opponent: "Old Boys",
  result: { goalsFor: 5, goalsAgainst: 3 },
  lineupStatus: "locked",
  points: 19,
  rank: 1,
  managerCount: 11,
  myLineup: { ...LINEUP, modifierEffect: 9.5, points: 19 },
  ratings: [
    {
      memberId: SQUAD[4].id,
      played: true,
      vote: 6.5,
      bonuses: [{ kind: "goal", count: 1, points: 3 }],
      fantaScore: 9.5,
    },
  ],
};

const BUILDER = {
  match: MATCH,
  settings: TEAM,
  players: SQUAD.map((member) => ({
    ...member,
    form: 6.5,
    calledUp: true,
    isOut: false,
    pickable: true,
  })),
  myLineup: null,
  previousLineup: LINEUP,
};

test("Matches shows results, and leads to a saved lineup", async () => {
  const app = await openApp("/", {
    as: PLAYER,
    script: {
      listMatches: { matches: [SCORED, MATCH] },
      getLineupBuilder: BUILDER,
      saveLineup: { version: 1, totalCost: 50 },
    },
  });
  expect(await screen.findByText("Won 5–3 · 1st of 11")).toBeOnTheScreen();
  await tap("Pick your lineup");
  fireEvent.press(await screen.findByRole("checkbox", { name: /Gigi Ferri/ }));
  expect(await screen.findByText("Pick 4 more players")).toBeOnTheScreen();
  await tap("Suggest");
  await tap("Gigi Ferri, 10");
  await tap(/Gamble/);
  await tap("Save lineup");

  expect(await screen.findByText("Lineup saved")).toBeOnTheScreen();
  expect(app.callsTo("saveLineup")).toMatchObject([
    {
      body: {
        picks: expect.arrayContaining(PICKS),
        modifier: "gamble",
        modifierTarget: PICKS[0],
        baseVersion: 0,
      },
    },
  ]);
});

test("a save that arrives late says whether an earlier lineup stands", async () => {
  const saveLineup = () =>
    Promise.reject(new ApiError("lineup_locked", { earlierLineupStands: false }));
  await openApp(`/match/${MATCH.id}/lineup`, { script: { getLineupBuilder: BUILDER, saveLineup } });
  await tap("Same as last time");
  await tap("Save lineup");
  expect(await screen.findByText("Not saved — lineup locked")).toBeOnTheScreen();
  expect(screen.getByText("You have no lineup for this match.")).toBeOnTheScreen();
});

test("a save that meets another device's shows both, and keeps the one chosen", async () => {
  const app = await openApp(`/match/${MATCH.id}/lineup`, { script: { getLineupBuilder: BUILDER } });
  await tap("Suggest");
  app.script.saveLineup = ({ body }) => {
    app.script.getLineupBuilder = { ...BUILDER, myLineup: LINEUP };
    if (body.baseVersion !== LINEUP.version) throw new ApiError("stale_version");
    return { version: 2, totalCost: 50 };
  };
  await tap("Save lineup");
  expect(await screen.findByText("Bianchi’s score counts ×2")).toBeOnTheScreen();
  expect(screen.getAllByLabelText("Gigi Ferri")).toHaveLength(2);

  await tap("Keep this device’s");
  expect(await screen.findByText("Lineup saved")).toBeOnTheScreen();
  expect(app.callsTo("saveLineup")[1]?.body).toMatchObject({ modifier: "none", baseVersion: 1 });
});

test("a slow save that ends after the builder was left moves no other screen", async () => {
  const saving = slowReply({ version: 1, totalCost: 50 });
  const listMatches = { matches: [MATCH] };
  await openApp("/", {
    script: { listMatches, getLineupBuilder: BUILDER, saveLineup: saving.call },
  });
  await tap("Pick your lineup");
  await tap("Suggest");
  await tap("Save lineup");
  await tap("Back");
  await saving.arrive();

  await screen.findByText("Lineup saved");
  expect(screen.getByRole("tab", { name: "Matches" })).toBeSelected();
});

test.each([
  ["before kickoff", MATCH, "Lineups lock in"],
  [
    "past kickoff, though stored as scheduled",
    { ...MATCH, startsAt: inHours(-1) },
    "Enter ratings",
  ],
  ["once scored", SCORED, "Goal +3"],
  ["when cancelled", { ...MATCH, status: "cancelled" as const }, "This match is cancelled"],
])("Match Detail %s", async (_state, match, text) => {
  await openApp(`/match/${match.id}`, { script: { getMatch: match } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("Match Detail shows an Out and its reason that are still to be sent", async () => {
  await openApp(`/match/${MATCH.id}`, { script: { getMatch: MATCH } });
  await tap(/^Out: /);
  await tap(/Add a reason/);
  fireEvent.changeText(screen.getByLabelText("Reason"), "Sore ankle");
  await tap("Save");
  expect(await screen.findByText("Sore ankle")).toBeOnTheScreen();
});

const openRatings = (publishRatings: Script["publishRatings"]) =>
  openApp(`/match/${MATCH.id}/ratings`, {
    script: {
      getMatch: { ...MATCH, status: "locked" },
      getRatingsSheet: {
        match: { ...MATCH, status: "locked" },
        result: null,
        scoring: TEAM.scoring,
        players: [{ ...SQUAD[0], calledUp: true, isOut: false }],
        ratings: [],
        version: 0,
      },
      publishRatings,
    },
  });

test("Ratings Entry scores as it goes, and publishes", async () => {
  const app = await openRatings({ version: 1 });
  await tap("Higher rating");
  await tap(/Gigi Ferri/);
  await tap("Increase Goals");
  expect(await screen.findByText("12.0")).toBeOnTheScreen();
  await tap("Publish");

  expect(await screen.findByText("Ratings published")).toBeOnTheScreen();
  expect(app.callsTo("publishRatings")).toMatchObject([
    { body: { ratings: [{ played: true, vote: 8, goals: 1 }] } },
  ]);
});

test("a rating changed while Publish is on its way stays on screen as a draft", async () => {
  const publishing = slowReply({ version: 1 });
  await openRatings(publishing.call);
  await tap("6");
  await tap("Publish");
  await tap("7");
  await publishing.arrive();

  await screen.findByText("Ratings published");
  expect(screen.getByRole("button", { name: "7" })).toBeSelected();
  expect(screen.getByText("Discard draft")).toBeOnTheScreen();
});

test("changes to queued ratings can be published after those were refused", async () => {
  const app = await openRatings(() => Promise.reject(new NoAnswerError("no signal")));
  await tap("6");
  await tap("Publish");
  await tap("Enter ratings");
  await tap("7");
  app.script.publishRatings = () => Promise.reject(new ApiError("rating_missing"));
  await act(async () => networkListeners.forEach((tell) => tell({ type: "WIFI" })));
  await screen.findByText("Not published");

  await tap("Publish");
  expect(app.callsTo("publishRatings").at(-1)?.body).toMatchObject({
    ratings: [{ vote: 7 }],
    baseVersion: 0,
  });
});

test("How scoring works is written from the team's settings", async () => {
  await openApp("/scoring", { team: { budget: 80, scoring: { ...TEAM.scoring, goal: 5 } } });
  expect(await screen.findByText("Pick 5 teammates with 80 credits")).toBeOnTheScreen();
  expect(screen.getByText("24.0")).toBeOnTheScreen();
});
