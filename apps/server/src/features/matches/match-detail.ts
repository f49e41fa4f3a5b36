import type { ModifierSettings } from "@fantamates/domain/rules/settings";
import { sql } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import { batched } from "../../db/batched";
import type { Placeholders } from "../../db/precompile";
import { asNumber } from "../../db/rows";
import { savedLineups } from "../lineups/stored-lineups";
import { settingsOf } from "../teams/game-queries";
import { matchPeople } from "./match-people";
import { callupsOf, type MatchKey } from "./match-queries";
import { matchSummaries } from "./match-summaries";

// Kickoff freezes no staff, so those who have left since are found by their call-up or lineup.
// Votes follow a claim, so they can name a roster player who was added after the match.
const isInMatch = sql<boolean>`(m.active or frozen.role is not null
  or m.id = any(mine.picks || mine.reserves)
  or exists(select from member_merges where kept_id = m.id)
  or exists(select from callups where event_id = e.id and membership_id = m.id)
  or exists(select from lineups where event_id = sheet.event_id and membership_id = m.id and counts))`;

const isLockedOrOwnerActive = sql<boolean>`(sheet.event_id is not null or
  (select active from memberships where id = lineups.membership_id))`;

export const selectMatchDetail = batched(
  { teamId: "uuid", matchId: "uuid", memberId: "uuid" },
  (db, given: Placeholders<MatchKey & { memberId: string }>) => {
    const managers = db
      .selectFrom("lineups")
      .select((eb) => [
        "membership_id as memberId",
        asNumber(eb.ref("points")).as("points"),
        "rank",
      ])
      .where("event_id", "=", given.matchId)
      .where((eb) => eb.ref("counts"))
      .where(isLockedOrOwnerActive)
      .orderBy("rank");
    const ratings = db
      .selectFrom("ratings")
      .select((eb) => [
        "membership_id as memberId",
        "played",
        asNumber(eb.ref("vote")).as("vote"),
        "bonuses",
        asNumber(eb.ref("fanta_score")).as("fantaScore"),
      ])
      .where("event_id", "=", given.matchId)
      .orderBy("played", "desc")
      .orderBy("fanta_score", "desc");
    const setAside = db
      .selectFrom("lineups")
      .select("id")
      .where("event_id", "=", given.matchId)
      .where("membership_id", "=", given.memberId)
      .where((eb) => eb.not(eb.ref("counts")));
    const reason = db
      .selectFrom("availability")
      .select("reason")
      .where("event_id", "=", given.matchId)
      .where("membership_id", "=", given.memberId);
    const modifiers = sql<ModifierSettings>`coalesce(sheet.settings, ${settingsOf(given.teamId)}) -> 'modifiers'`;

    return matchSummaries(db, given)
      .select((eb) => [
        jsonArrayFrom(matchPeople(db, given).where(isInMatch)).as("people"),
        "e.note",
        reason.as("reason"),
        callupsOf(db, given.matchId).as("callups"),
        jsonObjectFrom(
          savedLineups(db, given.matchId).where("l.membership_id", "=", given.memberId),
        ).as("myLineup"),
        eb.exists(setAside).$castTo<boolean>().as("lineupVoided"),
        jsonArrayFrom(managers).as("managers"),
        jsonArrayFrom(ratings).as("ratings"),
        eb.fn.coalesce("sheet.ratings_version", sql.lit(0)).as("ratingsVersion"),
        modifiers.as("modifiers"),
      ])
      .where("e.id", "=", given.matchId);
  },
);
