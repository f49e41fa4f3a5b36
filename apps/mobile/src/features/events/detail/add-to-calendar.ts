import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { endOf } from "@fantamates/domain/rules/event-times";
import { useConfirm, useToast } from "@fantamates/ui";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useMembership } from "../../../data/membership";
import { addToCalendar } from "../../../device/calendar";
import { useErrorText } from "../../../i18n/error-text";
import { useFormat } from "../../../i18n/format";
import { eventTitle } from "../event-title";

export function useAddToCalendar(event: TeamEvent): () => Promise<void> {
  const { t } = useTranslation();
  const { team } = useMembership();
  const { time } = useFormat();
  const api = useApi();
  const toast = useToast();
  const confirm = useConfirm();
  const errorText = useErrorText();

  async function offerSettings(): Promise<void> {
    const agreed = await confirm({
      title: t("events.deviceCalendar.deniedTitle"),
      message: t("events.deviceCalendar.deniedMessage"),
      confirmLabel: t("events.deviceCalendar.openSettings"),
    });
    if (agreed) await openSettings();
  }

  async function add(): Promise<void> {
    const meeting = event.meetAt && `${t("events.fields.meetTime")}: ${time(event.meetAt)}`;
    const outcome = await addToCalendar({
      title: `${team.name} – ${eventTitle(t, event)}`,
      startDate: new Date(event.startsAt),
      endDate: endOf(event),
      timeZone: team.timeZone,
      location: event.place ?? "",
      notes: [meeting, event.note].filter(Boolean).join("\n"),
      fetchFile: () => api.exportEvent({ teamId: team.id, eventId: event.id }),
    });
    if (outcome === "added") toast(t("events.deviceCalendar.added"));
    if (outcome === "denied") await offerSettings();
  }

  return () => add().catch((error: unknown) => toast(errorText(error), "bad"));
}
