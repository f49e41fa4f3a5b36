import type { SeasonStories } from "@fantamates/domain/contract/stories/schemas";
import {
  type Feat,
  monthlyAwards,
  mostNamed,
  type Period,
  seasonAwards,
} from "@fantamates/domain/rules/awards";
import { grouped } from "@fantamates/domain/rules/grouped";
import { voteCounts, votePhase } from "@fantamates/domain/rules/match-vote";
import { monthOf } from "@fantamates/domain/rules/months";
import { averageOf, sumPoints } from "@fantamates/domain/rules/points";
import { rankManagers, type Tally } from "@fantamates/domain/rules/ranking";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import type { MemberCaller } from "../../http/handler";
import { byName } from "../roster/queries";
import type { SeasonHistory } from "./season-history";

type Match = SeasonHistory["matches"][number];

const RACE_LEADERS = 4;

function periodOf(matches: readonly Match[]): Period {
  const appearances = matches.flatMap((match) => match.appearances);
  return {
    matches: matches.length,
    lineupPoints: matches.flatMap((match) => match.lineups),
    playerScores: appearances,
    goals: appearances.map(({ memberId, goals }) => ({ memberId, value: goals })),
    assists: appearances.map(({ memberId, assists }) => ({ memberId, value: assists })),
  };
}

function raceOf(
  table: readonly Tally[],
  scored: readonly Match[],
  ownId: string,
): SeasonStories["race"] {
  const managers = table
    .filter(({ memberId }, place) => place < RACE_LEADERS || memberId === ownId)
    .map(({ memberId }) => ({ memberId, gaps: new Array<number>() }));
  const totals = new Map<string, number>();
  for (const { lineups } of scored) {
    for (const { memberId, value } of lineups)
      totals.set(memberId, sumPoints([totals.get(memberId) ?? 0, value]));
    const top = Math.max(0, ...totals.values());
    for (const { memberId, gaps } of managers)
      gaps.push(sumPoints([totals.get(memberId) ?? 0, -top]));
  }
  return { kickoffs: scored.map((match) => match.startsAt), managers };
}

function voteWinners({ status, votes, appearances }: Match): string[] {
  const playedIds = appearances.map(({ memberId }) => memberId);
  return mostNamed(votes.filter((id) => voteCounts(id, status, playedIds)))?.memberIds ?? [];
}

function votesWon(matches: readonly Match[], now: Date): Feat[] {
  return matches
    .filter(({ status, startsAt }) => votePhase(status, new Date(startsAt), now) === "closed")
    .flatMap(voteWinners)
    .map((memberId) => ({ memberId, value: 1 }));
}

/** Latest first, by the team's calendar. */
function monthsOf(
  scored: readonly Match[],
  isSeasonOver: boolean,
  { now, timeZone }: MemberCaller,
): SeasonStories["months"] {
  const monthAt = (instant: string | Date): string => monthOf(dateIn(instant, timeZone));
  const byMonth = grouped(scored.toReversed(), (match) => monthAt(match.startsAt));
  return [...byMonth].map(([month, matches]) => ({
    month,
    finished: isSeasonOver || month < monthAt(now),
    awards: monthlyAwards(periodOf(matches)),
  }));
}

export function tellSeason(history: SeasonHistory, caller: MemberCaller): SeasonStories {
  const { finished, people, matches } = history;
  const scored = matches.filter((match) => match.status === "scored");
  const table = rankManagers(history.managers);
  const [leader] = table;

  return {
    people: people.toSorted(byName).map(({ scoreTotal, ...person }) => ({
      ...person,
      average: averageOf(scoreTotal, person.matchesPlayed),
    })),
    race: raceOf(table, scored, caller.memberId),
    finished,
    awards: seasonAwards({
      ...periodOf(scored),
      champion: leader ? { memberIds: [leader.memberId], value: leader.total } : null,
      votesWon: votesWon(matches, caller.now),
      trainings: people
        .filter((person) => person.isPlayer)
        .map((player) => ({ memberId: player.id, value: player.trainingsAttended })),
    }),
    months: monthsOf(scored, finished, caller),
  };
}
