import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";
import { startingAt } from "@fantamates/domain/rules/event-times";

import { refuseDeleted } from "../../db/deleted-ids";
import type { TeamWrite } from "../../team-lock/team-write";
import { addEvents, type NewEvent, startsUntil } from "./add-events";
import { toColumns } from "./event-columns";
import { followingEvents, requireEvent, type StoredEvent } from "./stored-event";

interface Series {
  first: NewEvent & { id: string };
  repeats: NewEvent[];
}

function seriesOf(
  { id = randomUUID(), repeatWeeklyUntil: until, ...fields }: Body<"createEvent">,
  timeZone: string,
): Series {
  const startsAt = new Date(fields.startsAt);
  const starts = until ? startsUntil(startsAt, until, timeZone) : [];
  const event = {
    ...fields,
    startsAt,
    meetAt: fields.meetAt ? new Date(fields.meetAt) : null,
    seriesId: starts.length > 0 ? id : null,
  };
  return { first: { ...event, id }, repeats: starts.map((start) => startingAt(event, start)) };
}

/** A form that was edited after a lost reply must not be told that its edits were saved. */
async function answerRetry(
  { db, team }: TeamWrite,
  { first, repeats }: Series,
): Promise<StoredEvent> {
  const stored = await requireEvent(db, team.id, first.id);
  const following = await followingEvents(db, team.id, stored, "following");
  const isSame = isDeepStrictEqual(toColumns({ ...stored, ...first }), toColumns(stored));
  if (!isSame || following.length !== repeats.length) throw new ApiError("event_already_added");
  return stored;
}

export async function createEvent(
  write: TeamWrite,
  body: Body<"createEvent">,
): Promise<StoredEvent> {
  const { db, team } = write;
  const series = seriesOf(body, team.timeZone);
  const { id } = series.first;
  const isTaken = await db
    .selectFrom("events")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  if (isTaken) return answerRetry(write, series);
  await refuseDeleted(db, id, "event_since_deleted");

  await addEvents(write, [series.first, ...series.repeats]);
  return requireEvent(db, team.id, id);
}
