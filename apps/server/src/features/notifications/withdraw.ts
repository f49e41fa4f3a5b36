import type { NoticeKind } from "@fantamates/domain/contract/notifications/notice";
import { sql } from "kysely";

import type { TeamWrite } from "../../team-lock/team-write";

interface Request {
  kind: NoticeKind;
  event?: { id: string };
  memberId?: string;
}

/** Takes a request that has been met out of one member's inbox, or out of everyone's. */
export async function withdrawNotices(
  { db, team }: TeamWrite,
  request: Request,
  readerId?: string,
): Promise<void> {
  let met = db
    .deleteFrom("notifications")
    .where("team_id", "=", team.id)
    .where(sql<boolean>`notice @> ${JSON.stringify(request)}::jsonb`);
  if (readerId) {
    const reader = db.selectFrom("memberships").select("user_id").where("id", "=", readerId);
    met = met.where("user_id", "=", reader);
  }
  await met.execute();
}
