import { feeBalance } from "@fantamates/domain/rules/fees";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { fromCents, sumAmounts, sumByCurrency, toCents } from "@fantamates/domain/rules/money";
import { readAmount } from "@fantamates/domain/rules/typed-amount";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import cases from "../cases/rules.json";

const SEEDED = { seed: 2027, numRuns: 1000 };
const anyCents = fc.nat({ max: LIMITS.amountCents });
const written = (cents: number) => String(cents).padStart(3, "0").replace(/..$/, ".$&");

describe("a fee", () => {
  test.each(cases.filter(({ kind }) => kind === "fee"))("$id", ({ input, expected }) => {
    expect(feeBalance(input.due!, sumAmounts(input.payments!)).status).toBe(expected);
  });

  test("with no amount due is not set, whatever was paid", () => {
    expect(feeBalance(null, "20.00")).toMatchObject({ status: "not_set", outstanding: "0.00" });
  });

  test("that was overpaid leaves nothing outstanding", () => {
    expect(feeBalance("50.00", "70.00")).toMatchObject({ status: "paid", outstanding: "0.00" });
  });

  test("is paid by any instalments that add up to it, and not by a cent less", () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1 }),
        (instalments) => {
          const total = instalments.reduce((sum, cents) => sum + cents);
          const paid = sumAmounts(instalments.map(written));
          expect(feeBalance(written(total), paid).status).toBe("paid");
          expect(feeBalance(written(total + 1), paid)).toMatchObject({
            status: "partial",
            outstanding: "0.01",
          });
        },
      ),
      SEEDED,
    );
  });
});

describe("money", () => {
  test("goes to cents and back unchanged", () => {
    fc.assert(
      fc.property(anyCents, (cents) => {
        expect([fromCents(cents), toCents(written(cents))]).toEqual([written(cents), cents]);
      }),
      SEEDED,
    );
  });

  test("in two currencies is never added together", () => {
    const sums = [
      { amount: "10.10", currency: "EUR" },
      { amount: "5.00", currency: "GBP" },
      { amount: "20.20", currency: "EUR" },
    ];
    expect(sumByCurrency(sums)).toEqual([{ amount: "30.30", currency: "EUR" }, sums[1]]);
  });
});

describe("a typed amount", () => {
  test.each([
    "86,40",
    "86.40",
    "86,4",
    " 86.4 ",
    "086,40",
    "€86,40",
    "86,40 €",
    "EUR 86.40",
    "86,40 euro",
    "£ 86.40",
  ])("%j is 86.40", (typed) => expect(readAmount(typed)).toEqual({ amount: "86.40" }));

  test.each([
    ["86", "86.00"],
    ["86,", "86.00"],
    ["86,-", "86.00"],
    [",5", "0.50"],
    ["0", "0.00"],
    ["1.200,50", "1200.50"],
    ["1,200.50", "1200.50"],
    ["1 200", "1200.00"],
    ["1.200,-", "1200.00"],
    ["CHF 1'200.–", "1200.00"],
    ["99999,99", "99999.99"],
  ])("%j is %s", (typed, amount) => expect(readAmount(typed)).toEqual({ amount }));

  test.each([
    ["negative", ["-5", "−5,00", "€ -5"]],
    ["ambiguous", ["1.200", "1,200", "86,405 €"]],
    ["too_large", ["100000", "100.000,00", "1.000.000", "9".repeat(400)]],
    [
      "invalid",
      [
        "",
        ",",
        "€",
        "-",
        ",-",
        "fifty",
        "5k",
        "1e3",
        "0x10",
        "0,125",
        "12.3456",
        "1,2,3",
        "1.200.50",
        "20 30",
        "20+30",
        "word ".repeat(20),
      ],
    ],
  ])("is refused as %s", (problem, examples) => {
    for (const typed of examples) expect(readAmount(typed), typed).toEqual({ problem });
  });

  test("is read as any country writes it, or called ambiguous, but never misread", () => {
    const styles = [
      {},
      { useGrouping: false },
      { minimumFractionDigits: 2 },
      { style: "currency", currency: "EUR" },
      { style: "currency", currency: "CHF" },
    ] as const;
    const formats = [
      "en-GB",
      "en-US",
      "it-IT",
      "es-ES",
      "de-DE",
      "de-CH",
      "fr-FR",
      "pt-BR",
    ].flatMap((locale) => styles.map((style) => new Intl.NumberFormat(locale, style)));
    const roundOrNot = fc.oneof(
      anyCents,
      anyCents.map((cents) => cents - (cents % 100)),
    );
    fc.assert(
      fc.property(roundOrNot, fc.constantFrom(...formats), (cents, format) => {
        const typed = format.format(cents / 100);
        const isAmbiguous = /^\d+[.,]\d{3}$/.test(typed);
        expect(readAmount(typed), typed).toEqual(
          isAmbiguous ? { problem: "ambiguous" } : { amount: written(cents) },
        );
      }),
      SEEDED,
    );
  });

  test("of random keys is refused, or read within the limit with its digits kept", () => {
    const significant = (text: string) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
    const anyKeys = fc.string({
      unit: fc.constantFrom(..."0012345789.,.,- '€e".split("")),
      maxLength: 9,
    });
    fc.assert(
      fc.property(anyKeys, (typed) => {
        const reading = readAmount(typed);
        fc.pre("amount" in reading);
        expect(reading.amount).toMatch(/^\d{1,5}\.\d\d$/);
        expect(significant(reading.amount)).toBe(significant(typed));
      }),
      SEEDED,
    );
  });
});
