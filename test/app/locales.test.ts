import * as en from "@fantamates/locales/en";
import * as es from "@fantamates/locales/es";
import * as it from "@fantamates/locales/it";
import { describe, expect, test } from "vitest";

function flatten(messages: object, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

// A count may be spelled out in one language and a figure in another.
const placeholdersIn = (text = "") =>
  [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort();

const english = new Map(flatten(en.messages));

describe.each(Object.entries({ it, es }))("%s", (_language, { messages }) => {
  const translated = new Map(flatten(messages));

  test("has every English key, and no other", () => {
    expect([...english.keys()].filter((key) => !translated.get(key))).toEqual([]);
    expect([...translated.keys()].filter((key) => !english.has(key))).toEqual([]);
  });

  test("fills in the same values as English", () => {
    const differing = [...translated].filter(
      ([key, text]) => placeholdersIn(text).join() !== placeholdersIn(english.get(key)).join(),
    );
    expect(differing).toEqual([]);
  });
});
