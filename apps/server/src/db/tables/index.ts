import type { Kysely } from "kysely";

import type { AccountsTables } from "./accounts";
import type { ClaimsTables } from "./claims";
import type { ClubTables } from "./club";
import type { EventsTables } from "./events";
import type { FeedsTables } from "./feeds";
import type { GameTables } from "./game";
import type { LimitsTables } from "./limits";
import type { NotificationsTables } from "./notifications";
import type { TeamsTables } from "./teams";

export interface Tables
  extends
    AccountsTables,
    TeamsTables,
    EventsTables,
    GameTables,
    ClubTables,
    ClaimsTables,
    FeedsTables,
    NotificationsTables,
    LimitsTables {}

/** The pool, or an open transaction. */
export type Database = Kysely<Tables>;
