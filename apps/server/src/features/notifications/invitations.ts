import type { NoticedEvent } from "@fantamates/domain/contract/notifications/notice";
import {
  type ExpressionBuilder,
  expressionBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
} from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";

import { isoInstant } from "../../db/expressions";
import type { Database, Tables } from "../../db/tables";

type Joined = Tables & { e: Tables["events"]; m: Tables["memberships"] };

export type InvitationExpressions = ExpressionBuilder<Joined, "e" | "m">;

/** Each event `e` beside each member `m` who can be told of it. */
export function selectInvitations(db: Database): SelectQueryBuilder<Joined, "e" | "m", object> {
  return db
    .selectFrom("events as e")
    .innerJoin("memberships as m", "m.team_id", "e.team_id")
    .where("m.active", "=", true)
    .where("m.user_id", "is not", null);
}

const eb: InvitationExpressions = expressionBuilder();

export const noticedEvent: RawBuilder<NoticedEvent> = jsonBuildObject({
  id: eb.ref("e.id"),
  type: eb.ref("e.type"),
  startsAt: isoInstant(eb.ref("e.starts_at")),
  opponent: eb.ref("e.opponent"),
  place: eb.ref("e.place"),
  meetAt: isoInstant(eb.ref("e.meet_at")),
});

export const hasNoLineup = eb.not(
  eb.exists(
    eb
      .selectFrom("lineups as l")
      .select("l.event_id")
      .whereRef("l.event_id", "=", "e.id")
      .whereRef("l.membership_id", "=", "m.id"),
  ),
);

export const answer = eb
  .selectFrom("availability as a")
  .select("a.answer")
  .whereRef("a.event_id", "=", "e.id")
  .whereRef("a.membership_id", "=", "m.id");
