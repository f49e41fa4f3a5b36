import { randomUUID } from "node:crypto";

import type { Body } from "@fantamates/domain/contract/calls";
import { startingAt } from "@fantamates/domain/rules/event-times";

import type { TeamWrite } from "../../team-lock/team-write";
import { addEvents, startsUntil } from "./add-events";
import { requireEvent, type StoredEvent } from "./stored-event";

export async function createEvent(
  write: TeamWrite,
  { id = randomUUID(), repeatWeeklyUntil: until, ...fields }: Body<"createEvent">,
): Promise<StoredEvent> {
  const { db, team } = write;
  const isRetry = await db
    .selectFrom("events")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!isRetry) {
    const startsAt = new Date(fields.startsAt);
    const repeats = until ? startsUntil(startsAt, until, team.timeZone) : [];
    const first = {
      ...fields,
      startsAt,
      meetAt: fields.meetAt ? new Date(fields.meetAt) : null,
      seriesId: repeats.length > 0 ? id : null,
    };
    await addEvents(write, [{ ...first, id }, ...repeats.map((start) => startingAt(first, start))]);
  }
  return requireEvent(db, team.id, id);
}
