import type { Reply } from "@fantamates/domain/contract/calls";
import type { MatchDetail } from "@fantamates/domain/contract/matches/schemas";
import type { LeaderboardRow, MemberStats } from "@fantamates/domain/contract/standings/schemas";
import type { SeasonStories } from "@fantamates/domain/contract/stories/schemas";
import { MatchStories } from "@fantamates/mobile/src/features/stories/MatchStories";
import { MatchVote } from "@fantamates/mobile/src/features/votes/MatchVote";
import { guarded } from "@fantamates/mobile/src/shell/guarded";
import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { COACH, inHours, PLAYER, SQUAD, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const rows: LeaderboardRow[] = [
  { ...PLAYER, memberId: PLAYER.id, rank: 1, total: 55.5, matches: 2, average: 27.75, movement: 1 },
  { ...COACH, memberId: COACH.id, rank: 2, total: 40, matches: 1, average: 40, movement: -1 },
];

const record = { matchesPlayed: 2, goals: 3, assists: 0, trainingsAttended: 2, trainingsHeld: 3 };

const stats: MemberStats = {
  ...record,
  member: PLAYER,
  averageRating: 6.75,
  playerAverage: 11.25,
  recentScores: [9.5, null, 13],
  rank: 1,
  managerAverage: 27.75,
  fantasyTotal: 55.5,
};

const season: SeasonStories = {
  people: [{ ...PLAYER, ...record, isPlayer: true, average: 11.25 }],
  race: {
    kickoffs: [inHours(-200), inHours(-30)],
    managers: [
      { memberId: PLAYER.id, gaps: [-10, 0] },
      { memberId: COACH.id, gaps: [0, -15.5] },
    ],
  },
  finished: false,
  awards: [{ kind: "scorer", memberIds: [PLAYER.id], value: 3 }],
  months: [
    {
      month: "2026-12",
      finished: true,
      awards: [{ kind: "manager", memberIds: [PLAYER.id], value: 30 }],
    },
  ],
};

const script = { getLeaderboard: { rows }, getSeasonStories: season, getMemberStats: stats };

test("staff who come to training but never play have no player's stats", async () => {
  const getMemberStats = { ...stats, member: { ...COACH, isStaff: true }, matchesPlayed: 0 };
  await openApp(`/player/${COACH.id}`, { script: { getMemberStats } });
  expect(await screen.findByText("As a manager")).toBeOnTheScreen();
  expect(screen.queryByText("As a player")).toBeNull();
});

test("the Leaderboard has its tables and awards, and a row opens a profile", async () => {
  await openApp("/leaderboard", { script });
  expect(await screen.findByText("Title race")).toBeOnTheScreen();
  await tap("Awards", "tab");
  expect(await screen.findByText("December 2026")).toBeOnTheScreen();
  await tap("Players", "tab");
  await tap("Assists");
  expect(await screen.findByText("No assists yet")).toBeOnTheScreen();

  await tap("Managers", "tab");
  await tap("1st, Luca Rossi, 55.5, 2 matches · average 27.75, up 1 place");
  expect(await screen.findByLabelText("Trainings: 2/3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Scores, oldest first: 9.5; did not play; 13")).toBeOnTheScreen();
});

test("one's own Profile leads to the account even when its stats cannot load", async () => {
  await openApp("/profile", { as: PLAYER });
  await tap("Account and language");
  expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

test("a picture of the table reaches the share sheet as a file URL, and a failure is shown", async () => {
  const path = "/cache/table.png";
  jest.mocked(captureRef).mockRejectedValueOnce(new Error("Out of memory"));
  jest.mocked(captureRef).mockResolvedValue(Platform.OS === "ios" ? path : `file://${path}`);
  await openApp("/leaderboard", { script });
  await tap("Share the table");
  expect(await screen.findByText(/is on top/)).toHaveProp("maxFontSizeMultiplier", 1);
  await tap("Share picture");
  expect(await screen.findByText("The picture could not be made. Try again.")).toBeOnTheScreen();

  await tap("Share picture");
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      `file://${path}`,
      expect.objectContaining({ mimeType: "image/png" }),
    ),
  );
});

test("a match takes a vote and shows the best lineup", async () => {
  const ids = SQUAD.map(({ id }) => id);
  const shown: Partial<MatchDetail> = {
    id: uuid(50),
    people: [...SQUAD],
    managers: [],
    ratings: [],
    myLineup: null,
    points: 0,
  };
  const match = shown as MatchDetail;
  const getMatchStories: Reply<"getMatchStories"> = {
    vote: {
      phase: "open",
      closesAt: inHours(20),
      candidates: ids,
      myVote: null,
      votesCast: 0,
      winners: null,
    },
    mostPicked: null,
    bestLineup: {
      picks: ids,
      modifier: "captain",
      modifierTarget: SQUAD[4].id,
      modifierEffect: 12,
      totalCost: 50,
      points: 48,
    },
  };
  const Parts = () => (
    <>
      <MatchVote match={match} />
      <MatchStories match={match} />
    </>
  );
  const app = await openApp("/parts", {
    routes: { "./parts.tsx": guarded("member", Parts) },
    script: { getMatchStories, castVote: () => undefined },
  });

  await tap("Vote");
  await tap(/Gigi Ferri/);
  expect(await screen.findByText("Vote saved")).toBeOnTheScreen();
  expect(app.callsTo("castVote")).toMatchObject([{ body: { memberId: SQUAD[0].id } }]);
  await tap(/Best possible lineup/);
  expect(await screen.findByText("Captain: Bianchi")).toBeOnTheScreen();
});
