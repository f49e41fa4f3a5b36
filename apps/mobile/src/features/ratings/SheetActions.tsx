import { Button, ChoiceSheet, DestructiveButton } from "@fantamates/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWatchedPart } from "../../state/watchable";
import { linesOf, withEntries } from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";

export function SheetActions({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const others = useWatchedPart(entry.draft, (draft) => {
    const listed = new Set(linesOf(draft, entry.sheet).map(({ player }) => player.id));
    return entry.sheet.players.filter(({ id }) => !listed.has(id));
  });

  return (
    <>
      {others.length > 0 && (
        <Button
          variant="secondary"
          compact
          icon={UserPlus}
          label={t("ratings.addPlayer")}
          onPress={() => setAdding(true)}
        />
      )}
      {entry.hasChanges && (
        <DestructiveButton
          compact
          label={t("ratings.discard.action")}
          question={{ title: t("ratings.discard.title"), message: t("ratings.discard.message") }}
          onConfirm={entry.discardChanges}
        />
      )}
      {isAdding && (
        <ChoiceSheet
          open
          title={t("ratings.whoElse")}
          options={others.map(({ id, name, role }) => ({
            value: id,
            label: name,
            hint: t(`common.roleNames.${role}`),
          }))}
          onChoose={(id) => entry.edit((draft) => withEntries(draft, [id], { played: true }))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
