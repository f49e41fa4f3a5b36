import { isTimeZone } from "@fantamates/domain/rules/zone-names";
import { formatInZone } from "@fantamates/domain/rules/zoned-format";
import { toInstant, toLocal } from "@fantamates/domain/rules/zoned-time";
import { enGB } from "date-fns/locale/en-GB";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

const REFUSED = ["America/Buenos_Aires", "Asia/Kolkata", "Etc/UTC"];
const { DateTimeFormat } = Intl;

// As Hermes's source has it: iOS knows no aliases, and Android counts hours from 1 to 24.
beforeEach(() => {
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options = {}) {
    if (REFUSED.includes(options.timeZone!)) throw new RangeError("Incorrect timeZone");
    return new DateTimeFormat(locale, { ...options, hourCycle: "h24" });
  });
});
afterEach(() => void vi.restoreAllMocks());

test("the hour after midnight stays on its own day", () => {
  const local = { date: "2027-01-09", time: "00:30" };
  expect(toLocal("2027-01-08T23:30:00Z", "Europe/Malta")).toEqual(local);
  expect(toInstant(local, "Europe/Malta")).toEqual(new Date("2027-01-08T23:30:00Z"));
});

test.each([
  ["America/Buenos_Aires", "09:00"],
  ["Asia/Kolkata", "17:30"],
  ["Etc/UTC", "12:00"],
])("%s works where the engine knows only its other name", (zone, time) => {
  const noon = "2027-01-08T12:00:00Z";
  expect(isTimeZone(zone)).toBe(true);
  expect(toLocal(noon, zone).time).toBe(time);
  expect(formatInZone(noon, zone, "HH:mm", { locale: enGB })).toBe(time);
});
