import type { EventType } from "../event-status";

export const ROSTER_FIELDS = [
  "name",
  "givenName",
  "familyName",
  "secondFamilyName",
  "role",
  "cost",
  "staff",
] as const;

export const FIXTURE_FIELDS = [
  "date",
  "time",
  "opponent",
  "home",
  "away",
  "title",
  "place",
  "type",
  "status",
] as const;

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export const ENTRY_KINDS = ["match", "training", "cancelled", "other"] as const;

export type RosterField = (typeof ROSTER_FIELDS)[number];
export type FixtureField = (typeof FIXTURE_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Whatever else a person ticks comes in as a match. */
export function eventTypeOf(kind: EntryKind): EventType {
  return kind === "training" ? kind : "match";
}
