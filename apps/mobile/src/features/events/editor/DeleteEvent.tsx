import type { EventRecords } from "@fantamates/domain/contract/events/schemas";
import { Button, useConfirm, useToast } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../../data/actions";
import { useApi } from "../../../data/api";
import { useMembership } from "../../../data/membership";
import { useTeamMutation } from "../../../data/team-queries";
import { useFormat } from "../../../i18n/format";
import { startAfresh } from "../../../shell/navigation";
import { countInScope, type EventInScope } from "./event-in-scope";

const RECORD_KINDS = [
  "lineups",
  "ratings",
  "callups",
  "formations",
  "attendance",
  "answers",
] as const;

interface DeleteEventProps extends EventInScope {
  /** Lets the form go, so that leaving does not ask about edits to a deleted event. */
  onAgreed: () => void;
}

export function DeleteEvent({ event, scope, onAgreed }: DeleteEventProps): ReactNode {
  const { t } = useTranslation();
  const teamId = useMembership().team.id;
  const api = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useTeamMutation("deleteEvent");
  const count = countInScope({ event, scope });

  function warningOf(records: EventRecords): string {
    const lost = RECORD_KINDS.filter((kind) => records[kind] > 0).map((kind) =>
      t(`events.records.${kind}`, { count: records[kind] }),
    );
    return [
      lost.length > 0 && t("events.delete.loses", { records: format.list(lost) }),
      records.ratings > 0 && t("events.delete.points"),
      t("events.delete.final"),
    ]
      .filter(Boolean)
      .join(" ");
  }

  async function askAndDelete(): Promise<void> {
    const target = { eventId: event.id, query: { scope } };
    const agreed = await confirm({
      title: t("events.delete.title", { count }),
      message: warningOf(await api.countEventRecords({ teamId, ...target })),
      confirmLabel: t("common.delete"),
      cancelLabel: t("events.keep"),
      destructive: true,
    });
    if (!agreed) return;
    onAgreed();
    await remove.mutateAsync(target);
    toast(t("events.delete.done", { count }));
    startAfresh("/calendar");
  }

  const { run, isPending } = useAction(useMutation({ mutationFn: askAndDelete }));
  const label = t("events.delete.action", { count });
  return <Button variant="destructive" label={label} busy={isPending} onPress={run} />;
}
