import {
  type InsertQueryBuilder,
  type InsertResult,
  type QueryCreator,
  type RawBuilder,
  sql,
} from "kysely";

import type { Placeholders } from "../../db/precompile";
import type { Tables } from "../../db/tables";

type Kind = Tables["accepted_saves"]["kind"];

export interface SaveKey {
  matchId: string;
  memberId: string;
  saveId: string | null;
}

/** The answer that this save got if it was accepted before. */
export function earlierReply<Reply>(
  db: QueryCreator<Tables>,
  kind: Kind,
  given: Placeholders<SaveKey>,
): RawBuilder<Reply | null> {
  const accepted = db
    .selectFrom("accepted_saves")
    .select("reply")
    .where("event_id", "=", given.matchId)
    .where("membership_id", "=", given.memberId)
    .where("kind", "=", sql.lit(kind))
    .where("save_id", "=", given.saveId);
  return sql`${accepted}`;
}

/** Keeps the answer for a repeat of this save, if it has an id. */
export function rememberReply(
  db: QueryCreator<Tables>,
  kind: Kind,
  given: Placeholders<SaveKey & { reply: object }>,
): InsertQueryBuilder<Tables, "accepted_saves", InsertResult> {
  return db
    .insertInto("accepted_saves")
    .columns(["event_id", "membership_id", "kind", "save_id", "reply"])
    .expression(
      sql`select ${given.matchId}, ${given.memberId}, ${kind}, ${given.saveId}, ${given.reply}
        where ${given.saveId}::text is not null`,
    );
}
