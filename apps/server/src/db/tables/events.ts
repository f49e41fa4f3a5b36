import type { EventType, EventStatus } from "@fantamates/domain/rules/event-status";
import type { Generated } from "kysely";

export interface EventsTables {
  events: {
    id: Generated<string>;
    team_id: string;
    season_id: string;
    type: EventType;
    status: Generated<EventStatus>;
    starts_at: Date;
    length_minutes: Generated<number>;
    meet_at: Date | null;
    place: string | null;
    opponent: string | null;
    note: string | null;
    series_id: string | null;
    /** Its latest cancellation was of this week only, so restoring its series passes it by. */
    cancelled_alone: Generated<boolean>;
    sequence: Generated<number>;
    locked_at: Date | null;
    created_at: Generated<Date>;
    updated_at: Generated<Date>;
  };
  callups: {
    event_id: string;
    membership_id: string;
  };
  availability: {
    event_id: string;
    membership_id: string;
    answer: "in" | "out";
    reason: string | null;
  };
}
