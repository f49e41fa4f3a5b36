import type { Notice } from "@fantamates/domain/contract/notifications/notice";

import { anyOf } from "../../db/expressions";
import type { TeamWrite } from "../../team-lock/team-write";

/** Everyone, the admins, or these members. Those who left or have no account are skipped. */
export type Recipients = "team" | "admins" | readonly string[];

export async function notify(
  { db, team }: TeamWrite,
  to: Recipients,
  notice: Notice,
): Promise<void> {
  await db
    .insertInto("notifications")
    .columns(["user_id", "team_id", "notice"])
    .expression((eb) =>
      eb
        .selectFrom("memberships")
        .select([
          "user_id",
          "team_id",
          eb.cast(eb.val(JSON.stringify(notice)), "jsonb").as("notice"),
        ])
        .where("team_id", "=", team.id)
        .where("active", "=", true)
        .where("user_id", "is not", null)
        .$if(to === "admins", (members) => members.where("is_admin", "=", true))
        .$call((members) =>
          typeof to === "string" ? members : members.where("id", "=", anyOf(to)),
        ),
    )
    .execute();
}
