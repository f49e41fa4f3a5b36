import { ApiError } from "@fantamates/domain/contract/api-error";
import type { ErrorCode } from "@fantamates/domain/contract/errors";

import type { Database } from "./tables";

/** For rows whose id the caller chose: a call that arrives again must not bring them back. */
export async function rememberDeleted(db: Database, ids: readonly string[]): Promise<void> {
  await db
    .insertInto("deleted_ids")
    .values(ids.map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function refuseDeleted(db: Database, id: string, refusal: ErrorCode): Promise<void> {
  const found = await db.selectFrom("deleted_ids").select("id").where("id", "=", id).execute();
  if (found.length > 0) throw new ApiError(refusal);
}
