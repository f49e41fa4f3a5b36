import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import { type Expression, sql, type SqlBool } from "kysely";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { Job } from "../../jobs/job";
import { adminsAnd, announceChange, type Audience, WHOLE_TEAM } from "../live/team-change";
import { expiringMedicals } from "../medical/expiring";
import {
  answer,
  hasNoLineup,
  type InvitationExpressions,
  noticedEvent,
  selectInvitations,
} from "./invitations";
import { notify } from "./notify";
import { playableTeams } from "./playable-teams";

interface Reminder {
  teamId: string;
  memberIds: string[];
  notice: Notice;
  onceKey: string;
  audience: Audience;
}

function kicksOffWithin(interval: string): Expression<SqlBool> {
  return sql`e.starts_at between now() and now() + ${interval}::interval`;
}

const IS_DUE = {
  answer_missing: (eb) =>
    eb.and([kicksOffWithin("2 days"), eb(answer, "is", null), eb("m.is_staff", "=", false)]),
  lineup_missing: (eb) => eb.and([kicksOffWithin("1 day"), hasNoLineup]),
  ratings_waiting: () =>
    sql`m.is_admin and e.starts_at between now() - interval '14 days' and now()
      and e.starts_at + make_interval(mins => e.length_minutes) < now()`,
} satisfies Record<string, (eb: InvitationExpressions) => Expression<SqlBool>>;

async function dueForMatches(db: Database, kind: keyof typeof IS_DUE): Promise<Reminder[]> {
  // With the day in the key, a match postponed to another day is reminded of again.
  const onceKey = sql<string>`concat_ws(':', ${sql.lit(kind)}, e.id, (e.starts_at at time zone t.time_zone)::date)`;
  const matches = await selectInvitations(db)
    .where("e.type", "=", sql.lit("match"))
    .where(sql<SqlBool>`e.status in ('scheduled', 'locked')`)
    .where(IS_DUE[kind])
    .innerJoin("teams as t", "t.id", "e.team_id")
    .leftJoin("notifications as n", (join) =>
      join
        .onRef("n.team_id", "=", "t.id")
        .on("n.once_key", "=", onceKey)
        .onRef("n.user_id", "=", "m.user_id"),
    )
    .where("n.once_key", "is", null)
    .select(["t.id as teamId", noticedEvent.as("event"), onceKey.as("onceKey")])
    .select((eb) => eb.fn.agg<string[]>("array_agg", ["m.id"]).as("memberIds"))
    .groupBy(["e.id", "t.id"])
    .execute();
  return matches.map(({ event, ...due }) => ({
    ...due,
    notice: { kind, event },
    audience: WHOLE_TEAM,
  }));
}

async function dueForMedicals(db: Database): Promise<Reminder[]> {
  const expiring = await expiringMedicals(db);
  // A check is expiring for a month: without this, every run would open a transaction for each.
  const sent = await db
    .selectFrom("memberships as m")
    .innerJoin("notifications as n", (join) =>
      join.onRef("n.team_id", "=", "m.team_id").onRef("n.user_id", "=", "m.user_id"),
    )
    .select(["m.id", "n.once_key"])
    .where("m.id", "=", anyOf(expiring.map(({ memberId }) => memberId)))
    .where("n.once_key", "like", "medical_expiring:%")
    .execute();
  const told = new Set(sent.map(({ id, once_key }) => `${id} ${once_key}`));

  return expiring.flatMap(({ teamId, memberId, expiresOn }) => {
    const onceKey = `medical_expiring:${expiresOn}`;
    if (told.has(`${memberId} ${onceKey}`)) return [];
    const notice: Notice = { kind: "medical_expiring", expiresOn };
    return { teamId, memberIds: [memberId], notice, onceKey, audience: adminsAnd(memberId) };
  });
}

async function dueReminders(db: Database): Promise<Reminder[]> {
  const lineups = await dueForMatches(db, "lineup_missing");
  const playable = await playableTeams(
    db,
    lineups.map(({ teamId }) => teamId),
  );

  return [
    ...lineups.filter(({ teamId }) => playable.has(teamId)),
    ...(await dueForMatches(db, "answer_missing")),
    ...(await dueForMatches(db, "ratings_waiting")),
    ...(await dueForMedicals(db)),
  ];
}

async function send(
  pool: Database,
  { teamId, memberIds, notice, onceKey, audience }: Reminder,
): Promise<void> {
  await pool.transaction().execute(async (db) => {
    const told = await notify(
      { db, team: { id: teamId }, actorId: null },
      memberIds,
      notice,
      onceKey,
    );
    if (told > 0) await announceChange(db, { teamId, actorId: null, ...audience });
  });
}

export const remindJob: Job = {
  name: "remind",
  schedule: "*/10 * * * *",
  async run({ db }) {
    for (const reminder of await dueReminders(db)) await send(db, reminder);
  },
};
