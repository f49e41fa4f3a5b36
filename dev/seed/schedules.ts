import { plusDays } from "@fantamates/domain/rules/calendar-dates";
import { dateIn, toInstantLeniently } from "@fantamates/domain/rules/zoned-time";

import type { DemoTeam } from "./demo";

export interface WeeklySlot {
  /** 0 is Sunday. */
  weekday: number;
  time: string;
}

interface Schedule {
  matchDay: WeeklySlot;
  trainingDay?: WeeklySlot;
  lengthMinutes: number;
  meetMinutesBefore: number;
  squadSize: number;
  /** Taken in turn; trainings are at the first. */
  places: string[];
  played: string[];
  /** Null is a game among themselves. */
  toPlay: (string | null)[];
}

const CLUB: Schedule = {
  matchDay: { weekday: 0, time: "14:30" },
  trainingDay: { weekday: 2, time: "20:30" },
  lengthMinutes: 105,
  meetMinutesBefore: 60,
  squadSize: 16,
  places: ["Campo Lambrate", "Centro Sportivo Crespi", "Campo Lambrate", "Campo Parco Nord"],
  played: [
    "Virtus Ortica",
    "Atletico Isola",
    "US Corvetto",
    "Bar Sport",
    "Sporting Barona",
    "Olimpia Greco",
    "San Siro Nord",
    "Old Boys",
    "Dinamo Bovisa",
    "Stella Rossa Niguarda",
  ],
  toPlay: [
    "Real Navigli",
    "Virtus Ortica",
    "Atletico Isola",
    "US Corvetto",
    "Bar Sport",
    "Sporting Barona",
    "Olimpia Greco",
    "San Siro Nord",
  ],
};

const FRIENDS: Schedule = {
  matchDay: { weekday: 4, time: "21:00" },
  lengthMinutes: 60,
  meetMinutesBefore: 15,
  squadSize: 10,
  places: ["Playfive Loreto"],
  played: ["Dog & Duck", "The Accountants", "Real Tardi", "Dog & Duck", "Quinto Piano"],
  toPlay: ["The Accountants", null, "Real Tardi", null],
};

export function scheduleOf({ team }: DemoTeam): Schedule {
  return team.format === 11 ? CLUB : FRIENDS;
}

/** The slot's next start, or so many weeks from then. */
export function slotStart({ weekday, time }: WeeklySlot, weeks: number, timeZone: string): Date {
  const today = dateIn(new Date(), timeZone);
  const daysAhead = (weekday - new Date(today).getUTCDay() + 7) % 7;
  const startAfter = (days: number): Date =>
    toInstantLeniently({ date: plusDays(today, daysAhead + days), time }, timeZone);
  return startAfter(7 * (startAfter(0) > new Date() ? weeks : weeks + 1));
}
