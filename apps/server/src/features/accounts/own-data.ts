import type { Reply } from "@fantamates/domain/contract/calls";
import { type Expression, type RawBuilder, sql } from "kysely";

import type { Database } from "../../db/tables";
import { type Account, asUser } from "./account";
import { ownMemberIds } from "./own-memberships";

type OwnData = Reply<"downloadOwnData">;
type Records = Omit<OwnData, "account">;
type Queries = { [Kind in keyof Records]: { execute(): Promise<Records[Kind]> } };

function namesOf(ids: Expression<string[]>): RawBuilder<string[]> {
  return sql`array(
    select named.name from unnest(${ids}) with ordinality as listed (id, place)
    join memberships as named using (id) order by place)`;
}

const ownRows = (db: Database, userId: string) =>
  db
    .selectFrom("memberships as m")
    .innerJoin("teams as t", "t.id", "m.team_id")
    .select("t.name as team")
    .where("m.id", "in", ownMemberIds(db, userId))
    .orderBy("t.name");

type OwnRows = ReturnType<typeof ownRows>;

const EVENT = ["e.type as event", "e.starts_at as startsAt", "e.opponent"] as const;

const gameQueries = (own: OwnRows) => ({
  lineups: own
    .innerJoin("lineups as r", "r.membership_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .leftJoin("memberships as target", "target.id", "r.modifier_target")
    .select(EVENT)
    .select((eb) => [
      namesOf(eb.ref("r.picks")).as("picks"),
      namesOf(eb.ref("r.reserves")).as("reserves"),
    ])
    .select(["r.modifier", "target.name as modifierTarget", "r.saved_at as savedAt", "r.points"])
    .orderBy("e.starts_at"),
  ratings: own
    .innerJoin("ratings as r", "r.membership_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .select([...EVENT, "r.played", "r.vote", "r.goals", "r.assists", "r.yellow", "r.red"])
    .select(["r.own_goals as ownGoals", "r.goals_conceded as goalsConceded"])
    .select(["r.penalties_saved as penaltiesSaved", "r.penalties_missed as penaltiesMissed"])
    .select("r.fanta_score as fantaScore")
    .orderBy("e.starts_at"),
  votes: own
    .innerJoin("match_votes as r", "r.voter_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .innerJoin("memberships as candidate", "candidate.id", "r.candidate_id")
    .select([...EVENT, "candidate.name as votedFor"])
    .orderBy("e.starts_at"),
});

const calendarQueries = (own: OwnRows) => ({
  answers: own
    .innerJoin("availability as r", "r.membership_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .select([...EVENT, "r.answer", "r.reason"])
    .orderBy("e.starts_at"),
  callups: own
    .innerJoin("callups as r", "r.membership_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .select(EVENT)
    .orderBy("e.starts_at"),
  attendance: own
    .innerJoin("attendance as r", "r.membership_id", "m.id")
    .innerJoin("events as e", "e.id", "r.event_id")
    .select([...EVENT, "r.present"])
    .orderBy("e.starts_at"),
});

function paperworkQueries(own: OwnRows) {
  const fees = own
    .innerJoin("fees as f", "f.membership_id", "m.id")
    .innerJoin("seasons as s", "s.id", "f.season_id")
    .select(["s.label as season", "f.currency"])
    .orderBy("s.started_at");
  return {
    fees: fees.select("f.amount_due as amountDue"),
    payments: fees
      .innerJoin("fee_payments as r", "r.fee_id", "f.id")
      .select(["r.amount", "r.paid_on as paidOn", "r.note"])
      .orderBy("r.paid_on"),
    medicalChecks: own
      .innerJoin("medical_checks as r", "r.membership_id", "m.id")
      .select(["r.check_date as checkDate", "r.expires_on as expiresOn", "r.note"])
      .orderBy("r.check_date"),
    exemptions: own
      .innerJoin("exemptions as r", "r.membership_id", "m.id")
      .select(["r.fees", "r.medical"]),
  };
}

const inboxQueries = (db: Database, userId: string) => ({
  notifications: db
    .selectFrom("notifications as n")
    .innerJoin("teams as t", "t.id", "n.team_id")
    .select(["t.name as team", "n.created_at as createdAt", "n.notice"])
    .where("n.user_id", "=", userId)
    .orderBy("n.created_at"),
  mutedMail: db.selectFrom("muted_mail").select("topic").where("user_id", "=", userId),
});

/** Everything stored about one person, in every team that they are or were in. */
export async function gatherOwnData(db: Database, account: Account): Promise<OwnData> {
  const own = ownRows(db, account.id);
  const queries: Queries = {
    teams: own
      .select(["m.role", "m.cost", "m.is_admin as isAdmin", "m.is_staff as isStaff"])
      .select(["m.active", "m.joined_at as joinedAt"])
      .where("m.user_id", "=", account.id),
    ...gameQueries(own),
    ...calendarQueries(own),
    ...paperworkQueries(own),
    ...inboxQueries(db, account.id),
  };

  const records: [string, unknown][] = [];
  for (const [kind, query] of Object.entries(queries)) records.push([kind, await query.execute()]);
  return {
    account: { ...asUser(account), createdAt: account.created_at.toISOString() },
    ...(Object.fromEntries(records) as Records),
  };
}
