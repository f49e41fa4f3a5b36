import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";

import type { TeamWrite } from "../../team-lock/team-write";
import { toNoticedEvent } from "../events/announce";
import { storeEdits } from "../events/change-events";
import { requireEvent, type StoredEvent } from "../events/stored-event";
import { notify } from "../notifications/notify";
import { requireMembers } from "../roster/queries";

type Turnover = Record<"added" | "kept" | "dropped", string[]>;

async function replaceCallups(
  { db, team }: TeamWrite,
  matchId: string,
  memberIds: readonly string[],
): Promise<Turnover> {
  const removed = await db
    .deleteFrom("callups")
    .where("event_id", "=", matchId)
    .returning("membership_id as id")
    .execute();
  const before = new Set(removed.map(({ id }) => id));
  const after = new Set(memberIds);

  // Someone who has left since being called up may stay on the list.
  const added = memberIds.filter((id) => !before.has(id));
  await requireMembers(db, team.id, added);
  if (memberIds.length > 0) {
    const rows = memberIds.map((id) => ({ event_id: matchId, membership_id: id }));
    await db.insertInto("callups").values(rows).execute();
  }
  return {
    added,
    kept: memberIds.filter((id) => before.has(id)),
    dropped: [...before].filter((id) => !after.has(id)),
  };
}

async function withMeeting(
  write: TeamWrite,
  match: StoredEvent,
  wanted: string | null | undefined,
): Promise<StoredEvent> {
  const meetAt = wanted ? new Date(wanted) : null;
  if (wanted === undefined || meetAt?.getTime() === match.meetAt?.getTime()) return match;
  const edited = { ...match, meetAt };
  await storeEdits(write, [edited]);
  return edited;
}

export async function setCallups(
  write: TeamWrite,
  matchId: string,
  { memberIds, meetAt }: Body<"setCallups">,
): Promise<void> {
  const stored = await requireEvent(write.db, write.team.id, matchId, "match");
  if (stored.status === "cancelled") throw new ApiError("match_cancelled");
  const match = await withMeeting(write, stored, meetAt);
  const { added, kept, dropped } = await replaceCallups(write, matchId, memberIds);
  if (match.startsAt <= write.now) return;

  const event = toNoticedEvent(match);
  await notify(write, added, { kind: "called_up", event });
  await notify(write, dropped, { kind: "call_up_dropped", event });
  if (match !== stored) await notify(write, kept, { kind: "event_moved", event });
}
