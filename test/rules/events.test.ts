import { daysBetween, plusDays } from "@fantamates/domain/rules/calendar-dates";
import { meetingAt } from "@fantamates/domain/rules/event-times";
import { monthOf, plusMonths, weeksOf } from "@fantamates/domain/rules/months";
import { moveAlong, repeatCount, weeklyRepeats } from "@fantamates/domain/rules/weekly-repeats";
import {
  dateIn,
  toInstant,
  toInstantLeniently,
  toLocal,
} from "@fantamates/domain/rules/zoned-time";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { SEEDED } from "./game-arbitraries";

const ROME = "Europe/Rome";
const HALF_HOUR_MS = 1_800_000;

// Among them: changes at midnight, by half an hour, in the southern spring, and none.
const ZONES = [
  ROME,
  "America/Santiago",
  "Australia/Lord_Howe",
  "America/St_Johns",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
];
const anyZone = fc.constantFrom(...ZONES);
const anyDate = fc.integer({ min: 0, max: 3650 }).map((days) => plusDays("2024-01-01", days));

describe.each(["UTC", "America/New_York", ROME, "Pacific/Auckland"])("on a host in %s", (host) => {
  beforeEach(() => void vi.stubEnv("TZ", host));
  afterEach(() => void vi.unstubAllEnvs());

  test("a Tuesday training at 20:30 in Rome keeps its time when the clocks change", () => {
    const first = toInstant({ date: "2027-03-23", time: "20:30" }, ROME)!;
    expect([first, ...weeklyRepeats(first, 1, ROME)]).toEqual([
      new Date("2027-03-23T19:30Z"),
      new Date("2027-03-30T18:30Z"),
    ]);
  });

  test("a time that the clocks skip does not exist, or leniently is an hour later", () => {
    const skipped = { date: "2027-03-28", time: "02:30" };
    expect(toInstant(skipped, ROME)).toBeNull();
    expect(toLocal(toInstantLeniently(skipped, ROME), ROME).time).toBe("03:30");
  });

  test("a time that happens twice is the first", () => {
    expect(toInstant({ date: "2027-10-31", time: "02:30" }, ROME)).toEqual(
      new Date("2027-10-31T00:30Z"),
    );
  });

  test("a time that only New York skips exists in Rome", () => {
    expect(toLocal("2027-03-14T01:30Z", ROME)).toEqual({ date: "2027-03-14", time: "02:30" });
  });

  test("half past midnight in Rome is already the next day", () => {
    expect(toLocal("2027-02-20T23:30Z", ROME)).toEqual({ date: "2027-02-21", time: "00:30" });
  });
});

test.each([
  ["2027-02-30", "10:00"],
  ["2027-13-01", "10:00"],
  ["2027-01-10", "24:00"],
  ["2027-01-10", ""],
  ["", "10:00"],
  ["20277-01-10", "10:00"],
  ["0027-01-10", "10:00"],
])("%j at %j is no instant", (date, time) => {
  expect(toInstant({ date, time }, ROME)).toBeNull();
});

test.each([
  [ROME, "2027-03-28"],
  [ROME, "2027-10-31"],
  ["America/Santiago", "2025-04-06"],
  ["America/Santiago", "2025-09-07"],
  ["Australia/Lord_Howe", "2025-04-06"],
  ["Australia/Lord_Howe", "2025-10-05"],
])(
  "around the change in %s on %s, a local time gives the first instant showing it",
  (zone, date) => {
    const instants = Array.from(
      { length: 192 },
      (_, step) => new Date(Date.parse(date) + (step - 96) * HALF_HOUR_MS),
    );
    const shown = instants.map((instant) => toLocal(instant, zone));
    const firstShowing = shown.map(
      (local) =>
        instants[shown.findIndex(({ date, time }) => date === local.date && time === local.time)],
    );
    expect(shown[0]!.time).not.toBe(shown[144]!.time);
    expect(shown.map((local) => toInstant(local, zone))).toEqual(firstShowing);
  },
);

test("weekly repeats keep their local time and stop in the week of the last date", () => {
  fc.assert(
    fc.property(anyZone, anyDate, fc.integer({ min: 7, max: 200 }), (zone, date, span) => {
      const until = plusDays(date, span);
      const first = toInstant({ date, time: "20:30" }, zone)!;
      const repeats = weeklyRepeats(first, repeatCount(date, until), zone);

      expect(repeats.map((start) => toLocal(start, zone))).toEqual(
        repeats.map((_, week) => ({ date: plusDays(date, 7 * week + 7), time: "20:30" })),
      );
      expect(daysBetween(dateIn(repeats.at(-1)!, zone), until)).toBe(span % 7);
    }),
    SEEDED,
  );
});

test("moving a series along gives the series that would have been made there", () => {
  fc.assert(
    fc.property(anyZone, anyDate, fc.integer({ min: -10, max: 10 }), (zone, date, days) => {
      const from = toInstant({ date, time: "20:30" }, zone)!;
      const to = toInstant({ date: plusDays(date, days), time: "09:15" }, zone)!;
      const moved = weeklyRepeats(from, 20, zone).map((start) =>
        moveAlong(start, { from, to }, zone),
      );
      expect(moved).toEqual(weeklyRepeats(to, 20, zone));
    }),
    SEEDED,
  );
});

test.each([
  ["before kickoff is that day", "2027-01-10T13:30Z", "13:15", "2027-01-10T12:15Z"],
  ["after kickoff is still that day", "2027-01-10T13:30Z", "15:00", "2027-01-10T14:00Z"],
  [
    "just before a midnight kickoff is on the eve",
    "2027-01-10T23:15Z",
    "23:45",
    "2027-01-10T22:45Z",
  ],
])("a meeting %s", (_, kickoff, time, expected) => {
  expect(meetingAt(time, new Date(kickoff), ROME)).toEqual(new Date(expected));
});

test("a month's grid runs from a Monday, without gaps or spare weeks, over all its days", () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const month = monthOf(date);
      const weeks = weeksOf(month);
      const days = weeks.flat();

      expect(new Date(days[0]!).getUTCDay()).toBe(1);
      expect(days).toEqual(days.map((_, index) => plusDays(days[0]!, index)));
      expect(weeks[0]).toContain(`${month}-01`);
      expect(weeks.at(-1)).toContain(plusDays(`${plusMonths(month, 1)}-01`, -1));
    }),
    SEEDED,
  );
});
