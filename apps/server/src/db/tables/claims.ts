import type { Generated } from "kysely";

export interface ClaimsTables {
  /** A member's answer to "are you already on the roster?". */
  claims: {
    membership_id: string;
    /** Null when nothing waits for an admin: the answer was no, or has been dealt with. */
    claimed_id: string | null;
    created_at: Generated<Date>;
  };
}
