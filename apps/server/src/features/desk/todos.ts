import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import type { MedicalStatus } from "@fantamates/domain/rules/medical";
import { sumByCurrency } from "@fantamates/domain/rules/money";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { listDebts } from "../fees/queries";
import { medicalWarnings } from "../medical/standing";
import { findDueEvents } from "./due-events";

async function countPendingClaims(db: Database, teamId: string): Promise<number> {
  const { count } = await db
    .selectFrom("claims")
    .innerJoin("memberships as joiner", "joiner.id", "claims.membership_id")
    .innerJoin("memberships as claimed", "claimed.id", "claims.claimed_id")
    .select((eb) => eb.fn.countAll().as("count"))
    .where((eb) =>
      eb.and({ "joiner.team_id": teamId, "joiner.active": true, "claimed.active": true }),
    )
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function readTodos(db: Database, caller: MemberCaller): Promise<Todos> {
  const warnings = await medicalWarnings(db, caller);
  const debts = await listDebts(db, { teamId: caller.teamId });
  const count = (wanted: MedicalStatus): number =>
    warnings.filter(({ status }) => status === wanted).length;

  return {
    ...(await findDueEvents(db, caller)),
    medicals: { expired: count("expired"), expiring: count("expiring"), missing: count("missing") },
    fees: {
      debtors: new Set(debts.map(({ memberId }) => memberId)).size,
      owed: sumByCurrency(debts),
    },
    pendingClaims: await countPendingClaims(db, caller.teamId),
  };
}
