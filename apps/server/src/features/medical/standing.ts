import { ApiError } from "@fantamates/domain/contract/api-error";
import type { MedicalEntry, MemberMedical } from "@fantamates/domain/contract/medical/schemas";
import { byUrgency, medicalStatus } from "@fantamates/domain/rules/medical";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { byName } from "../roster/queries";
import { listChecks, listLatestChecks } from "./queries";

type Moment = Pick<MemberCaller, "teamId" | "timeZone" | "now">;

export async function listMedical(
  db: Database,
  { teamId, timeZone, now }: Moment,
): Promise<MedicalEntry[]> {
  const today = dateIn(now, timeZone);
  const members = await listLatestChecks(db, teamId, { "m.active": true });
  return members
    .map((member) => ({ ...member, status: medicalStatus(member.expiresOn, today) }))
    .sort((first, second) => byUrgency(first, second) || byName(first, second));
}

export async function medicalWarnings(db: Database, moment: Moment): Promise<MedicalEntry[]> {
  const members = await listMedical(db, moment);
  return members.filter(({ needsCheck, status }) => needsCheck && status !== "valid");
}

export async function readMedical(
  db: Database,
  { teamId, timeZone, now }: Moment,
  memberId: string,
): Promise<MemberMedical> {
  const [found] = await listLatestChecks(db, teamId, { "m.id": memberId });
  if (!found) throw new ApiError("member_not_found");
  const { checkDate, expiresOn, exempt, needsCheck, ...member } = found;
  const status = medicalStatus(expiresOn, dateIn(now, timeZone));
  const checks = await listChecks(db, memberId);
  return { status, checkDate, expiresOn, exempt, needsCheck, member, checks };
}
