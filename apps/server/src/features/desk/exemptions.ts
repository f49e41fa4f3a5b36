import type { Body } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { requireMember } from "../roster/queries";

export async function setExemptions(
  { db, team }: TeamWrite,
  memberId: string,
  changes: Body<"setExemptions">,
): Promise<void> {
  await requireMember(db, team.id, memberId, { former: true });
  const row = { membership_id: memberId, ...changes };
  await db
    .insertInto("exemptions")
    .values(row)
    .onConflict((conflict) => conflict.column("membership_id").doUpdateSet(row))
    .execute();
}
