import type { Migration } from "kysely";

import * as accounts from "./20270108120000-accounts";
import * as teams from "./20270108120100-teams";
import * as events from "./20270108120200-events";
import * as game from "./20270108120300-game";
import * as club from "./20270108120400-club";
import * as claims from "./20270108120500-claims";
import * as feeds from "./20270108120600-feeds";
import * as notifications from "./20270108120700-notifications";
import * as limits from "./20270108120800-limits";
import * as timeAway from "./20270108150500-time-away";
import * as deletedIds from "./20270108150510-deleted-ids";
import * as addressChanges from "./20270108160000-address-changes";

/** Run in the order of their names. Once released, a migration is never edited. */
export const migrations: Record<string, Migration> = {
  "20270108120000-accounts": accounts,
  "20270108120100-teams": teams,
  "20270108120200-events": events,
  "20270108120300-game": game,
  "20270108120400-club": club,
  "20270108120500-claims": claims,
  "20270108120600-feeds": feeds,
  "20270108120700-notifications": notifications,
  "20270108120800-limits": limits,
  "20270108150500-time-away": timeAway,
  "20270108150510-deleted-ids": deletedIds,
  "20270108160000-address-changes": addressChanges,
};
