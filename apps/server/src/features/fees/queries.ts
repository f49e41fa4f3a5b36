import type { Person } from "@fantamates/domain/contract/desk/person";
import type { FeeStanding, Payment } from "@fantamates/domain/contract/fees/schemas";
import { expressionBuilder, type SelectQueryBuilder, sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";

import type { Database, Tables } from "../../db/tables";
import { isExemptFrom, PERSON_COLUMNS } from "../desk/people";

interface Scope {
  teamId: string;
  memberId?: string;
}

const aboutFee = expressionBuilder<Tables, "fees">();

const amountPaid = aboutFee
  .selectFrom("fee_payments")
  .select((eb) => eb.fn.coalesce(eb.fn.sum<string>("amount"), sql.lit("0")).as("paid"))
  .whereRef("fee_id", "=", "fees.id")
  .$asScalar();

interface FeeRow extends Person {
  amountDue: string | null;
  amountPaid: string;
  exempt: boolean;
}

export function listFeeRows(
  db: Database,
  seasonId: string,
  { teamId, memberId }: Scope,
): Promise<FeeRow[]> {
  return db
    .selectFrom("memberships as m")
    .leftJoin("fees", (join) =>
      join.onRef("fees.membership_id", "=", "m.id").on("fees.season_id", "=", seasonId),
    )
    .select(PERSON_COLUMNS)
    .select([
      "fees.amount_due as amountDue",
      amountPaid.as("amountPaid"),
      isExemptFrom("fees").as("exempt"),
    ])
    .where((eb) => eb.and({ "m.team_id": teamId, "m.id": memberId }))
    .execute();
}

type Debt = FeeStanding["arrears"][number] & { memberId: string };

/** What is still owed, by member and season, from the oldest on. */
export function listDebts(db: Database, { teamId, memberId }: Scope): Promise<Debt[]> {
  return db
    .selectFrom("fees")
    .innerJoin("seasons as s", "s.id", "fees.season_id")
    .select((eb) => [
      "fees.membership_id as memberId",
      "fees.currency",
      eb("fees.amount_due", "-", amountPaid).$notNull().as("amount"),
      jsonBuildObject({ id: eb.ref("s.id"), label: eb.ref("s.label") }).as("season"),
    ])
    .where((eb) => eb.and({ "s.team_id": teamId, "fees.membership_id": memberId }))
    .where("fees.amount_due", ">", amountPaid)
    .orderBy("s.started_at")
    .execute();
}

type PaymentsQuery = SelectQueryBuilder<
  Tables & { m: Tables["memberships"] },
  "fee_payments" | "fees" | "m",
  Payment
>;

export function selectPayments(db: Database, teamId: string, seasonId: string): PaymentsQuery {
  return db
    .selectFrom("fee_payments")
    .innerJoin("fees", "fees.id", "fee_payments.fee_id")
    .innerJoin("memberships as m", "m.id", "fees.membership_id")
    .select(["fee_payments.id", "amount", "paid_on as paidOn", "note"])
    .where("m.team_id", "=", teamId)
    .where("fees.season_id", "=", seasonId)
    .orderBy("paid_on", "desc")
    .orderBy("fee_payments.created_at", "desc");
}
