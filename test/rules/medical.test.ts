import { daysBetween, plusDays } from "@fantamates/domain/rules/calendar-dates";
import { medicalStatus, usualExpiry } from "@fantamates/domain/rules/medical";
import { dateIn } from "@fantamates/domain/rules/zoned-time";
import fc from "fast-check";
import { expect, test } from "vitest";

import cases from "../cases/rules.json";
import { SEEDED } from "./game-arbitraries";

const anyDate = fc.nat({ max: 20_000 }).map((days) => plusDays("2000-01-01", days));

test.each(cases.filter(({ kind }) => kind === "medical"))("$id", ({ input, expected }) => {
  expect(medicalStatus(input.expires_on!, dateIn(input.now!, input.tz!))).toBe(expected);
});

test("with no check, the status is missing", () => {
  expect(medicalStatus(null, "2027-01-08")).toBe("missing");
});

test("any check is expiring from 30 days before through its last day", () => {
  fc.assert(
    fc.property(anyDate, (expiresOn) => {
      const statuses = [-31, -30, 0, 1].map((days) =>
        medicalStatus(expiresOn, plusDays(expiresOn, days)),
      );
      expect(statuses).toEqual(["valid", "expiring", "expiring", "expired"]);
    }),
    SEEDED,
  );
});

test("the expiry suggested is a real date a year on", () => {
  expect(usualExpiry("2028-02-29")).toBe("2029-02-28");
  fc.assert(
    fc.property(anyDate, (checkDate) => {
      expect(daysBetween(checkDate, usualExpiry(checkDate))).toBeOneOf([365, 366]);
    }),
    SEEDED,
  );
});
