import { sql } from "kysely";

import type { Database } from "../../db/tables";

export const REVOCATION_CHANNEL = "revocations";

/** Once this commits, every process ends those streams of the account that lost their session. */
export async function announceRevocation(db: Database, userId: string): Promise<void> {
  await sql`select pg_notify(${REVOCATION_CHANNEL}, ${userId})`.execute(db);
}
