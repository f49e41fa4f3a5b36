import type { NoticedEvent } from "@fantamates/domain/contract/notifications/notice";

import type { TeamWrite } from "../../team-lock/team-write";
import { notify } from "../notifications/notify";
import type { StoredEvent } from "./stored-event";

export interface EventChange {
  before: StoredEvent;
  after: StoredEvent;
}

const NEWS = ["event_cancelled", "event_restored", "event_moved"] as const;

export function toNoticedEvent(event: StoredEvent): NoticedEvent {
  const { id, type, opponent, place, startsAt, meetAt } = event;
  return {
    id,
    type,
    opponent,
    place,
    startsAt: startsAt.toISOString(),
    meetAt: meetAt?.toISOString() ?? null,
  };
}

function newsOf({ before, after }: EventChange): (typeof NEWS)[number] | null {
  const wasCancelled = before.status === "cancelled";
  if (after.status === "cancelled") return wasCancelled ? null : "event_cancelled";
  if (wasCancelled) return "event_restored";

  const hasMoved =
    before.startsAt.getTime() !== after.startsAt.getTime() ||
    before.meetAt?.getTime() !== after.meetAt?.getTime() ||
    before.place !== after.place;
  return hasMoved ? "event_moved" : null;
}

/** One notice for each kind of news, however many events it concerns. The past is no news. */
export async function announceChanges(
  write: TeamWrite,
  changes: readonly EventChange[],
): Promise<void> {
  const upcoming = changes
    .filter(({ after }) => after.startsAt > write.now)
    .sort((a, b) => a.after.startsAt.getTime() - b.after.startsAt.getTime());

  for (const kind of NEWS) {
    const concerned = upcoming.filter((change) => newsOf(change) === kind);
    const [first] = concerned;
    if (!first) continue;
    await notify(write, "team", {
      kind,
      event: toNoticedEvent(first.after),
      count: concerned.length,
      ...(kind === "event_moved" && { movedFrom: first.before.startsAt.toISOString() }),
    });
  }
}

/** Takes the events by start. */
export async function announceDeletion(
  write: TeamWrite,
  events: readonly StoredEvent[],
): Promise<void> {
  const expected = events.filter(
    ({ status, startsAt }) => status !== "cancelled" && startsAt > write.now,
  );
  const [first] = expected;
  if (!first) return;
  const event = toNoticedEvent(first);
  await notify(write, "team", { kind: "event_deleted", event, count: expected.length });
}
