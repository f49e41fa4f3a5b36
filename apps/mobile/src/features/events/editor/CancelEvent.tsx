import { Button, useConfirm, useToast } from "@fantamates/ui";
import Ban from "lucide-react-native/icons/ban";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHasPassed } from "../../../data/server-time";
import { useTeamAction } from "../../../data/team-queries";
import { useCloseScreen } from "../../../shell/navigation";
import { countInScope, type EventInScope } from "./event-in-scope";

/** Cancels the event, or restores it when it is cancelled. */
export function CancelEvent({ event, scope }: EventInScope): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const closeScreen = useCloseScreen(`/event/${event.id}`);
  const update = useTeamAction("updateEvent");
  const hasKickedOff = useHasPassed(event.startsAt) && event.type === "match";
  const count = countInScope({ event, scope });

  const setStatus = (status: "cancelled" | "scheduled"): Promise<boolean> =>
    update.run({ eventId: event.id, body: { status, scope } });

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: t("events.cancel.title", { count }),
      message: t(event.status === "scored" ? "events.cancel.scored" : "events.cancel.message"),
      confirmLabel: t("events.cancel.action", { count }),
      cancelLabel: t("events.keep"),
      destructive: true,
    });
    if (!agreed || !(await setStatus("cancelled"))) return;
    toast(t("events.cancel.done", { count }));
    closeScreen();
  }

  // The editor stays open, since a restored event often needs a new date.
  async function restore(): Promise<void> {
    const agreed =
      !hasKickedOff ||
      (await confirm({
        title: t("events.editor.locks.title"),
        message: t("events.restore.pastKickoff"),
        confirmLabel: t("events.restore.action", { count }),
      }));
    if (agreed && (await setStatus("scheduled"))) toast(t("events.restore.done", { count }));
  }

  const action =
    event.status === "cancelled"
      ? { icon: RotateCcw, label: t("events.restore.action", { count }), onPress: restore }
      : { icon: Ban, label: t("events.cancel.action", { count }), onPress: cancel };
  return <Button variant="secondary" busy={update.isPending} {...action} />;
}
