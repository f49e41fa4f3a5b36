import type { Invitee } from "@fantamates/domain/contract/events/schemas";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import { byName } from "../roster/queries";

/** The active members with their part in an event, as far as this reader may see it. */
export async function listInvitees(
  db: Database,
  reader: Pick<MemberCaller, "teamId" | "memberId" | "isAdmin">,
  eventId: string,
): Promise<Invitee[]> {
  const invitees = await db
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
      "a.reason",
      eb("c.event_id", "is not", null).$castTo<boolean>().as("calledUp"),
    ])
    .where("m.team_id", "=", reader.teamId)
    .where("m.active", "=", true)
    .execute();

  return invitees
    .sort(byName)
    .map((invitee) =>
      reader.isAdmin || invitee.id === reader.memberId ? invitee : { ...invitee, reason: null },
    );
}
