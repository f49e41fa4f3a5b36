import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Person } from "@fantamates/domain/contract/desk/person";
import type { FeeStanding, MemberFee, TeamFees } from "@fantamates/domain/contract/fees/schemas";
import { feeBalance, owesAnything } from "@fantamates/domain/rules/fees";
import { grouped } from "@fantamates/domain/rules/grouped";
import { sumAmounts, toCents } from "@fantamates/domain/rules/money";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { byName } from "../roster/queries";
import { type FeeSeason, findFeeSeason } from "./fee-season";
import { listDebts, listFeeRows, selectPayments } from "./queries";

type Reader = Pick<MemberCaller, "teamId" | "seasonId">;

export interface FeeKey {
  memberId: string;
  /** The current season, when left out. */
  seasonId?: string;
}

async function listStandings(
  db: Database,
  { season, seasons }: FeeSeason,
  scope: { teamId: string; memberId?: string },
): Promise<(FeeStanding & { member: Person })[]> {
  const latestFirst = seasons.map(({ id }) => id);
  const earlier = new Set(latestFirst.slice(latestFirst.indexOf(season.id) + 1));
  const debts = (await listDebts(db, scope)).filter((debt) => earlier.has(debt.season.id));
  const arrears = grouped(debts, (debt) => debt.memberId);

  const rows = await listFeeRows(db, season.id, scope);
  return rows.map(({ amountDue, amountPaid, exempt, ...member }) => ({
    ...feeBalance(amountDue, amountPaid),
    arrears: arrears.get(member.id)?.map(({ memberId: _memberId, ...debt }) => debt) ?? [],
    exempt,
    member,
  }));
}

export async function listFees(
  db: Database,
  reader: Reader,
  seasonId: string = reader.seasonId,
): Promise<TeamFees> {
  const { teamId } = reader;
  const feeSeason = await findFeeSeason(db, teamId, seasonId);
  const members = (await listStandings(db, feeSeason, { teamId }))
    .map(({ member, ...standing }) => ({ ...member, ...standing }))
    .filter((member) => member.active || toCents(member.amountPaid) > 0 || owesAnything(member))
    .sort(byName);
  return {
    ...feeSeason,
    collected: sumAmounts(members.map(({ amountPaid }) => amountPaid)),
    outstanding: sumAmounts(members.map(({ outstanding }) => outstanding)),
    members,
  };
}

export async function readFee(
  db: Database,
  reader: Reader,
  { memberId, seasonId = reader.seasonId }: FeeKey,
): Promise<MemberFee> {
  const { teamId } = reader;
  const feeSeason = await findFeeSeason(db, teamId, seasonId);
  const [standing] = await listStandings(db, feeSeason, { teamId, memberId });
  if (!standing) throw new ApiError("member_not_found");
  const payments = await selectPayments(db, teamId, seasonId)
    .where("m.id", "=", memberId)
    .execute();
  return { ...standing, season: feeSeason.season, currency: feeSeason.currency, payments };
}
