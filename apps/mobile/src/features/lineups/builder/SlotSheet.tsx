import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { Role } from "@fantamates/domain/rules/roles";
import { EmptyState, GroupedList, Sheet } from "@fantamates/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BudgetMeter } from "./BudgetMeter";
import { withPickToggled } from "./lineup-edits";
import { PlayerRow } from "./PlayerRow";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

interface SlotSheetProps {
  builder: Builder;
  role: Role | null;
  players: BuilderPlayer[];
  onClose: () => void;
}

/** Fills an empty slot, on a screen too short to show the roster under the pitch. */
export function SlotSheet({ builder, role, players, onClose }: SlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const { picks } = useLineup(builder).lineup;

  function pick(id: string): void {
    builder.edit((lineup) => withPickToggled(lineup, id));
    onClose();
  }

  return (
    <Sheet
      open
      title={t(`lineups.slot.${role ?? "any"}`)}
      onClose={onClose}
      footer={<BudgetMeter builder={builder} />}
      scroll={false}
    >
      <GroupedList
        sections={[{ key: "free", data: players.filter(({ id }) => !picks.includes(id)) }]}
        keyOf={(player) => player.id}
        renderItem={(player) => <PlayerRow player={player} onPress={() => pick(player.id)} />}
        empty={<EmptyState icon={Users} tone="neutral" title={t("lineups.nobodyLeft")} />}
      />
    </Sheet>
  );
}
