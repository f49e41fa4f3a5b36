import { createI18n } from "@fantamates/locales";
import * as en from "@fantamates/locales/en";
import * as es from "@fantamates/locales/es";
import * as it from "@fantamates/locales/it";
import { typedNumber } from "@fantamates/mobile/src/forms/typed-number";
import { dateFormats } from "@fantamates/mobile/src/i18n/date-formats";
import { numberFormats } from "@fantamates/mobile/src/i18n/number-formats";
import fc from "fast-check";
import { expect, test } from "vitest";

const packs = { en, it, es };

function formatIn(language: keyof typeof packs) {
  const { t } = createI18n(language, packs[language]);
  return {
    ...dateFormats(t, packs[language].dateLocale, "Europe/Rome"),
    ...numberFormats(t, language, "EUR"),
  };
}

const english = formatIn("en");

test("times are the team's, whatever the device's zone", () => {
  expect(english.dayAndTime("2027-01-07T20:00:00Z")).toBe("Thu 7 Jan, 21:00");
  expect(formatIn("it").day("2027-03-30T22:30:00Z")).toBe("mer 31 mar");
  // Auckland, where these tests run, skips this hour.
  expect(english.time("2027-09-26T00:30:00Z")).toBe("02:30");
  expect(english.calendarDate("2027-02-21")).toBe("21 Feb 2027");
});

test("today ends at the team's midnight", () => {
  const now = new Date("2027-01-07T22:30:00Z");
  expect(english.nearDay("2027-01-07T22:45:00Z", now)).toBe("Today");
  expect(english.nearDay("2027-01-07T23:15:00Z", now)).toBe("Tomorrow");
  expect(english.nearDay("2027-01-09T12:00:00Z", now)).toBe("Sat 9 Jan");
});

test.each([
  [-5, "0 s"],
  [59.9, "59 s"],
  [60, "1 min"],
  [3600, "1 h"],
  [8040, "2 h 14 min"],
  [86_460, "1 day"],
  [180_000, "2 days 2 h"],
])("%d seconds read as %s", (seconds, text) => {
  expect(english.duration(seconds * 1000)).toBe(text);
});

test("numbers follow the language", () => {
  expect([1, 2, 3, 11, 22].map(english.ordinal)).toEqual(["1st", "2nd", "3rd", "11th", "22nd"]);
  expect([1, 8].map(formatIn("it").ordinal)).toEqual(["1º", "8º"]);
  expect([52, -0, null].map(english.points)).toEqual(["52.0", "0.0", "–"]);
  expect([3, -0.5].map(formatIn("es").signed)).toEqual(["+3", "−0,5"]);
  expect(formatIn("it").money("86.40")).toBe("86,40\u00a0€");
});

test("a score that the app shows can be typed back, in any language", () => {
  const formats = [english, formatIn("it"), formatIn("es")];
  const property = fc.property(fc.integer({ min: -9999, max: 9999 }), (tenths) => {
    for (const { signed } of formats) expect(typedNumber(signed(tenths / 10))).toBe(tenths / 10);
  });
  fc.assert(property, { seed: 2027 });
});

test.each(["", " ", "1e3", "0x10", "1,000.5", "ten", "-"])("%j is not a number", (text) => {
  expect(typedNumber(text)).toBeNaN();
});
