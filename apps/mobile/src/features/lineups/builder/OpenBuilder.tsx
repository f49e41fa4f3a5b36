import { lineupObstacles } from "@fantamates/domain/rules/playability";
import type { Role } from "@fantamates/domain/rules/roles";
import { Button, EmptyState, GroupedList, useIsCramped } from "@fantamates/ui";
import Sparkles from "lucide-react-native/icons/sparkles";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { LineupNotes } from "../LineupNotes";
import { BudgetMeter } from "./BudgetMeter";
import { doubtAbout } from "./builder-words";
import { BuilderFooter } from "./BuilderFooter";
import { BuilderFrame } from "./BuilderFrame";
import { BuilderPitch } from "./BuilderPitch";
import { withSuggestion } from "./lineup-edits";
import { ModifierChoice } from "./ModifierChoice";
import { MovedPricesNote } from "./MovedPricesNote";
import { ObstacleNote } from "./ObstacleNote";
import { Reserves } from "./Reserves";
import { RoleFilter } from "./RoleFilter";
import { RosterRow } from "./RosterRow";
import { Shortcuts } from "./Shortcuts";
import type { Builder } from "./use-builder";

export function OpenBuilder({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const { match, lineup, pickable, settings, edit } = builder;
  const [filter, setFilter] = useState<Role | "all">("all");
  const isCramped = useIsCramped();
  const modifiers = <ModifierChoice builder={builder} />;

  const obstacles = useMemo(() => lineupObstacles(pickable, settings), [pickable, settings]);
  const listed = useMemo(
    () =>
      pickable
        .filter(({ role }) => filter === "all" || role === filter)
        .map((player) => ({ player, doubt: doubtAbout(t, player) ? 1 : 0 }))
        .sort((a, b) => a.doubt - b.doubt || b.player.cost - a.player.cost)
        .map(({ player }) => player),
    [filter, pickable, t],
  );
  const suggest = useMemo(
    () => (
      <Button
        variant="quiet"
        compact
        icon={Sparkles}
        label={t("lineups.suggest")}
        disabled={obstacles.length > 0}
        onPress={() => edit((current) => withSuggestion(current, pickable, settings))}
      />
    ),
    [edit, obstacles, pickable, settings, t],
  );

  return (
    <BuilderFrame
      match={match}
      action={suggest}
      top={<BudgetMeter builder={builder} />}
      footer={<BuilderFooter builder={builder}>{!isCramped && modifiers}</BuilderFooter>}
      scroll={false}
    >
      <GroupedList
        above={
          <>
            <LineupNotes match={match} saved={builder.myLineup} />
            <ObstacleNote obstacles={obstacles} />
            <MovedPricesNote builder={builder} />
            <BuilderPitch builder={builder} onFill={(role) => setFilter(role ?? "all")} />
            {isCramped && modifiers}
            {settings.houseRules.reserves && <Reserves builder={builder} />}
            <RoleFilter value={filter} onChange={setFilter} />
          </>
        }
        sections={[{ key: "roster", data: listed }]}
        keyOf={(player) => player.id}
        renderItem={(player) => (
          <RosterRow player={player} isPicked={lineup.picks.includes(player.id)} edit={edit} />
        )}
        empty={<EmptyState icon={Users} tone="neutral" title={t("lineups.nobodyInRole")} />}
        below={<Shortcuts builder={builder} />}
      />
    </BuilderFrame>
  );
}
