import type { EventRecords } from "@fantamates/domain/contract/events/schemas";
import { DestructiveButton, useToast } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "../../../data/api";
import { useMembership } from "../../../data/membership";
import { useTeamAction } from "../../../data/team-queries";
import { useErrorText } from "../../../i18n/error-text";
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
  onDeleted: () => void;
}

export function DeleteEvent({ event, scope, onDeleted }: DeleteEventProps): ReactNode {
  const { t } = useTranslation();
  const teamId = useMembership().team.id;
  const api = useApi();
  const format = useFormat();
  const errorText = useErrorText();
  const toast = useToast();
  const remove = useTeamAction("deleteEvent");
  const target = { eventId: event.id, query: { scope } };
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

  const asking = useMutation({
    mutationFn: async () => ({
      title: t("events.delete.title", { count }),
      message: warningOf(await api.countEventRecords({ teamId, ...target })),
      confirmLabel: t("common.delete"),
      cancelLabel: t("events.keep"),
    }),
    onError: (error) => toast(errorText(error), "bad"),
  });

  function leave(): void {
    onDeleted();
    toast(t("events.delete.done", { count }));
    startAfresh("/calendar");
  }

  return (
    <DestructiveButton
      label={t("events.delete.action", { count })}
      busy={asking.isPending || remove.isPending}
      question={() => asking.mutateAsync().catch(() => null)}
      onConfirm={() => remove.run(target)}
      onDone={leave}
    />
  );
}
