import { toLocal } from "@fantamates/domain/rules/zoned-time";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useServerClock } from "../../data/server-time";
import { deviceTimeZone } from "../../i18n/format";

/** Says whose clock the times are on, but only to someone whose own clock differs. */
export function useZoneNote(): string | undefined {
  const { t } = useTranslation();
  const { timeZone } = useMembership().team;
  const now = useServerClock()();
  if (toLocal(now, timeZone).time === toLocal(now, deviceTimeZone()).time) return undefined;
  return t("events.zoneNote", { zone: timeZone.replaceAll("_", " ") });
}
