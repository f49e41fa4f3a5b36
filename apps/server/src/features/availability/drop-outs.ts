import type { TeamWrite } from "../../team-lock/team-write";
import { toNoticedEvent } from "../events/announce";
import { selectEvents } from "../events/stored-event";
import { notify } from "../notifications/notify";

/**
 * Tells admins of each coming match, or of the one named, whose call-up still counts on this
 * member. Call it before storing that they are out.
 */
export async function warnOfDropOut(
  write: TeamWrite,
  memberId: string,
  matchId?: string,
): Promise<void> {
  const { db, team, now } = write;
  const calledTo = db
    .selectFrom("callups")
    .select("event_id")
    .where("membership_id", "=", memberId);
  const alreadyOutOf = db
    .selectFrom("availability")
    .select("event_id")
    .where((eb) => eb.and({ membership_id: memberId, answer: "out" }));
  const matches = await selectEvents(db, team.id)
    .where((eb) => eb.and({ id: matchId, status: "scheduled" }))
    .where("starts_at", ">", now)
    .where("id", "in", calledTo)
    .where("id", "not in", alreadyOutOf)
    .execute();
  for (const match of matches)
    await notify(write, "admins", { kind: "called_player_out", event: toNoticedEvent(match) });
}
