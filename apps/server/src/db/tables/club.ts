import type { Generated } from "kysely";

export interface ClubTables {
  attendance: {
    event_id: string;
    membership_id: string;
    present: boolean;
  };
  fees: {
    id: Generated<string>;
    membership_id: string;
    season_id: string;
    amount_due: string | null;
    currency: string;
  };
  fee_payments: {
    id: string;
    fee_id: string;
    amount: string;
    paid_on: string;
    note: string | null;
  };
  medical_checks: {
    id: Generated<string>;
    membership_id: string;
    check_date: string;
    expires_on: string;
    note: string | null;
  };
}
