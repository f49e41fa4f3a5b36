import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Params } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import type { FeeKey } from "./ledger";
import { putFee } from "./service";

function columnsOf({ amount, paidOn, note }: Body<"correctPayment">) {
  return { amount, paid_on: paidOn, note: note ?? null };
}

export async function addPayment(
  write: TeamWrite,
  key: FeeKey,
  payment: Body<"addPayment">,
): Promise<void> {
  const { db } = write;
  const row = { id: payment.id, fee_id: await putFee(write, key), ...columnsOf(payment) };
  await db
    .insertInto("fee_payments")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // A repeat succeeds, but other details under the same id must not pass as saved.
  await db
    .selectFrom("fee_payments")
    .select("id")
    .where((eb) => eb.and(row))
    .executeTakeFirstOrThrow(() => new ApiError("payment_already_recorded"));
}

type PaymentKey = Params<"deletePayment">;

async function requirePayment(
  { db, team }: TeamWrite,
  { memberId, paymentId }: PaymentKey,
): Promise<void> {
  await db
    .selectFrom("fee_payments as p")
    .innerJoin("fees", "fees.id", "p.fee_id")
    .innerJoin("memberships as m", "m.id", "fees.membership_id")
    .select("p.id")
    .where((eb) => eb.and({ "p.id": paymentId, "m.id": memberId, "m.team_id": team.id }))
    .executeTakeFirstOrThrow(() => new ApiError("payment_not_found"));
}

export async function correctPayment(
  write: TeamWrite,
  key: PaymentKey,
  details: Body<"correctPayment">,
): Promise<void> {
  await requirePayment(write, key);
  await write.db
    .updateTable("fee_payments")
    .set(columnsOf(details))
    .where("id", "=", key.paymentId)
    .execute();
}

export async function deletePayment(write: TeamWrite, key: PaymentKey): Promise<void> {
  await requirePayment(write, key);
  await write.db.deleteFrom("fee_payments").where("id", "=", key.paymentId).execute();
}
