import { type Expression, sql } from "kysely";

import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";

/** Makes the lineups of these matches afford what these players cost now. */
export async function chargeNewCosts(
  db: Database,
  matches: Expression<{ id: string }>,
  memberIds: readonly string[],
): Promise<void> {
  const costsNow = db
    .selectFrom("memberships as m")
    .select(sql`jsonb_object_agg(m.id, m.cost)`.as("costs"))
    .where("m.id", "=", anyOf(memberIds))
    .where("m.id", "=", sql<string>`any(picks)`);
  await db
    .updateTable("lineups")
    .set({ new_costs: sql`new_costs || ${costsNow}` })
    .where(sql<boolean>`event_id in ${matches} and picks && ${memberIds}::uuid[]`)
    .execute();
}
