import { randomUUID } from "node:crypto";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Params } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { acceptOnce } from "../desk/receipts";
import { requireMember } from "../roster/queries";

function columnsOf({ checkDate, expiresOn, note }: Body<"correctMedicalCheck">) {
  return { check_date: checkDate, expires_on: expiresOn, note: note ?? null };
}

export async function addCheck(
  { db, team }: TeamWrite,
  memberId: string,
  check: Body<"addMedicalCheck">,
): Promise<void> {
  await requireMember(db, team.id, memberId, { former: true });
  const entry = { id: check.id ?? randomUUID(), memberId, details: columnsOf(check) };
  if (!(await acceptOnce(db, entry, "medical_check_already_recorded"))) return;

  const row = { id: entry.id, membership_id: memberId, ...entry.details };
  await db.insertInto("medical_checks").values(row).execute();
}

type CheckKey = Params<"deleteMedicalCheck">;

async function requireCheck(
  { db, team }: TeamWrite,
  { memberId, checkId }: CheckKey,
): Promise<void> {
  await db
    .selectFrom("medical_checks as c")
    .innerJoin("memberships as m", "m.id", "c.membership_id")
    .select("c.id")
    .where((eb) => eb.and({ "c.id": checkId, "m.id": memberId, "m.team_id": team.id }))
    .executeTakeFirstOrThrow(() => new ApiError("medical_check_not_found"));
}

export async function correctCheck(
  write: TeamWrite,
  key: CheckKey,
  details: Body<"correctMedicalCheck">,
): Promise<void> {
  await requireCheck(write, key);
  await write.db
    .updateTable("medical_checks")
    .set(columnsOf(details))
    .where("id", "=", key.checkId)
    .execute();
}

export async function deleteCheck(write: TeamWrite, key: CheckKey): Promise<void> {
  await requireCheck(write, key);
  await write.db.deleteFrom("medical_checks").where("id", "=", key.checkId).execute();
}
