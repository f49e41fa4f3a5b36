import { ApiError } from "@fantamates/domain/contract/api-error";
import type { BodyInput } from "@fantamates/domain/contract/calls";
import type { FormationBoard } from "@fantamates/domain/contract/formations/schemas";
import { type Formation, withSquad } from "@fantamates/domain/rules/formation";
import { fillShape, SHAPES } from "@fantamates/domain/rules/formation-shapes";
import { useToast } from "@fantamates/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamMutation } from "../../data/team-queries";
import { newId } from "../../device/ids";
import { type ApiForm, useApiForm } from "../../forms/api-form";
import { useLeaveGuard } from "../../forms/leave-guard";

interface FormationDraft {
  form: ApiForm<{ name: string }>;
  /** As saved, or as suggested for a new one. */
  name: string;
  formation: Formation;
  isNew: boolean;
  hasChanges: boolean;
  change: (formation: Formation) => void;
}

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ".split("");

export function useFormationDraft(
  { match, players, formations }: FormationBoard,
  formationId: string,
  onOpen: (formationId: string) => void,
): FormationDraft {
  const { t } = useTranslation();
  const toast = useToast();
  const [usualShape] = SHAPES[useMembership().team.format];
  const save = useTeamMutation("saveFormation");
  const [edited, setEdited] = useState<Formation>();
  const [spareId] = useState(newId);

  const saved = formations.find(({ id }) => id === formationId);
  const unusedName = LETTERS.map((letter) => t("formations.defaultName", { letter })).find(
    (candidate) => !formations.some((other) => other.name === candidate),
  );
  const name = saved?.name ?? unusedName ?? "";
  const formation = withSquad(
    edited ?? saved?.items ?? fillShape(usualShape, players),
    players.map(({ id }) => id),
  );

  async function store(body: BodyInput<"saveFormation">): Promise<string> {
    const saveAs = (id: string): Promise<string> =>
      save.mutateAsync({ matchId: match.id, formationId: id, body }).then(() => id);
    try {
      return await saveAs(formationId);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "formation_not_found")) throw error;
      // Another admin deleted it meanwhile, so this work becomes a new one.
      return saveAs(spareId);
    }
  }

  const form = useApiForm("saveFormation", {
    values: { name },
    toBody: (values) => ({ ...values, items: formation }),
    onSubmit: store,
    onDone(savedId) {
      // A move made while that was on its way is still to be saved.
      setEdited((current) => (current === edited ? undefined : current));
      toast(t("formations.saved"));
      if (savedId !== formationId) onOpen(savedId);
    },
    askBeforeLeaving: false,
  });
  const hasChanges = form.formState.isDirty || edited !== undefined;
  useLeaveGuard(hasChanges);

  return { form, name, formation, isNew: !saved, hasChanges, change: setEdited };
}
