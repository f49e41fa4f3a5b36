import type { MedicalCheck, MedicalEntry } from "@fantamates/domain/contract/medical/schemas";

import type { Database } from "../../db/tables";
import { aboutMember, isExemptFrom, PERSON_COLUMNS } from "../desk/people";

export const isWarnedOfMedicals = aboutMember.and([
  aboutMember.and({ "m.active": true, "m.is_staff": false }),
  aboutMember.not(isExemptFrom("medical")),
]);

/** Each member with the check that expires last. */
export function listLatestChecks(
  db: Database,
  teamId: string,
  filter: { "m.id": string } | { "m.active": true },
): Promise<Omit<MedicalEntry, "status">[]> {
  const checksOfTeam = db
    .selectFrom("medical_checks")
    .innerJoin("memberships", "memberships.id", "medical_checks.membership_id")
    .select("medical_checks.id")
    .where("memberships.team_id", "=", teamId);

  return db
    .selectFrom("memberships as m")
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom("medical_checks")
          .select(["check_date", "expires_on"])
          .whereRef("membership_id", "=", "m.id")
          .orderBy("expires_on", "desc")
          .orderBy("check_date", "desc")
          .limit(1)
          .as("latest"),
      (join) => join.onTrue(),
    )
    .select(PERSON_COLUMNS)
    .select((eb) => [
      "latest.check_date as checkDate",
      "latest.expires_on as expiresOn",
      isExemptFrom("medical").as("exempt"),
      eb
        .and([isWarnedOfMedicals, eb.exists(checksOfTeam)])
        .$castTo<boolean>()
        .as("needsCheck"),
    ])
    .where("m.team_id", "=", teamId)
    .where((eb) => eb.and(filter))
    .execute();
}

export function listChecks(db: Database, memberId: string): Promise<MedicalCheck[]> {
  return db
    .selectFrom("medical_checks")
    .select(["id", "check_date as checkDate", "expires_on as expiresOn", "note"])
    .where("membership_id", "=", memberId)
    .orderBy("expires_on", "desc")
    .orderBy("check_date", "desc")
    .execute();
}
