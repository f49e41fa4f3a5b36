import { presentEvent, selectEvents } from "../events/stored-event";
import { readRoster } from "../roster/read-roster";
import { readLeaderboard } from "../standings/leaderboard";
import type { Spreadsheet } from "./csv";
import { sheetOf, type SheetSource, startColumns } from "./sheet-source";

export async function rosterSheet(source: SheetSource): Promise<Spreadsheet> {
  const { members } = await readRoster(source.db, source.teamId);
  return sheetOf(source, members, {
    name: ({ name }) => name,
    role: ({ role }) => source.t(`common.roles.${role}`),
    cost: ({ cost }) => cost,
    staff: ({ isStaff }) => isStaff,
  });
}

export async function eventsSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, teamId, seasonId, now, t } = source;
  const events = await selectEvents(db, teamId)
    .where("season_id", "=", seasonId)
    .orderBy("starts_at")
    .execute();
  return sheetOf(source, events, {
    ...startColumns(source),
    type: ({ type }) => t(`imports.fixtures.${type}`),
    opponent: ({ opponent }) => opponent,
    place: ({ place }) => place,
    status: (event) => t(`exports.status.${presentEvent(event, now).status}`),
    note: ({ note }) => note,
  });
}

export async function leaderboardSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, teamId, seasonId } = source;
  return sheetOf(source, await readLeaderboard(db, { teamId, seasonId }), {
    rank: ({ rank }) => rank,
    name: ({ name }) => name,
    points: ({ total }) => total,
    matches: ({ matches }) => matches,
    average: ({ average }) => average,
  });
}

export async function ratingsSheet(source: SheetSource): Promise<Spreadsheet> {
  const { db, teamId, seasonId } = source;
  const ratings = await db
    .selectFrom("ratings as r")
    .innerJoin("events as e", "e.id", "r.event_id")
    .innerJoin("memberships as m", "m.id", "r.membership_id")
    .select(["e.starts_at as startsAt", "e.opponent", "m.name"])
    .selectAll("r")
    .where((eb) => eb.and({ "e.team_id": teamId, "e.season_id": seasonId, "e.status": "scored" }))
    .orderBy("e.starts_at")
    .orderBy("e.id")
    .orderBy("m.name")
    .execute();

  return sheetOf(source, ratings, {
    ...startColumns(source),
    opponent: (rating) => rating.opponent,
    name: (rating) => rating.name,
    played: (rating) => rating.played,
    vote: (rating) => ({ typed: rating.vote }),
    goals: (rating) => rating.goals,
    assists: (rating) => rating.assists,
    yellow: (rating) => rating.yellow,
    red: (rating) => rating.red,
    ownGoals: (rating) => rating.own_goals,
    goalsConceded: (rating) => rating.goals_conceded,
    penaltiesSaved: (rating) => rating.penalties_saved,
    penaltiesMissed: (rating) => rating.penalties_missed,
    score: (rating) => ({ typed: rating.fanta_score }),
  });
}
