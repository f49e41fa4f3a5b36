import type { lineupsRoutes } from "@fantamates/domain/contract/lineups/routes";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { type Placeholders, precompile } from "../../db/precompile";
import type { Handlers } from "../../http/handler";
import { writeTeam } from "../../team-lock/lock-team";
import { ADMINS_ONLY } from "../live/team-change";
import { MATCH_HEADER, type MatchKey, teamMatches } from "../matches/match-queries";
import { readMatch } from "../matches/read-settled";
import { readBuilder } from "./builder";
import { saveLineup } from "./save-lineup";
import { savedLineups } from "./stored-lineups";

const selectLineups = precompile((db, given: Placeholders<MatchKey>) =>
  teamMatches(db, given.teamId)
    .select([
      ...MATCH_HEADER,
      jsonArrayFrom(savedLineups(db, given.matchId).select("l.membership_id as memberId")).as(
        "lineups",
      ),
    ])
    .where("e.id", "=", given.matchId),
);

export const lineupsHandlers: Handlers<typeof lineupsRoutes> = {
  getLineupBuilder: readBuilder,

  saveLineup(call) {
    const owner = { matchId: call.params.matchId, memberId: call.caller.memberId };
    return writeTeam(call, (write) => saveLineup(write, owner, call.body), ADMINS_ONLY);
  },

  async listLineups(call) {
    const { status, lineups } = await readMatch(call, selectLineups);
    return { lineups: status === "locked" || status === "scored" ? lineups : [] };
  },
};
