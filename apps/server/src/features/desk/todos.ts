import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import type { MedicalStatus } from "@fantamates/domain/rules/medical";
import { sumByCurrency } from "@fantamates/domain/rules/money";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { pendingClaims } from "../claims/queries";
import { listDebts } from "../fees/queries";
import { medicalWarnings } from "../medical/standing";
import { findDueEvents } from "./due-events";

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
    pendingClaims: (await pendingClaims(db, caller.teamId)).length,
  };
}
