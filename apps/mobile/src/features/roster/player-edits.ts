import type { PricedPlayer } from "@fantamates/domain/rules/lineup";
import { useToast } from "@fantamates/ui";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../data/team-queries";
import { useLeaveGuard } from "../../forms/leave-guard";
import { useCloseScreen } from "../../shell/navigation";

type EditedField = "role" | "cost";

interface PlayerEdits<Player, Field extends EditedField> {
  /** The players as they would be once saved. */
  players: Player[];
  edit: (valuesById: Record<string, PricedPlayer[Field]>) => void;
  save: () => Promise<void>;
  isSaving: boolean;
}

/** Changes to one field of many players, which are saved together. */
export function usePlayerEdits<Player extends PricedPlayer, Field extends EditedField>(
  stored: readonly Player[],
  field: Field,
): PlayerEdits<Player, Field> {
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen("/manage");
  const update = useTeamAction("updatePlayers");
  const [edits, setEdits] = useState<Record<string, PricedPlayer[Field]>>({});
  const isSaved = useRef(false);

  const valueOf = (player: Player): PricedPlayer[Field] => edits[player.id] ?? player[field];
  const changes = stored
    .filter((player) => valueOf(player) !== player[field])
    .map((player) => ({ memberId: player.id, [field]: valueOf(player) }));
  useLeaveGuard(changes.length > 0, () => isSaved.current);

  return {
    players: stored.map((player) => ({ ...player, [field]: valueOf(player) })),
    edit: (valuesById) => setEdits((earlier) => ({ ...earlier, ...valuesById })),
    isSaving: update.isPending,
    async save() {
      isSaved.current = await update.run({ body: { changes } });
      if (!isSaved.current) return;
      toast(t("common.saved"));
      closeScreen();
    },
  };
}
