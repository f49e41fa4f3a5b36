import type { FormationBoard } from "@fantamates/domain/contract/formations/schemas";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { Chip, DestructiveButton, MainAction, Wrap } from "@fantamates/ui";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../data/team-queries";
import { newId } from "../../device/ids";
import { FormProblem, FormTextField } from "../../forms/fields";
import { useAskToDiscard } from "../../forms/leave-guard";
import { dotted } from "../../i18n/phrases";
import { StackScreen } from "../../shell/StackScreen";
import { matchTitle } from "../matches/match-words";
import { Arrangement } from "./Arrangement";
import { useFormationDraft } from "./use-formation-draft";

interface FormationEditorProps {
  board: FormationBoard;
  /** One that the board does not hold is a new formation. */
  formationId: string;
  onOpen: (formationId: string) => void;
}

export function FormationEditor({ board, formationId, onOpen }: FormationEditorProps): ReactNode {
  const { t } = useTranslation();
  const askToDiscard = useAskToDiscard();
  const remove = useTeamAction("deleteFormation");
  const { match, players, formations } = board;
  const { form, name, formation, isNew, hasChanges, change } = useFormationDraft(
    board,
    formationId,
    onOpen,
  );
  const tabs = isNew ? [...formations, { id: formationId, name }] : formations;

  async function open(id: string): Promise<void> {
    if (id !== formationId && (!hasChanges || (await askToDiscard()))) onOpen(id);
  }

  function whyBlocked(): string | null {
    const max = LIMITS.formationsPerMatch;
    if (isNew) return formations.length >= max ? t("errors.too_many_formations", { max }) : null;
    return hasChanges ? null : t("formations.noChanges");
  }

  return (
    <StackScreen
      title={t("formations.title")}
      subtitle={dotted(matchTitle(t, match), t("formations.adminsOnly"))}
      backTo={`/match/${match.id}`}
      footer={
        <>
          <FormProblem form={form} />
          <MainAction
            label={t("formations.save")}
            blockedBy={whyBlocked()}
            busy={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {formations.length > 0 && (
        <Wrap>
          {tabs.map((tab) => (
            <Chip
              key={tab.id}
              label={tab.name}
              selected={tab.id === formationId}
              onPress={() => open(tab.id)}
            />
          ))}
          {!isNew && (
            <Chip icon={Plus} iconOnly label={t("formations.new")} onPress={() => open(newId())} />
          )}
        </Wrap>
      )}
      <FormTextField control={form.control} name="name" label={t("formations.name")} />
      <Arrangement formation={formation} calledUp={players} onChange={change} />
      {!isNew && (
        <DestructiveButton
          label={t("formations.delete")}
          question={{ title: t("formations.confirmDelete", { name }) }}
          busy={remove.isPending}
          onConfirm={() => remove.run({ matchId: match.id, formationId })}
          onDone={() => onOpen(formations.find(({ id }) => id !== formationId)?.id ?? newId())}
        />
      )}
    </StackScreen>
  );
}
