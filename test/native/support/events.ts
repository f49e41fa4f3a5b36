import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import type { Invitee } from "@fantamates/domain/contract/events/schemas";
import type { Member } from "@fantamates/domain/contract/roster/member";

import { uuid } from "./fixtures";

/** Sunday 10 January at 14:30 in Rome, in a year that stays in the future. */
export const FIXTURE: TeamEvent = {
  id: uuid(700),
  type: "match",
  status: "scheduled",
  startsAt: "2100-01-10T13:30:00.000Z",
  lengthMinutes: 90,
  meetAt: "2100-01-10T12:30:00.000Z",
  opponent: "Dog & Duck",
  place: "Pitch #3",
  note: null,
  seriesId: null,
};

export function asInvitee(member: Member, more: Partial<Invitee> = {}): Invitee {
  return { ...member, answer: null, reason: null, calledUp: false, ...more };
}
