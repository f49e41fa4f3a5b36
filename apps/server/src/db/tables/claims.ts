import type { Generated } from "kysely";

export interface ClaimsTables {
  claims: {
    membership_id: string;
    claimed_id: string;
    created_at: Generated<Date>;
  };
}
