import { getLocales } from "expo-localization";

/** The most wanted first. */
export function deviceLanguages(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
