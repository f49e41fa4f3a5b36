import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import { mailTopicOf } from "@fantamates/domain/rules/notices/mail-topics";
import { sql } from "kysely";

import { type Placeholders, precompile } from "../../db/precompile";
import type { Database } from "../../db/tables";
import { queueJob } from "../../jobs/job";
import { sendNoticesJob } from "./send-notices";

/** Everyone, the admins, or these members. Those who left or have no account are skipped. */
export type Recipients = "team" | "admins" | readonly string[];

interface Occasion {
  db: Database;
  team: { id: string };
  actorId: string | null;
}

interface NewNotices {
  teamId: string;
  notice: Notice;
  onceKey: string | null;
  /** Null for any member. */
  memberIds: readonly string[] | null;
  adminsOnly: boolean;
  knownTo: string | null;
}

const insertNotices = precompile((db, given: Placeholders<NewNotices>) =>
  db
    .insertInto("notifications")
    .columns(["user_id", "team_id", "notice", "once_key", "read"])
    .expression(
      db
        .selectFrom("memberships")
        .select((eb) => [
          "user_id",
          "team_id",
          eb.cast(given.notice, "jsonb").as("notice"),
          eb.cast(given.onceKey, "text").as("once_key"),
          eb("id", "is not distinct from", given.knownTo).as("read"),
        ])
        .where("team_id", "=", given.teamId)
        .where("active", "=", true)
        .where("user_id", "is not", null)
        .where(sql<boolean>`(is_admin or not ${given.adminsOnly})`)
        .where(sql<boolean>`coalesce(id = any(${given.memberIds}::uuid[]), true)`),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning((eb) => [
      "id",
      "read",
      eb
        .exists(
          eb
            .selectFrom("push_tokens as p")
            .select("p.token")
            .whereRef("p.user_id", "=", "notifications.user_id"),
        )
        .as("hasDevice"),
    ]),
);

/**
 * Puts a notice in people's inboxes and queues its mail and push, all in the caller's transaction.
 * Nobody gets two notices with the same `onceKey`. Returns how many people got this one.
 */
export async function notify(
  { db, team, actorId }: Occasion,
  to: Recipients,
  notice: Notice,
  onceKey?: string,
): Promise<number> {
  if (to.length === 0) return 0;
  const made = await insertNotices(db, {
    teamId: team.id,
    notice,
    onceKey: onceKey ?? null,
    memberIds: typeof to === "string" ? null : to,
    adminsOnly: to === "admins",
    // Whoever made a change knows of it, but may not see that it broke their own lineup.
    knownTo: notice.kind === "lineup_needs_resave" ? null : actorId,
  });
  const isMailed = mailTopicOf(notice, new Date()) !== null;
  const ids = made
    .filter(({ read, hasDevice }) => !read && (isMailed || hasDevice))
    .map(({ id }) => id);
  if (ids.length > 0) await queueJob(db, sendNoticesJob, { ids, notice });
  return made.length;
}
