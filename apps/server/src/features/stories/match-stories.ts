import type { Reply } from "@fantamates/domain/contract/calls";
import { mostNamed } from "@fantamates/domain/rules/awards";
import { bestLineup } from "@fantamates/domain/rules/best-lineup";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import { arrayOf, asNumber } from "../../db/rows";
import type { Call } from "../../http/handler";
import { readMatch } from "../matches/read-settled";
import { selectBallot, voteAsSeenBy } from "../votes/ballot";

const selectSheet = precompile((db, given: Placeholders<{ matchId: string }>) => {
  const picks = db
    .selectFrom("lineups")
    .select(sql<string>`unnest(picks)`.as("pick"))
    .where("event_id", "=", given.matchId)
    .where((eb) => eb.ref("counts"));
  const players = db
    .selectFrom("match_players as p")
    .leftJoin("ratings as r", (join) =>
      join.onRef("r.event_id", "=", "p.event_id").onRef("r.membership_id", "=", "p.membership_id"),
    )
    .select((eb) => [
      "p.membership_id as id",
      "p.role",
      "p.cost",
      sql<boolean>`r.played is true`.as("played"),
      asNumber(eb.ref("r.vote")).as("vote"),
      sql<number>`coalesce(r.fanta_score, 0)`.as("fantaScore"),
    ])
    .where("p.event_id", "=", given.matchId)
    .where((eb) => eb.ref("p.pickable"));
  return db
    .selectFrom("match_sheets")
    .select(["settings", arrayOf(picks).as("picks"), jsonArrayFrom(players).as("players")])
    .where("event_id", "=", given.matchId);
});

export async function readMatchStories(
  call: Call<"getMatchStories">,
): Promise<Reply<"getMatchStories">> {
  const match = await readMatch(call, selectBallot);
  const vote = voteAsSeenBy(call.caller.memberId, match, call.caller.now);
  const [sheet] = await selectSheet(call.services.db, { matchId: match.id });
  if (!sheet || match.status === "cancelled") return { vote, mostPicked: null, bestLineup: null };
  return {
    vote,
    mostPicked: mostNamed(sheet.picks),
    bestLineup: match.status === "scored" ? bestLineup(sheet.players, sheet.settings) : null,
  };
}
