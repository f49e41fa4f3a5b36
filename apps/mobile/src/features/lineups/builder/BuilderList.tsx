import type { Role } from "@fantamates/domain/rules/roles";
import { EmptyState, GroupedList, useIsCramped } from "@fantamates/ui";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { doubtAbout } from "./builder-words";
import { BuilderPitch } from "./BuilderPitch";
import { PickableRow } from "./PickableRow";
import { RoleFilter } from "./RoleFilter";
import { Shortcuts } from "./Shortcuts";
import { SlotSheet } from "./SlotSheet";
import type { Builder } from "./use-builder";

interface BuilderListProps {
  builder: Builder;
  abovePitch: ReactNode;
  belowPitch: ReactNode;
}

/** The pitch, and under it the roster, which the filter or an empty slot narrows to one role. */
export function BuilderList({ builder, abovePitch, belowPitch }: BuilderListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Role | "all">("all");
  const [isFilling, setFilling] = useState(false);
  const isCramped = useIsCramped();
  const listed = builder.pickable
    .filter(({ role }) => filter === "all" || role === filter)
    .map((player) => ({ player, doubt: doubtAbout(t, player) ? 1 : 0 }))
    .sort((a, b) => a.doubt - b.doubt || b.player.cost - a.player.cost)
    .map(({ player }) => player);

  function fill(role: Role | null): void {
    setFilter(role ?? "all");
    setFilling(isCramped);
  }

  return (
    <GroupedList
      above={
        <>
          {abovePitch}
          <BuilderPitch builder={builder} onFill={fill} />
          {isFilling && (
            <SlotSheet
              builder={builder}
              role={filter === "all" ? null : filter}
              players={listed}
              onClose={() => setFilling(false)}
            />
          )}
          {belowPitch}
          <RoleFilter value={filter} onChange={setFilter} />
        </>
      }
      sections={[{ key: "roster", data: listed }]}
      keyOf={(player) => player.id}
      renderItem={(player) => (
        <PickableRow player={player} chosen={builder.chosen} edit={builder.edit} />
      )}
      empty={<EmptyState icon={Users} tone="neutral" title={t("lineups.nobodyInRole")} />}
      below={<Shortcuts builder={builder} />}
    />
  );
}
