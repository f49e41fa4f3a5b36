import { planReminders } from "@fantamates/domain/rules/notices/phone-reminders";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useApiQuery } from "../../data/account-queries";
import { useServerClock } from "../../data/server-time";
import { useLoadedLanguage } from "../../i18n/language";
import { useRuntime } from "../../state/runtime";
import { usePhoneSwitches, useReminderPermission } from "./phone-settings";

/** Keeps the reminders on the phone in step with the calendar, and removes them at sign-out. */
export function usePhoneReminders(): void {
  const { reminders, crashReporter } = useRuntime().services;
  const { t } = useTranslation();
  const { dateLocale } = useLoadedLanguage();
  const serverNow = useServerClock();
  const [switches] = usePhoneSwitches();
  const enabled = useReminderPermission().permission === "granted";
  const upcoming = useApiQuery("listUpcomingEvents", {}, { enabled }).data?.upcoming;

  useEffect(() => {
    if (!enabled || !upcoming) return;
    const now = serverNow();
    // The phone fires them by its own clock, which may be wrong.
    const phoneAheadMs = Date.now() - now.getTime();
    const plan = planReminders(upcoming, { switches, now, t, dateLocale }).map((reminder) => ({
      ...reminder,
      at: new Date(reminder.at.getTime() + phoneAheadMs),
    }));
    reminders
      ?.replaceAll(plan, t("notifications.settings.title"))
      .catch((error) => crashReporter?.recordError(error));
  }, [crashReporter, dateLocale, enabled, reminders, serverNow, switches, t, upcoming]);

  useEffect(() => {
    const stopListening = reminders?.onOpen(({ path, teamId }) =>
      router.navigate(`${path}?team=${teamId}`),
    );
    return () => {
      stopListening?.();
      reminders?.clear().catch((error) => crashReporter?.recordError(error));
    };
  }, [crashReporter, reminders]);
}
