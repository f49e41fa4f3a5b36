import { isDeepStrictEqual } from "node:util";

import { ApiError } from "@fantamates/domain/contract/api-error";
import { startingAt } from "@fantamates/domain/rules/event-times";

import { anyOf } from "../../db/expressions";
import { rowsOf } from "../../db/rows";
import type { TeamWrite } from "../../team-lock/team-write";
import { reconcileMatches } from "../matches/reconcile";
import { announceChanges, type EventChange } from "./announce";
import { toColumns } from "./event-columns";
import { selectEvents, type StoredEvent } from "./stored-event";

/** Stores edited events in one statement, and raises the sequence that calendars go by. */
export async function storeEdits(
  { db, now }: TeamWrite,
  events: readonly StoredEvent[],
): Promise<void> {
  const rows = events.map((event) => ({ ...toColumns(event), status: event.status }));
  await db
    .updateTable("events")
    .from(rowsOf("events", JSON.stringify(rows)).as("edit"))
    .set((eb) => ({
      type: eb.ref("edit.type"),
      status: eb.ref("edit.status"),
      starts_at: eb.ref("edit.starts_at"),
      length_minutes: eb.ref("edit.length_minutes"),
      meet_at: eb.ref("edit.meet_at"),
      opponent: eb.ref("edit.opponent"),
      place: eb.ref("edit.place"),
      note: eb.ref("edit.note"),
      series_id: eb.ref("edit.series_id"),
      sequence: eb("events.sequence", "+", 1),
      updated_at: now,
    }))
    .whereRef("events.id", "=", "edit.id")
    .execute();
}

/** Applies edits, brings the game into line with them, and tells the team once. */
export async function changeEvents(write: TeamWrite, edits: readonly EventChange[]): Promise<void> {
  const changes = edits.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changes.length === 0) return;
  const events = changes.map(({ after }) => after);
  const { team, now } = write;
  if (events.some(({ seasonId, startsAt }) => seasonId !== team.seasonId && startsAt > now))
    throw new ApiError("past_season_in_future");

  await storeEdits(write, events);
  const retimed = changes.filter(
    ({ before, after }) =>
      before.status !== after.status ||
      before.type !== after.type ||
      before.startsAt.getTime() !== after.startsAt.getTime(),
  );
  const alreadyTold = new Set(
    await reconcileMatches(
      write,
      retimed.map(({ after }) => after.id),
    ),
  );
  await announceChanges(
    write,
    changes.filter(({ after }) => !alreadyTold.has(after.id)),
  );
}

interface EventMove {
  id: string;
  startsAt: Date;
  /** Left out, the place stays. */
  place?: string | null;
}

export async function moveEvents(write: TeamWrite, moves: readonly EventMove[]): Promise<void> {
  const events = await selectEvents(write.db, write.team.id)
    .where("id", "=", anyOf(moves.map(({ id }) => id)))
    .execute();
  const stored = new Map(events.map((event) => [event.id, event]));

  const changes = moves.map((move) => {
    const before = stored.get(move.id);
    if (!before) throw new ApiError("event_not_found");
    const { startsAt, place = before.place } = move;
    return { before, after: { ...startingAt(before, startsAt), place } };
  });
  await changeEvents(write, changes);
}
