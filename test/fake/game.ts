import { randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import { matchStatusAt } from "@fantamates/domain/rules/event-status";
import { playersNamed, totalCost } from "@fantamates/domain/rules/lineup";
import { scoreLineup } from "@fantamates/domain/rules/lineup-score";
import { lineupProblems } from "@fantamates/domain/rules/lineup-validity";
import { DID_NOT_PLAY, scorePlayer } from "@fantamates/domain/rules/player-score";
import { averageOf, sumPoints } from "@fantamates/domain/rules/points";
import { rankManagers, sharedRank } from "@fantamates/domain/rules/ranking";

import type { FakeClub, FakeHandlers, FakeMatch, Versioned } from "./world";

function matchOf(club: FakeClub, id: string) {
  const match = club.matches.get(id);
  if (!match) throw new ApiError("event_not_found");
  return match;
}

const statusOf = ({ event }: FakeMatch) =>
  matchStatusAt(event.status, new Date(event.startsAt), new Date());

function versionAfter(stored: Versioned<unknown> | undefined, baseVersion: number | undefined) {
  const version = stored?.version ?? 0;
  if ((baseVersion ?? version) !== version) throw new ApiError("stale_version", { version });
  return version + 1;
}

/** Each manager's points in a match; empty until it is scored. */
function pointsIn({ team, members }: FakeClub, { lineups, ratings }: FakeMatch) {
  const players = members.map((member) => {
    const rating = ratings?.value.find(({ memberId }) => memberId === member.id);
    return { ...member, ...scorePlayer(rating ?? DID_NOT_PLAY, member.role, team.scoring) };
  });
  return new Map(
    [...(ratings ? lineups : [])].map(([memberId, { value }]) => [
      memberId,
      scoreLineup({ ...value, savedCosts: {} }, players, team).points,
    ]),
  );
}

export const gameHandlers: FakeHandlers = {
  createEvent({ club, body: { type, startsAt, opponent = null, place = null } }) {
    const event: FakeMatch["event"] = {
      id: randomUUID(),
      type,
      status: "scheduled",
      startsAt,
      opponent,
      place,
      lengthMinutes: 90,
      meetAt: null,
      note: null,
      seriesId: null,
    };
    if (type === "match") club.matches.set(event.id, { event, lineups: new Map() });
    return event;
  },

  updateEvent({ club, params, body }) {
    const match = matchOf(club, params.eventId);
    match.event.startsAt = body.startsAt ?? match.event.startsAt;
    return { ...match.event, status: statusOf(match) };
  },

  saveLineup({ club, member, params, body }) {
    const match = matchOf(club, params.matchId);
    const stored = match.lineups.get(member.id);
    if (statusOf(match) !== "scheduled") {
      throw new ApiError("lineup_locked", { earlierLineupStands: stored !== undefined });
    }
    const version = versionAfter(stored, body.baseVersion);
    const [problem] = lineupProblems(body, club.members, club.team);
    if (problem) throw new ApiError(`lineup_${problem.kind}`);
    match.lineups.set(member.id, { value: body, version });
    return { version, totalCost: totalCost(playersNamed(body.picks, club.members)) };
  },

  publishRatings({ club, params, body }) {
    const match = matchOf(club, params.matchId);
    if (statusOf(match) === "scheduled") throw new ApiError("match_not_started");
    const version = versionAfter(match.ratings, body.baseVersion);
    match.ratings = { value: body.ratings, version };
    match.event.status = "scored";
    return { version };
  },

  listMatches({ club, member }) {
    const matches = [...club.matches.values()].map((match) => {
      const status = statusOf(match);
      const everyone = pointsIn(club, match);
      const points = everyone.get(member.id);
      const withLineup = status === "scheduled" ? "saved" : "locked";
      return {
        ...match.event,
        status,
        result: null,
        calledUp: null,
        answer: null,
        lineupStatus: match.lineups.has(member.id) ? withLineup : "none",
        needsResave: false,
        points: status === "scored" ? (points ?? 0) : null,
        rank: points === undefined ? null : sharedRank(points, [...everyone.values()]),
        joinedLater: false,
        managerCount: everyone.size,
      } as const;
    });
    return { matches: matches.sort((one, other) => one.startsAt.localeCompare(other.startsAt)) };
  },

  getLeaderboard({ club }) {
    const results = [...club.matches.values()].map((match) => pointsIn(club, match));
    const tallies = [...club.memberOfUser.values()].map((manager, joinOrder) => {
      const scores = results.flatMap((points) => points.get(manager.id) ?? []);
      const [total, matches] = [sumPoints(scores), scores.length];
      const best = matches > 0 ? Math.max(...scores) : 0;
      return { ...manager, memberId: manager.id, joinOrder, total, best, matches };
    });
    const rows = rankManagers(tallies).map((tally, index) => ({
      ...tally,
      rank: index + 1,
      average: averageOf(tally.total, tally.matches),
      movement: 0,
    }));
    return { rows };
  },
};
