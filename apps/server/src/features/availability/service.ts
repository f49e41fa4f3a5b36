import { ApiError } from "@fantamates/domain/contract/api-error";

import type { Call } from "../../http/handler";
import type { TeamWrite } from "../../team-lock/team-write";
import { requireEvent } from "../events/stored-event";
import { withdrawNotices } from "../notifications/withdraw";
import { requireMembers } from "../roster/queries";
import { warnOfDropOut } from "./drop-outs";

export async function setAvailability(
  write: TeamWrite,
  { caller, params, body: { answer, reason = null } }: Call<"setAvailability">,
): Promise<void> {
  const { db, team, now } = write;
  const event = await requireEvent(db, team.id, params.eventId);
  await requireMembers(db, team.id, [params.memberId]);
  if (event.status === "cancelled") throw new ApiError("answer_to_cancelled");
  if (event.startsAt <= now && !caller.isAdmin) throw new ApiError("answer_too_late");

  const whose = { event_id: event.id, membership_id: params.memberId };
  if (answer === null) {
    await db
      .deleteFrom("availability")
      .where((eb) => eb.and(whose))
      .execute();
    return;
  }
  if (answer === "out") await warnOfDropOut(write, params.memberId, event.id);
  await db
    .insertInto("availability")
    .values({ ...whose, answer, reason })
    .onConflict((row) => row.columns(["event_id", "membership_id"]).doUpdateSet({ answer, reason }))
    .execute();
  await withdrawNotices(
    write,
    { kind: "answer_missing", event: { id: event.id } },
    whose.membership_id,
  );
}
