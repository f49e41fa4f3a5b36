import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Insertable } from "kysely";

import type { Tables } from "../../db/tables";
import type { StoredEvent } from "./stored-event";

/** What an admin says about an event. */
export type EventDetails = Omit<StoredEvent, "id" | "seasonId" | "status"> & { id?: string };

type Columns = Omit<Insertable<Tables["events"]>, "team_id" | "season_id">;

/** Every event is stored through here, so that none is stored at odds with itself. */
export function toColumns(event: EventDetails): Columns {
  if (event.meetAt && event.meetAt > event.startsAt) throw new ApiError("meeting_after_start");
  return {
    id: event.id,
    type: event.type,
    starts_at: event.startsAt,
    length_minutes: event.lengthMinutes,
    meet_at: event.meetAt,
    opponent: event.type === "match" ? event.opponent : null,
    place: event.place,
    note: event.note,
    series_id: event.seriesId,
  };
}
