import type { BodyInput } from "@fantamates/domain/contract/calls";

import { createClub, type Person } from "./club";

type LineupBody = Partial<BodyInput<"saveLineup">>;
type RatingsBody = BodyInput<"publishRatings">;
type RatingChanges = Record<string, Partial<RatingsBody["ratings"][number]>>;

/** A club with shorthands for playing its matches. Whoever is not given a rating gets a plain 6. */
export async function createGame(server: { url: string }, settings?: BodyInput<"updateSettings">) {
  const club = await createClub(server);
  const { teamId, coach, player, picks } = club;
  if (settings) await coach.api.updateSettings({ teamId, body: settings });
  const [keeper, defender, midfielder, , forward] = picks as [
    string,
    string,
    string,
    string,
    string,
  ];

  const lineupInput = (matchId: string, body: LineupBody = {}) => ({
    teamId,
    matchId,
    body: { picks, modifier: "none" as const, ...body },
  });
  const ratingsWith = (changes: RatingChanges = {}) =>
    [...new Set([...picks, ...Object.keys(changes)])].map((memberId) => ({
      memberId,
      played: true,
      vote: 6,
      ...changes[memberId],
    }));

  return {
    ...club,
    keeper,
    defender,
    midfielder,
    forward,
    ratingsWith,
    save: (matchId: string, body?: LineupBody, who: Person = player) =>
      who.api.saveLineup(lineupInput(matchId, body)),
    trySave: (matchId: string, body?: LineupBody, who: Person = player) =>
      who.attempt("saveLineup", lineupInput(matchId, body)),
    publish: (matchId: string, changes?: RatingChanges, rest?: Partial<RatingsBody>) =>
      coach.api.publishRatings({
        teamId,
        matchId,
        body: { ratings: ratingsWith(changes), ...rest },
      }),
    tryPublish: (matchId: string, body?: Partial<RatingsBody>) =>
      coach.attempt("publishRatings", {
        teamId,
        matchId,
        body: { ratings: ratingsWith(), ...body },
      }),
    match: (matchId: string, who: Person = player) => who.api.getMatch({ teamId, matchId }),
    table: async () => (await coach.api.getLeaderboard({ teamId })).rows,
    stats: (memberId: string) => coach.api.getMemberStats({ teamId, memberId }),
    edit: (memberId: string, body: BodyInput<"updateMember">) =>
      coach.api.updateMember({ teamId, memberId, body }),
    change: (eventId: string, body: BodyInput<"updateEvent">) =>
      coach.api.updateEvent({ teamId, eventId, body }),
  };
}

export type Game = Awaited<ReturnType<typeof createGame>>;
