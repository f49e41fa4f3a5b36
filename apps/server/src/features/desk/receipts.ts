import { ApiError } from "@fantamates/domain/contract/api-error";
import type { ErrorCode } from "@fantamates/domain/contract/errors";

import type { Database } from "../../db/tables";
import { digestOf } from "../../secrets";

/**
 * True the first time that an entry's id arrives. A repeat must succeed and change nothing,
 * whatever has become of the entry; other details under its id must not pass as saved.
 */
export async function acceptOnce(
  db: Database,
  { id, memberId, details }: { id: string; memberId: string; details: object },
  refusal: ErrorCode,
): Promise<boolean> {
  const receipt = { id, membership_id: memberId, digest: digestOf(JSON.stringify(details)) };
  const issued = await db
    .insertInto("desk_receipts")
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (issued) return true;

  await db
    .selectFrom("desk_receipts")
    .select("id")
    .where((eb) => eb.and(receipt))
    .executeTakeFirstOrThrow(() => new ApiError(refusal));
  return false;
}
