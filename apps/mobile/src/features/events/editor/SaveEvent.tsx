import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { toInstant } from "@fantamates/domain/rules/zoned-time";
import { MainAction, useConfirm } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useServerClock } from "../../../data/server-time";
import type { ApiForm } from "../../../forms/api-form";
import { FormProblem } from "../../../forms/fields";
import type { EventValues } from "./event-values";

/** What a match's new kickoff does to its lineups, if anything. */
function effectOf(
  kickoff: Date,
  stored: TeamEvent | undefined,
  now: Date,
): "locks" | "reopens" | null {
  if (stored?.status === "cancelled" || stored?.status === "scored") return null;
  const wasLocked = stored?.type === "match" && new Date(stored.startsAt) <= now;
  if (kickoff <= now) return wasLocked ? null : "locks";
  return wasLocked ? "reopens" : null;
}

interface SaveEventProps {
  form: ApiForm<EventValues>;
  stored?: TeamEvent;
  restores?: boolean;
}

export function SaveEvent({ form, stored, restores }: SaveEventProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMembership().team;
  const clock = useServerClock();
  const confirm = useConfirm();
  // On a small phone the field at fault may be scrolled out of sight.
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const problem = form.problem ?? (hasErrors ? t("events.editor.checkFields") : undefined);

  async function save(): Promise<void> {
    const values = form.getValues();
    const kickoff =
      values.type === "match" && (await form.trigger()) ? toInstant(values, timeZone) : null;
    const effect = kickoff && effectOf(kickoff, stored, clock());
    const agreed =
      !effect ||
      (await confirm({
        title: t(`events.editor.${effect}.title`),
        message: t(`events.editor.${effect}.message`),
        confirmLabel: t(`events.editor.${effect}.confirm`),
      }));
    if (agreed) await form.submit();
  }

  return (
    <>
      <FormProblem form={{ problem }} />
      <MainAction
        label={t(restores ? "events.restore.withSave" : "common.save")}
        busy={form.formState.isSubmitting}
        onPress={save}
      />
    </>
  );
}
