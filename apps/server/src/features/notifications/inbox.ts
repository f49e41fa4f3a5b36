import type { Body, Reply } from "@fantamates/domain/contract/calls";
import { sql } from "kysely";

import { isoInstant } from "../../db/expressions";
import { type Placeholders, precompile } from "../../db/precompile";
import type { Database } from "../../db/tables";

const INBOX_LENGTH = 50;

const findLatest = precompile(
  (db, given: Placeholders<{ userId: string; teamId: string | null }>) =>
    db
      .selectFrom("notifications as n")
      .innerJoin("memberships as m", (join) =>
        join.onRef("m.team_id", "=", "n.team_id").onRef("m.user_id", "=", "n.user_id"),
      )
      .select((eb) => [
        "n.id",
        "n.team_id as teamId",
        "n.notice",
        "n.read",
        isoInstant(eb.ref("n.created_at")).as("createdAt"),
        sql<number>`(count(*) filter (where not n.read) over ())::int`.as("unread"),
      ])
      .where("n.user_id", "=", given.userId)
      .where("n.team_id", "=", (eb) => eb.fn.coalesce(given.teamId, "n.team_id"))
      .where("m.active", "=", true)
      .orderBy("n.created_at", "desc")
      .limit(INBOX_LENGTH),
);

export async function readInbox(
  db: Database,
  userId: string,
  teamId?: string,
): Promise<Reply<"listNotifications">> {
  const rows = await findLatest(db, { userId, teamId: teamId ?? null });
  return {
    notifications: rows.map(({ unread: _unread, ...entry }) => entry),
    unread: rows[0]?.unread ?? 0,
  };
}

export async function countUnread(
  db: Database,
  userId: string,
  exceptTeamId?: string,
): Promise<Reply<"countUnreadNotices">> {
  const teams = await db
    .selectFrom("notifications")
    .select(["team_id as teamId", sql<number>`count(*)::int`.as("unread")])
    .where("user_id", "=", userId)
    .where("read", "=", false)
    .where("team_id", "in", (eb) =>
      eb
        .selectFrom("memberships as m")
        .select("m.team_id")
        .where("m.user_id", "=", userId)
        .where("m.active", "=", true),
    )
    .groupBy("team_id")
    .execute();
  return { teams: teams.filter(({ teamId }) => teamId !== exceptTeamId) };
}

export async function markRead(
  db: Database,
  userId: string,
  { teamId, through }: Body<"markNotificationsRead">,
): Promise<void> {
  let unread = db
    .updateTable("notifications")
    .set({ read: true })
    .where("user_id", "=", userId)
    .where("read", "=", false);
  if (teamId) unread = unread.where("team_id", "=", teamId);
  if (through) unread = unread.where("created_at", "<=", new Date(through));
  await unread.execute();
}
