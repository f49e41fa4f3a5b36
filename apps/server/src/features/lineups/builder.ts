import type { Reply } from "@fantamates/domain/contract/calls";
import { followMerges } from "@fantamates/domain/rules/saved-lineup";
import { sql } from "kysely";
import { jsonArrayFrom, jsonObjectFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import type { Call } from "../../http/handler";
import { matchPeople } from "../matches/match-people";
import { callupsOf, MATCH_HEADER, type MatchKey, teamMatches } from "../matches/match-queries";
import { readMatch } from "../matches/read-settled";
import { byName } from "../roster/queries";
import { formOf } from "../standings/form";
import { isPickable, settingsOf } from "../teams/game-queries";
import { savedLineups, storedLineups } from "./stored-lineups";

const selectBuilder = precompile((db, given: Placeholders<MatchKey & { memberId: string }>) => {
  const roster = matchPeople(db, given)
    .leftJoin("member_merges as merge", "merge.merged_id", "m.id")
    .leftJoin("availability as a", (join) =>
      join.onRef("a.membership_id", "=", "m.id").on("a.event_id", "=", given.matchId),
    )
    .select((eb) => [
      eb.fn.coalesce("frozen.cost", "m.cost").as("cost"),
      eb.fn.coalesce("frozen.pickable", isPickable).as("pickable"),
      formOf(eb.ref("m.id")).as("form"),
      sql<boolean>`(a.answer = 'out') is true`.as("isOut"),
      "merge.kept_id as mergedInto",
    ]);
  const mine = savedLineups(db, given.matchId).where("l.membership_id", "=", given.memberId);
  const latestEarlier = db
    .selectFrom("lineups")
    .innerJoin("events as earlier", "earlier.id", "lineups.event_id")
    .select("lineups.id")
    .where("lineups.membership_id", "=", given.memberId)
    .where((eb) => eb.ref("lineups.counts"))
    .where("earlier.team_id", "=", given.teamId)
    .where("earlier.starts_at", "<", sql.ref<Date>("e.starts_at"))
    .orderBy("earlier.starts_at", "desc")
    .limit(sql.lit(1));

  return teamMatches(db, given.teamId)
    .leftJoin("match_sheets as sheet", "sheet.event_id", "e.id")
    .select((eb) => [
      ...MATCH_HEADER,
      eb.fn.coalesce("sheet.settings", settingsOf(given.teamId)).as("settings"),
      jsonArrayFrom(roster).as("roster"),
      callupsOf(db, given.matchId).as("callups"),
      jsonObjectFrom(mine).as("myLineup"),
      jsonObjectFrom(storedLineups(db).where("l.id", "=", latestEarlier)).as("previous"),
    ])
    .where("e.id", "=", given.matchId);
});

export async function readBuilder(
  call: Call<"getLineupBuilder">,
): Promise<Reply<"getLineupBuilder">> {
  const { settings, roster, callups, myLineup, previous, ...match } = await readMatch(
    call,
    selectBuilder,
  );
  const named = myLineup ? [...myLineup.picks, ...myLineup.reserves] : [];
  const merged = roster.filter(({ mergedInto }) => mergedInto);
  const players = roster
    .filter((player) => player.pickable || named.includes(player.id))
    .map(({ mergedInto: _mergedInto, ...player }) => ({
      ...player,
      calledUp: callups.length > 0 ? callups.includes(player.id) : null,
      formerIds: merged.filter(({ mergedInto }) => mergedInto === player.id).map(({ id }) => id),
    }))
    .sort(byName);
  if (!previous) return { match, settings, players, myLineup, previousLineup: null };

  const { picks, reserves, modifier, modifierTarget } = followMerges(previous, roster);
  const previousLineup = { picks, reserves, modifier, modifierTarget };
  return { match, settings, players, myLineup, previousLineup };
}
