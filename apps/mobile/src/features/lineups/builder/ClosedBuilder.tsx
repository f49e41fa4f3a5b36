import { EmptyState, MainAction } from "@fantamates/ui";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CarriedOverNote } from "../CarriedOverNote";
import { LineupNotes } from "../LineupNotes";
import { LineupSummary } from "../LineupSummary";
import { BuilderFrame } from "./BuilderFrame";
import type { Builder } from "./use-builder";

/** Once a match has kicked off or is cancelled: the lineup that the server holds, to read only. */
export function ClosedBuilder({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const { match, myLineup, players, settings } = builder;
  const reason = t(match.status === "cancelled" ? "matches.cancelled.title" : "lineups.locked");

  return (
    <BuilderFrame
      match={match}
      footer={
        <MainAction
          icon={Lock}
          label={t("lineups.save")}
          blockedBy={reason}
          onPress={builder.save}
        />
      }
    >
      <LineupNotes match={match} saved={myLineup} />
      {myLineup?.carriedOver && <CarriedOverNote />}
      {myLineup ? (
        <LineupSummary lineup={myLineup} people={players} modifiers={settings.modifiers} />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t("lineups.status.missed")}
          message={t("lineups.closed")}
        />
      )}
    </BuilderFrame>
  );
}
