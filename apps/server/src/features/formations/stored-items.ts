import { type Formation, inLineOrder, type Placing } from "@fantamates/domain/rules/formation";

import type { StoredPlacing } from "../../db/tables/club";

/** As text, since pg would send an array as a PostgreSQL array. */
export function toStored(formation: Formation): string {
  return JSON.stringify(
    inLineOrder(formation).map(({ memberId, position }, order): StoredPlacing => ({
      membership_id: memberId,
      position,
      order,
    })),
  );
}

export function fromStored(items: readonly StoredPlacing[]): Placing[] {
  return items.map((item) => ({ memberId: item.membership_id, position: item.position }));
}
