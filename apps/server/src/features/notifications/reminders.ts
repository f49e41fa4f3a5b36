import type { Notice } from "@fantamates/domain/contract/notifications/notice";
import { dateIn } from "@fantamates/domain/rules/zoned-time";
import { type Expression, sql, type SqlBool } from "kysely";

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
  const matches = await selectInvitations(db)
    .where("e.type", "=", sql.lit("match"))
    .where(sql<SqlBool>`e.status in ('scheduled', 'locked')`)
    .where(IS_DUE[kind])
    .innerJoin("teams as t", "t.id", "e.team_id")
    .select(["t.id as teamId", "t.time_zone as timeZone", noticedEvent.as("event")])
    .select((eb) => eb.fn.agg<string[]>("array_agg", ["m.id"]).as("memberIds"))
    .groupBy(["e.id", "t.id"])
    .execute();
  return matches.map(({ event, timeZone, ...due }) => ({
    ...due,
    notice: { kind, event },
    // With the day in the key, a match postponed to another day is reminded of again.
    // PostgreSQL cannot work the day out: it lacks some of the zone names that a team may have.
    onceKey: `${kind}:${event.id}:${dateIn(event.startsAt, timeZone)}`,
    audience: WHOLE_TEAM,
  }));
}

async function dueForMedicals(db: Database): Promise<Reminder[]> {
  return (await expiringMedicals(db)).map(({ teamId, memberId, expiresOn }) => ({
    teamId,
    memberIds: [memberId],
    notice: { kind: "medical_expiring", expiresOn },
    onceKey: `medical_expiring:${expiresOn}`,
    audience: adminsAnd(memberId),
  }));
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

/** A reminder stays due for days: without this, every run would open a transaction for each. */
async function stillToSend(db: Database, due: readonly Reminder[]): Promise<Reminder[]> {
  const teamIds = due.map(({ teamId }) => teamId);
  const onceKeys = due.map(({ onceKey }) => onceKey);
  const sent = await db
    .selectFrom("notifications as n")
    .innerJoin("memberships as m", (join) =>
      join.onRef("m.team_id", "=", "n.team_id").onRef("m.user_id", "=", "n.user_id"),
    )
    .select(["m.id", "n.once_key"])
    .where(
      sql<SqlBool>`(n.team_id, n.once_key) in (select * from unnest(${teamIds}::uuid[], ${onceKeys}::text[]))`,
    )
    .execute();
  const told = new Set(sent.map(({ id, once_key }) => `${id} ${once_key}`));

  return due.filter(({ memberIds, onceKey }) =>
    memberIds.some((id) => !told.has(`${id} ${onceKey}`)),
  );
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
    const due = await dueReminders(db);
    for (const reminder of await stillToSend(db, due)) await send(db, reminder);
  },
};
