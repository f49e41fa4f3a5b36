import { ApiError } from "@fantamates/domain/contract/api-error";
import type { BodyInput } from "@fantamates/domain/contract/calls";
import type { ErrorCode } from "@fantamates/domain/contract/errors";
import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { EventType } from "@fantamates/domain/rules/event-status";
import { EVENT_LENGTH_MINUTES, meetingAt } from "@fantamates/domain/rules/event-times";
import type { SeriesScope } from "@fantamates/domain/rules/weekly-repeats";
import { type LocalTime, toInstant, toLocal } from "@fantamates/domain/rules/zoned-time";

import { typedNumber } from "../../../forms/typed-number";

/** The editor's fields. Times are as the team's clock shows them. */
export interface EventValues extends LocalTime {
  type: EventType;
  opponent: string;
  meetTime: string;
  lengthMinutes: string;
  place: string;
  note: string;
  repeats: boolean;
  repeatWeeklyUntil: string;
  scope: SeriesScope;
}

export const BLANK_EVENT: EventValues = {
  type: "match",
  opponent: "",
  date: "",
  time: "",
  meetTime: "",
  lengthMinutes: String(EVENT_LENGTH_MINUTES.usual),
  place: "",
  note: "",
  repeats: false,
  repeatWeeklyUntil: "",
  scope: "one",
};

export const FIELD_FOR = {
  startsAt: "date",
  meetAt: "meetTime",
  meeting_after_start: "meetTime",
  repeat_ends_early: "repeatWeeklyUntil",
  event_type_fixed: "type",
  match_already_scored: "date",
  past_season_in_future: "date",
} as const;

export function valuesOf(event: TeamEvent, timeZone: string): EventValues {
  return {
    ...BLANK_EVENT,
    ...toLocal(event.startsAt, timeZone),
    type: event.type,
    opponent: event.opponent ?? "",
    meetTime: event.meetAt ? toLocal(event.meetAt, timeZone).time : "",
    lengthMinutes: String(event.lengthMinutes),
    place: event.place ?? "",
    note: event.note ?? "",
  };
}

function refuse(code: ErrorCode, ...paths: (keyof EventValues)[]): never {
  throw new ApiError("invalid_input", { fields: paths.map((path) => ({ path, code })) });
}

/** Throws for what only the form can see: a time left empty, or one that the clocks skip. */
export function toNewEvent(values: EventValues, timeZone: string): BodyInput<"createEvent"> {
  const { type, place, note, meetTime, repeats } = values;
  const required: (keyof EventValues)[] = ["date", "time"];
  if (repeats) required.push("repeatWeeklyUntil");
  const empty = required.filter((name) => values[name] === "");
  if (empty.length > 0) refuse("field_required", ...empty);
  if (!toInstant(values, "UTC")) refuse("date_invalid", "date");

  const start = toInstant(values, timeZone) ?? refuse("local_time_missing", "time");
  const meeting = meetTime
    ? (meetingAt(meetTime, start, timeZone) ?? refuse("local_time_missing", "meetTime"))
    : null;
  return {
    type,
    startsAt: start.toISOString(),
    meetAt: meeting?.toISOString() ?? null,
    lengthMinutes: typedNumber(values.lengthMinutes),
    opponent: type === "match" ? values.opponent : null,
    place,
    note,
    repeatWeeklyUntil: repeats ? values.repeatWeeklyUntil : undefined,
  };
}

/** Only what was edited, so that later weeks and another admin's changes keep the rest. */
export function toChanges(
  values: EventValues,
  stored: EventValues,
  timeZone: string,
): BodyInput<"updateEvent"> {
  const event = toNewEvent(values, timeZone);
  const ifEdited = <Value>(value: Value, ...names: (keyof EventValues)[]): Value | undefined =>
    names.some((name) => values[name] !== stored[name]) ? value : undefined;

  return {
    type: ifEdited(event.type, "type"),
    startsAt: ifEdited(event.startsAt, "date", "time"),
    meetAt: event.meetAt ? ifEdited(event.meetAt, "meetTime", "time") : ifEdited(null, "meetTime"),
    lengthMinutes: ifEdited(event.lengthMinutes, "lengthMinutes"),
    opponent: ifEdited(event.opponent, "opponent"),
    place: ifEdited(event.place, "place"),
    note: ifEdited(event.note, "note"),
    repeatWeeklyUntil: event.repeatWeeklyUntil,
    scope: values.scope,
  };
}
