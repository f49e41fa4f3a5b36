import { lineupObstacles } from "@fantamates/domain/rules/playability";
import { Button, useIsCramped } from "@fantamates/ui";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LineupNotes } from "../LineupNotes";
import { BudgetMeter } from "./BudgetMeter";
import { BuilderFooter } from "./BuilderFooter";
import { BuilderFrame } from "./BuilderFrame";
import { BuilderList } from "./BuilderList";
import { withSuggestion } from "./lineup-edits";
import { ModifierChoice } from "./ModifierChoice";
import { MovedPricesNote } from "./MovedPricesNote";
import { ObstacleNote } from "./ObstacleNote";
import { Reserves } from "./Reserves";
import type { Builder } from "./use-builder";

export function OpenBuilder({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const { match, pickable, settings, edit } = builder;
  const isCramped = useIsCramped();
  const modifiers = <ModifierChoice builder={builder} />;
  const obstacles = lineupObstacles(pickable, settings);

  return (
    <BuilderFrame
      match={match}
      action={
        <Button
          variant="quiet"
          compact
          icon={Sparkles}
          label={t("lineups.suggest")}
          disabled={obstacles.length > 0}
          onPress={() => edit((current) => withSuggestion(current, pickable, settings))}
        />
      }
      top={<BudgetMeter builder={builder} />}
      footer={<BuilderFooter builder={builder}>{!isCramped && modifiers}</BuilderFooter>}
      scroll={false}
    >
      <BuilderList
        builder={builder}
        abovePitch={
          <>
            <LineupNotes match={match} saved={builder.myLineup} />
            <ObstacleNote obstacles={obstacles} />
            <MovedPricesNote builder={builder} />
          </>
        }
        belowPitch={
          <>
            {isCramped && modifiers}
            {settings.houseRules.reserves && <Reserves builder={builder} />}
          </>
        }
      />
    </BuilderFrame>
  );
}
