import { ApiError } from "@fantamates/domain/contract/api-error";
import { toCents } from "@fantamates/domain/rules/money";

import type { TeamWrite } from "../../team-lock/team-write";
import { listFeeRows } from "./queries";

/** A season's fees are totalled, so they share one currency. Past seasons keep theirs. */
export async function relabelFees(
  { db, team }: TeamWrite,
  currency: string,
  isIntended: boolean,
): Promise<void> {
  const fees = await listFeeRows(db, team.seasonId, { teamId: team.id });
  const hasAmounts = fees.some(
    (fee) => toCents(fee.amountDue ?? "0") + toCents(fee.amountPaid) > 0,
  );
  if (hasAmounts && !isIntended)
    throw new ApiError("currency_has_amounts", { currency: team.currency });
  await db.updateTable("fees").set({ currency }).where("season_id", "=", team.seasonId).execute();
}
