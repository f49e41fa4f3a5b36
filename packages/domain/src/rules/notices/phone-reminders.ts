import { subHours } from "date-fns/subHours";

import type { UpcomingEvent } from "../../contract/notifications/schemas";
import { eventScreen, screenOf } from "./screens";
import { type Reader, type Wording, wordNotice } from "./wording";

export const PHONE_TOPICS = ["lineups", "events"] as const;
export type PhoneSwitches = Record<(typeof PHONE_TOPICS)[number], boolean>;

export const REMINDER_HOURS = { lineups: 3, events: 2 };

/** Two reminders each stays below the 64 that iOS keeps pending. */
export const MOST_UPCOMING_EVENTS = 30;

export interface PhoneReminder extends Wording {
  at: Date;
  teamId: string;
  path: string;
}

interface Planning extends Omit<Reader, "timeZone"> {
  switches: PhoneSwitches;
  now: Date;
}

function remindersFor(
  { team, event, needsLineup, isOut }: UpcomingEvent,
  planning: Planning,
): PhoneReminder[] {
  const remind = (kind: "lineup_missing" | "event_soon", at: Date, path: string): PhoneReminder => {
    const { title, body } = wordNotice({ kind, event }, { ...planning, timeZone: team.timeZone });
    return { title: `${team.name}: ${title}`, body, at, path, teamId: team.id };
  };

  const reminders: PhoneReminder[] = [];
  if (planning.switches.lineups && needsLineup) {
    const at = subHours(event.startsAt, REMINDER_HOURS.lineups);
    reminders.push(remind("lineup_missing", at, screenOf({ kind: "lineup_missing", event })));
  }
  if (planning.switches.events && !isOut) {
    const at = subHours(event.meetAt ?? event.startsAt, REMINDER_HOURS.events);
    reminders.push(remind("event_soon", at, eventScreen(event)));
  }
  return reminders;
}

/** Everything that the phone should have scheduled now. */
export function planReminders(
  upcoming: readonly UpcomingEvent[],
  planning: Planning,
): PhoneReminder[] {
  return upcoming
    .flatMap((each) => remindersFor(each, planning))
    .filter(({ at }) => at > planning.now);
}
