import type { Locale } from "date-fns";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { format } from "date-fns/format";

import { zoneNameHere } from "./zone-names";

/** As date-fns-tz's `formatInTimeZone`, which would bring all of date-fns into the first load. */
export function formatInZone(
  instant: string | Date,
  timeZone: string,
  pattern: string,
  options: { locale: Locale },
): string {
  return format(toZonedTime(instant, zoneNameHere(timeZone)), pattern, options);
}
