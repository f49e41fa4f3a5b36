import { EXPIRING_DAYS, medicalStatus } from "@fantamates/domain/rules/medical";
import { dateIn } from "@fantamates/domain/rules/zoned-time";
import { sql } from "kysely";

import { databaseNow } from "../../db/expressions";
import type { Database } from "../../db/tables";
import { isWarnedOfMedicals } from "./queries";

interface ExpiringMedical {
  teamId: string;
  memberId: string;
  expiresOn: string;
}

// Two zones' dates are never further apart than this.
const ZONE_MARGIN_DAYS = 2;

const inDays = (days: number) => sql<string>`current_date + ${sql.lit(days)}`;

/** In all teams, the members who can be told that their check is running out. */
export async function expiringMedicals(db: Database): Promise<ExpiringMedical[]> {
  const near = await db
    .selectFrom("medical_checks as c")
    .innerJoin("memberships as m", "m.id", "c.membership_id")
    .innerJoin("teams as t", "t.id", "m.team_id")
    .select((eb) => [
      "t.id as teamId",
      "t.time_zone as timeZone",
      "m.id as memberId",
      eb.fn.max("c.expires_on").as("expiresOn"),
      databaseNow.as("now"),
    ])
    .where("c.expires_on", ">=", inDays(-ZONE_MARGIN_DAYS))
    .where("m.user_id", "is not", null)
    .where(isWarnedOfMedicals)
    .groupBy(["t.id", "m.id"])
    .having((eb) => eb.fn.max("c.expires_on"), "<=", inDays(EXPIRING_DAYS + ZONE_MARGIN_DAYS))
    .execute();

  return near
    .filter(
      ({ expiresOn, now, timeZone }) =>
        medicalStatus(expiresOn, dateIn(now, timeZone)) === "expiring",
    )
    .map(({ teamId, memberId, expiresOn }) => ({ teamId, memberId, expiresOn }));
}
