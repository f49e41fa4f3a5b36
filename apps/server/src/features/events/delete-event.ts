import type { EventRecords } from "@fantamates/domain/contract/events/schemas";
import type { SeriesScope } from "@fantamates/domain/rules/weekly-repeats";

import { rememberDeleted } from "../../db/deleted-ids";
import { anyOf } from "../../db/expressions";
import type { Database } from "../../db/tables";
import type { TeamWrite } from "../../team-lock/team-write";
import { rebuildStandings } from "../standings/rebuild";
import { announceDeletion } from "./announce";
import { countRecords } from "./records";
import { followingEvents, requireEvent, type StoredEvent } from "./stored-event";

interface Deletion {
  eventId: string;
  scope: SeriesScope;
}

async function eventsOf(db: Database, teamId: string, deletion: Deletion): Promise<StoredEvent[]> {
  const named = await requireEvent(db, teamId, deletion.eventId);
  return [named, ...(await followingEvents(db, teamId, named, deletion.scope))];
}

export async function recordsLostWith(
  db: Database,
  teamId: string,
  deletion: Deletion,
): Promise<EventRecords> {
  const { locked: _, ...records } = await countRecords(db, await eventsOf(db, teamId, deletion));
  return records;
}

export async function deleteEvent(write: TeamWrite, deletion: Deletion): Promise<void> {
  const { db, team } = write;
  const events = await eventsOf(db, team.id, deletion);
  const ids = events.map(({ id }) => id);
  await db.deleteFrom("events").where("id", "=", anyOf(ids)).execute();
  await rememberDeleted(db, ids);

  const match = events.find(({ type }) => type === "match");
  if (match) await rebuildStandings(write, match.seasonId);
  await announceDeletion(write, events);
}
