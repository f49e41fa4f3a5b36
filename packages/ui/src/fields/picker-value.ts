import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";

import type { PickerFieldProps } from "./picker-field-props";

type Mode = PickerFieldProps["mode"];

// The value has no zone, so it is read in UTC, where no clock change can shift it.
export const PICKER_ZONE = "UTC";

export const PICKER_ICONS = { date: Calendar, time: Clock };

export function toInstant(mode: Mode, value: string): Date {
  if (value) return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate(), now.getHours()));
}

export function toValue(mode: Mode, instant: Date): string {
  const iso = instant.toISOString();
  return mode === "date" ? iso.slice(0, 10) : iso.slice(11, 16);
}

export function toText(mode: Mode, value: string, locale: string): string | undefined {
  if (!value) return undefined;
  if (mode === "time") return value;
  return toInstant(mode, value).toLocaleDateString(locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: PICKER_ZONE,
  });
}
