import { ApiError } from "@fantamates/domain/contract/api-error";

import type { Call } from "../../http/handler";
import type { TeamWrite } from "../../team-lock/team-write";
import { toNoticedEvent } from "../events/announce";
import { requireEvent, type StoredEvent } from "../events/stored-event";
import { notify } from "../notifications/notify";
import { requireMembers } from "../roster/queries";
import { selectInvitees } from "./invitees";

/** Call it before storing an Out: one that only repeats the last answer is no news. */
async function warnIfCalledUp(
  write: TeamWrite,
  match: StoredEvent,
  memberId: string,
): Promise<void> {
  const { calledUp, answer } = await selectInvitees(write.db, write.team.id, match.id)
    .where("m.id", "=", memberId)
    .executeTakeFirstOrThrow();
  if (calledUp && answer !== "out")
    await notify(write, "admins", { kind: "called_player_out", event: toNoticedEvent(match) });
}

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
  if (answer === "out" && event.startsAt > now) await warnIfCalledUp(write, event, params.memberId);
  await db
    .insertInto("availability")
    .values({ ...whose, answer, reason })
    .onConflict((row) => row.columns(["event_id", "membership_id"]).doUpdateSet({ answer, reason }))
    .execute();
}
