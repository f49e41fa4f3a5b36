import { getCalendars } from "expo-localization";
import { use } from "react";

import { MembershipContext } from "../data/membership";
import { dateFormats, type DateFormats } from "./date-formats";
import { useLoadedLanguage, type LoadedLanguage } from "./language";
import { numberFormats, type NumberFormats } from "./number-formats";

export interface Format extends DateFormats, NumberFormats {
  /** Anna, Luca and Tom */
  list: (items: readonly string[]) => string;
}

const DEFAULT_CURRENCY = "EUR";
const formats = new WeakMap<LoadedLanguage, Map<string, Format>>();

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

function createFormat(loaded: LoadedLanguage, timeZone: string, currency: string): Format {
  const { t } = loaded.translator;
  return {
    ...dateFormats(t, loaded.dateLocale, timeZone),
    ...numberFormats(t, loaded.language, currency),
    list: (items) =>
      items.length < 2
        ? items.join("")
        : t("common.list", { others: items.slice(0, -1).join(", "), last: items.at(-1) }),
  };
}

/** Dates and numbers in the shown language, and in the zone and currency of the team on screen. */
export function useFormat(): Format {
  const loaded = useLoadedLanguage();
  const team = use(MembershipContext)?.team;
  const key = `${team?.timeZone} ${team?.currency}`;
  const byTeam = formats.get(loaded) ?? new Map<string, Format>();
  const format =
    byTeam.get(key) ??
    createFormat(loaded, team?.timeZone ?? deviceTimeZone(), team?.currency ?? DEFAULT_CURRENCY);
  formats.set(loaded, byTeam.set(key, format));
  return format;
}
