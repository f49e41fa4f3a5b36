import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Reply } from "@fantamates/domain/contract/calls";
import type { Rating } from "@fantamates/domain/contract/ratings/schemas";
import { scoreMatch } from "@fantamates/domain/rules/match-score";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import type { TeamWrite } from "../../team-lock/team-write";
import { storedLineups } from "../lineups/stored-lineups";
import { earlierReply, type SaveKey } from "../matches/accepted-saves";
import { matchPeople } from "../matches/match-people";
import { callupsOf, MATCH_HEADER, type MatchKey, teamMatches } from "../matches/match-queries";
import { notify } from "../notifications/notify";
import { withdrawNotices } from "../notifications/withdraw";
import { rebuildStandings } from "../standings/rebuild";
import { movePricesAfterMatch } from "./price-moves";
import { storeScores } from "./store-scores";
import { enteredRatings } from "./stored-ratings";

type Published = Reply<"publishRatings">;

const selectPublishState = precompile((db, given: Placeholders<MatchKey & SaveKey>) => {
  const players = matchPeople(db, given).select(["m.cost", "m.active"]);
  const lineups = storedLineups(db)
    .where("l.event_id", "=", given.matchId)
    .where((eb) => eb.ref("l.counts"));
  const ofLeavers = enteredRatings(db, given.matchId)
    .innerJoin("memberships as m", "m.id", "membership_id")
    .where("m.team_id", "=", given.teamId)
    .where((eb) => eb.not(eb.ref("m.active")));

  return teamMatches(db, given.teamId)
    .leftJoin("match_sheets as sheet", "sheet.event_id", "e.id")
    .select([
      ...MATCH_HEADER,
      "e.season_id as seasonId",
      "sheet.settings",
      "sheet.result",
      "sheet.ratings_version as version",
      earlierReply<Published>(db, "ratings", given).as("earlierReply"),
      callupsOf(db, given.matchId).as("callups"),
      jsonArrayFrom(players).as("players"),
      jsonArrayFrom(lineups).as("lineups"),
      jsonArrayFrom(ofLeavers).as("leaversRatings"),
    ])
    .where("e.id", "=", given.matchId);
});

function checkRatings(
  ratings: readonly Rating[],
  match: { players: { id: string; active: boolean }[]; callups: string[] },
): void {
  const isActive = new Map(match.players.map((player) => [player.id, player.active]));
  if (ratings.some(({ memberId }) => !isActive.has(memberId)))
    throw new ApiError("member_not_found");

  const unvoted = ratings.filter((rating) => rating.played && rating.vote === null);
  if (unvoted.length > 0) {
    throw new ApiError("rating_needs_vote", { memberIds: unvoted.map(({ memberId }) => memberId) });
  }
  const rated = new Set(ratings.map(({ memberId }) => memberId));
  const memberIds = match.callups.filter((id) => isActive.get(id) && !rated.has(id));
  if (memberIds.length > 0) throw new ApiError("rating_missing", { memberIds });
}

/** Scores a match by what was frozen at its kickoff, the first time and at every correction alike. */
export async function publishRatings(
  write: TeamWrite,
  author: { matchId: string; memberId: string },
  body: Body<"publishRatings">,
): Promise<Published> {
  const { db, team } = write;
  const key = { ...author, teamId: team.id, saveId: body.saveId ?? null };
  const [match] = await selectPublishState(db, key);
  if (!match) throw new ApiError("event_not_found");
  if (match.earlierReply) return match.earlierReply;

  const { id, startsAt, opponent, seasonId, settings, version } = match;
  if (match.status === "cancelled") throw new ApiError("match_cancelled");
  if (settings === null || version === null) throw new ApiError("match_not_started");
  if ((body.baseVersion ?? version) !== version) throw new ApiError("stale_version", { version });
  checkRatings(body.ratings, match);

  // Someone who has left is off the roster, so a correction that omits them keeps their rating.
  const ratings = new Map([...match.leaversRatings, ...body.ratings].map((r) => [r.memberId, r]));
  const scores = scoreMatch([...ratings.values()], match.lineups, match.players, settings);
  const { result = match.result } = body;
  const reply = { version: version + 1 };
  await storeScores(db, { ...key, result, reply }, scores);
  await rebuildStandings(write, seasonId);

  const isFirst = version === 0;
  if (isFirst && settings.houseRules.movingPrices && seasonId === team.seasonId) {
    await movePricesAfterMatch(write);
  }
  if (isFirst) await withdrawNotices(write, { kind: "ratings_waiting", event: { id } });
  await notify(write, "team", {
    kind: isFirst ? "scores_published" : "scores_corrected",
    event: { id, type: "match", startsAt, opponent },
  });
  return reply;
}
