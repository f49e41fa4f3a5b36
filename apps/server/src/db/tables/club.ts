import type { Position } from "@fantamates/domain/rules/formation";
import type { Generated, JSONColumnType } from "kysely";

export interface StoredPlacing {
  membership_id: string;
  position: Position;
  order: number;
}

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
    created_at: Generated<Date>;
  };
  medical_checks: {
    id: Generated<string>;
    membership_id: string;
    check_date: string;
    expires_on: string;
    note: string | null;
  };
  /** Of each payment and medical check as first sent. It outlasts their correction or deletion. */
  desk_receipts: {
    id: string;
    membership_id: string;
    digest: Buffer | null;
  };
  exemptions: {
    membership_id: string;
    fees: Generated<boolean>;
    medical: Generated<boolean>;
  };
  trial_formations: {
    id: string;
    event_id: string;
    name: string;
    items: JSONColumnType<StoredPlacing[]>;
    created_at: Generated<Date>;
    updated_at: Date;
  };
}
