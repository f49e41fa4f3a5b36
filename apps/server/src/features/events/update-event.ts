import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body } from "@fantamates/domain/contract/calls";
import { startingAt } from "@fantamates/domain/rules/event-times";
import { moveAlong } from "@fantamates/domain/rules/weekly-repeats";
import { dateIn } from "@fantamates/domain/rules/zoned-time";

import type { TeamWrite } from "../../team-lock/team-write";
import { addEvents, startsUntil } from "./add-events";
import { cancelledAlone, noteCancellations } from "./cancelled-weeks";
import { changeEvents } from "./change-events";
import { countRecords } from "./records";
import { followingEvents, requireEvent, type StoredEvent } from "./stored-event";

type Edit = Omit<Body<"updateEvent">, "scope" | "repeatWeeklyUntil">;

function withEdit(event: StoredEvent, { startsAt, meetAt, status, ...details }: Edit): StoredEvent {
  const edited = { ...(startsAt ? startingAt(event, new Date(startsAt)) : event), ...details };
  if (meetAt !== undefined) edited.meetAt = meetAt === null ? null : new Date(meetAt);
  // `scheduled` only undoes a cancellation: it must not unlock a match.
  if (status && (status === "cancelled" || event.status === "cancelled")) edited.status = status;
  return edited;
}

/** The edit of `named` as it applies to a later week of its series. */
function carriedTo(later: StoredEvent, named: StoredEvent, edit: Edit, timeZone: string): Edit {
  const edited = withEdit(named, edit);
  const start = edit.startsAt
    ? moveAlong(later.startsAt, { from: named.startsAt, to: edited.startsAt }, timeZone)
    : later.startsAt;
  const meetAt = edit.meetAt && startingAt(edited, start).meetAt?.toISOString();
  return { ...edit, startsAt: start.toISOString(), meetAt };
}

/** Lineups mean nothing on a training, nor attendance on a match. */
async function refuseRetyping({ db }: TeamWrite, events: readonly StoredEvent[]): Promise<void> {
  if (events.length === 0) return;
  const { answers: _answers, ...tiedToType } = await countRecords(db, events);
  if (Object.values(tiedToType).some((count) => count > 0)) throw new ApiError("event_type_fixed");
}

/** Counts on from the last week that the event already has, so that no week is added twice. */
async function extendSeries(write: TeamWrite, eventId: string, until: string): Promise<void> {
  const { db, team } = write;
  const named = await requireEvent(db, team.id, eventId);
  const { id, ...last } = (await followingEvents(db, team.id, named, "following")).at(-1) ?? named;
  if (id !== named.id && until < dateIn(last.startsAt, team.timeZone))
    throw new ApiError("repeat_already_longer");
  const starts = startsUntil(last.startsAt, until, team.timeZone);
  if (starts.length === 0) return;
  // Its later weeks went to the new season, where they would be added a second time.
  if (last.seasonId !== team.seasonId) throw new ApiError("past_season_in_future");

  const seriesId = last.seriesId ?? id;
  await db.updateTable("events").set({ series_id: seriesId }).where("id", "=", id).execute();
  await addEvents(
    write,
    starts.map((start) => startingAt({ ...last, seriesId }, start)),
  );
}

export async function updateEvent(
  write: TeamWrite,
  eventId: string,
  { scope, repeatWeeklyUntil, ...edit }: Body<"updateEvent">,
): Promise<StoredEvent> {
  const { db, team } = write;
  const named = await requireEvent(db, team.id, eventId);
  const following = await followingEvents(db, team.id, named, scope);
  const stayCancelled = await cancelledAlone(db, following);
  const changes = [
    { before: named, after: withEdit(named, edit) },
    ...following.map((before) => {
      const carried = carriedTo(before, named, edit, team.timeZone);
      const status = stayCancelled.has(before.id) ? "cancelled" : edit.status;
      return { before, after: withEdit(before, { ...carried, status }) };
    }),
  ];

  const retyped = changes.filter(({ before, after }) => before.type !== after.type);
  await refuseRetyping(
    write,
    retyped.map(({ before }) => before),
  );
  await changeEvents(write, changes);
  await noteCancellations(db, changes, scope);
  if (repeatWeeklyUntil) await extendSeries(write, eventId, repeatWeeklyUntil);
  return requireEvent(db, team.id, eventId);
}
