import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Params } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { acceptOnce } from "../desk/receipts";
import { requireMember } from "../roster/queries";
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
  await requireMember(write.db, write.team.id, key.memberId, { former: true });
  const columns = columnsOf(payment);
  const entry = { id: payment.id, memberId: key.memberId, details: [key.seasonId, columns] };
  if (!(await acceptOnce(write.db, entry, "payment_already_recorded"))) return;

  const row = { id: payment.id, fee_id: await putFee(write, key), ...columns };
  await write.db.insertInto("fee_payments").values(row).execute();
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
