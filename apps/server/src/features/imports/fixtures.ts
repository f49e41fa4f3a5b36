import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Body, Query } from "@fantamates/domain/contract/calls";
import type { FixturesPreview, ImportOutcome } from "@fantamates/domain/contract/imports/schemas";
import { eventTypeOf } from "@fantamates/domain/rules/imports/fields";
import type { FixtureDraft } from "@fantamates/domain/rules/imports/fixtures";
import {
  type KnownEvent,
  offerMoves,
  recogniseFixtures,
} from "@fantamates/domain/rules/imports/known-fixtures";
import type { ImportProblem } from "@fantamates/domain/rules/imports/problems";

import type { Database } from "../../db/tables";
import type { MemberCaller } from "../../http/handler";
import type { Services } from "../../services";
import type { TeamWrite } from "../../team-lock/team-write";
import { addEvents } from "../events/add-events";
import { moveEvents } from "../events/change-events";
import { presentEvent, selectEvents } from "../events/stored-event";

type Preview = Omit<FixturesPreview, "problems"> & { problems: ImportProblem<FixtureDraft>[] };

/** Of every season, so that last year's file adds nothing either. */
async function knownEvents(db: Database, teamId: string, now: Date): Promise<KnownEvent[]> {
  const events = await selectEvents(db, teamId).execute();
  return events.map((stored) => {
    const event = presentEvent(stored, now);
    return {
      ...event,
      isCancelled: event.status === "cancelled",
      isMovable: event.type === "match" && event.status === "scheduled",
    };
  });
}

export async function previewFixtures(
  { db, fileReaderFor }: Services,
  { userId, teamId, timeZone, now }: MemberCaller,
  file: Uint8Array,
  choices: Query<"previewFixtures">,
): Promise<Preview> {
  const { teamName } = await db
    .selectFrom("teams")
    .select("name as teamName")
    .where("id", "=", teamId)
    .executeTakeFirstOrThrow(() => new ApiError("team_not_found"));
  const reading = await fileReaderFor(userId).fixtures(file, {
    ...choices,
    teamName,
    timeZone,
    now,
  });

  const events = await knownEvents(db, teamId, now);
  const fixtures = recogniseFixtures(
    reading.rows.map((row) => ({
      ...row,
      type: eventTypeOf(row.kind),
      isPast: new Date(row.startsAt) <= now,
    })),
    events,
  );
  const moves = offerMoves(
    fixtures.filter(({ isPast }) => !isPast),
    events,
  );
  return { ...reading, rows: fixtures.map((row) => ({ ...row, move: moves.get(row) ?? null })) };
}

/** The calendar is compared again under the lock, so a repeated request adds nothing twice. */
export async function importFixtures(
  write: TeamWrite,
  { rows }: Body<"importFixtures">,
): Promise<ImportOutcome> {
  const events = await knownEvents(write.db, write.team.id, write.now);
  const fixtures = recogniseFixtures(
    rows.map((row) => ({ ...row, opponent: (row.type === "match" && row.opponent) || null })),
    events,
  )
    .filter(({ standing }) => standing === "new" || standing === "clash")
    .map((row) => ({ ...row, startsAt: new Date(row.startsAt) }));

  const unmoved = new Map(events.map((event) => [event.id, event]));
  const moves = fixtures.flatMap(({ moveEventId: id, startsAt, place }) => {
    if (!id) return [];
    const event = unmoved.get(id);
    if (!event?.isMovable) throw new ApiError(event ? "import_move_outdated" : "event_not_found");
    unmoved.delete(id);
    return { id, startsAt, place: place ?? undefined };
  });
  const added = fixtures
    .filter(({ moveEventId }) => !moveEventId)
    .map(({ type, startsAt, opponent, place = null }) => ({ type, startsAt, opponent, place }));

  await moveEvents(write, moves);
  await addEvents(write, added);
  return { added: added.length, changed: moves.length, skipped: rows.length - fixtures.length };
}
