import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import type { LineupStatus } from "@fantamates/domain/rules/lineup";
import { type Nullable, type SelectQueryBuilder, sql } from "kysely";

import { type Id, isoInstant } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";
import { MATCH_HEADER, teamMatches } from "./match-queries";

type Joined = Tables & {
  e: Tables["events"];
  sheet: Nullable<Tables["match_sheets"]>;
  mine: Nullable<Tables["lineups"]>;
};

const lineupStatus = sql<LineupStatus>`case
  when mine.event_id is null then 'none' when sheet.event_id is null then 'saved' else 'locked' end`;

const points = sql<
  number | null
>`case when e.status = 'scored' then coalesce(mine.points, 0)::float8 end`;

/** A team's matches as one member sees them. */
export function matchSummaries(
  db: Database,
  { teamId, memberId }: { teamId: Id; memberId: Id },
): SelectQueryBuilder<Joined, "e" | "sheet" | "mine", MatchSummary> {
  return teamMatches(db, teamId)
    .leftJoin("match_sheets as sheet", "sheet.event_id", "e.id")
    .leftJoin("lineups as mine", (join) =>
      join
        .onRef("mine.event_id", "=", "e.id")
        .on("mine.membership_id", "=", memberId)
        .on((eb) => eb.ref("mine.counts")),
    )
    .select((eb) => {
      const beforeKickoff = eb.case().when("e.status", "=", sql.lit("scheduled"));
      const calledUp = eb
        .selectFrom("callups")
        .select(sql<boolean | null>`bool_or(membership_id = ${memberId})`.as("called"))
        .whereRef("callups.event_id", "=", "e.id");
      const answer = eb
        .selectFrom("availability")
        .select("answer")
        .whereRef("availability.event_id", "=", "e.id")
        .where("availability.membership_id", "=", memberId);
      // A claimed player was on the roster before their account came.
      const joinedAt = db
        .selectFrom("memberships as me")
        .leftJoin("member_merges as merge", "merge.kept_id", "me.id")
        .leftJoin("memberships as joiner", "joiner.id", "merge.merged_id")
        .select(sql<Date>`min(coalesce(joiner.joined_at, me.joined_at))`.as("at"))
        .where("me.id", "=", memberId);
      return [
        ...MATCH_HEADER,
        "e.place",
        isoInstant(eb.ref("e.meet_at")).as("meetAt"),
        "sheet.result",
        beforeKickoff.then(calledUp.$asScalar()).end().as("calledUp"),
        beforeKickoff.then(answer.$asScalar()).end().as("answer"),
        lineupStatus.as("lineupStatus"),
        sql<boolean>`mine.needs_resave is true and e.status = 'scheduled'`.as("needsResave"),
        sql<boolean>`sheet.event_id is not null and mine.event_id is null
          and (e.locked_at <= ${joinedAt}) is true`.as("joinedLater"),
        points.as("points"),
        sql<number | null>`case when e.status = 'scored' then mine.rank end`.as("rank"),
        eb.fn.coalesce("sheet.manager_count", sql.lit(0)).as("managerCount"),
      ];
    });
}
