import type { Invitee } from "@fantamates/domain/contract/events/schemas";
import type { Nullable, SelectQueryBuilder } from "kysely";

import type { Database, Tables } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { byName } from "../roster/queries";

type Joined = Tables & {
  m: Tables["memberships"];
  a: Nullable<Tables["availability"]>;
  c: Nullable<Tables["callups"]>;
};

/** The active members with their part in an event. It leaves out their reasons, which are private. */
export function selectInvitees(
  db: Database,
  teamId: string,
  eventId: string,
): SelectQueryBuilder<Joined, "m" | "a" | "c", Omit<Invitee, "reason">> {
  return db
    .selectFrom("memberships as m")
    .leftJoin("availability as a", (join) =>
      join.onRef("a.membership_id", "=", "m.id").on("a.event_id", "=", eventId),
    )
    .leftJoin("callups as c", (join) =>
      join.onRef("c.membership_id", "=", "m.id").on("c.event_id", "=", eventId),
    )
    .select((eb) => [
      "m.id",
      "m.name",
      "m.avatar_url as avatarUrl",
      "m.role",
      "m.is_staff as isStaff",
      "a.answer",

      eb("c.event_id", "is not", null).$castTo<boolean>().as("calledUp"),
    ])
    .where("m.team_id", "=", teamId)
    .where("m.active", "=", true);
}

export async function listInvitees(
  db: Database,
  reader: Pick<MemberCaller, "teamId" | "memberId" | "isAdmin">,
  eventId: string,
): Promise<Invitee[]> {
  const invitees = await selectInvitees(db, reader.teamId, eventId).select("a.reason").execute();

  return invitees
    .sort(byName)
    .map((invitee) =>
      reader.isAdmin || invitee.id === reader.memberId ? invitee : { ...invitee, reason: null },
    );
}
