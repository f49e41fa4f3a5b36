import type { Body } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { isExemptFrom } from "../desk/people";
import { requireMember } from "../roster/queries";
import { findFeeSeason } from "./fee-season";
import type { FeeKey } from "./ledger";

/** Returns the fee's id. With no `amountDue` it only makes sure that there is a fee to pay into. */
export async function putFee(
  { db, team }: TeamWrite,
  { memberId, seasonId = team.seasonId }: FeeKey,
  amountDue?: string | null,
): Promise<string> {
  await requireMember(db, team.id, memberId, { former: true });
  const { currency } = await findFeeSeason(db, team.id, seasonId);
  const terms = { amount_due: amountDue, currency };
  const { id } = await db
    .insertInto("fees")
    .values({ membership_id: memberId, season_id: seasonId, ...terms })
    .onConflict((conflict) => conflict.columns(["membership_id", "season_id"]).doUpdateSet(terms))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function setTeamFee(
  { db, team }: TeamWrite,
  { amountDue, keepExisting }: Body<"setTeamFee">,
): Promise<void> {
  const { seasonId, currency } = team;
  const payers = await db
    .selectFrom("memberships as m")
    .select("m.id as membership_id")
    .where((eb) => eb.and({ "m.team_id": team.id, "m.active": true, "m.is_staff": false }))
    .where((eb) => eb.not(isExemptFrom("fees")))
    .execute();
  if (payers.length === 0) return;

  await db
    .insertInto("fees")
    .values(
      payers.map((payer) => ({ ...payer, season_id: seasonId, amount_due: amountDue, currency })),
    )
    .onConflict((conflict) => {
      const update = conflict
        .columns(["membership_id", "season_id"])
        .doUpdateSet({ amount_due: amountDue });
      return keepExisting ? update.where("fees.amount_due", "is", null) : update;
    })
    .execute();
}
