import type { SavedLineup } from "@fantamates/domain/contract/lineups/lineup";
import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import { Banner } from "@fantamates/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useErrorText } from "../../i18n/error-text";
import { useHasLineupDraft, useLineupDraft } from "./lineup-state";
import { useLineupWrite } from "./lineup-write";

interface LineupNotesProps {
  match: MatchHeader;
  saved: SavedLineup | null;
}

/** Says so whenever the lineup that counts is not the one that its owner last chose. */
export function LineupNotes({ match, saved }: LineupNotesProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const draft = useLineupDraft(match.id);
  const hasDraft = useHasLineupDraft(match.id);
  const { refusal, isUnsent, dismiss, discard } = useLineupWrite(match);
  const hasStarted = match.status === "locked" || match.status === "scored";

  if (isUnsent) {
    const message = t(hasStarted ? "lineups.unsent.late" : "lineups.unsent.inTime");
    return (
      <Banner tone="warning" icon={CloudOff} title={t("offline.notSentYet")} message={message} />
    );
  }
  if (refusal?.code === "lineup_locked" || (hasDraft && hasStarted)) {
    const stands = refusal?.details?.earlierLineupStands ?? saved !== null;
    return (
      <Banner
        tone="bad"
        title={t("errors.lineup_locked")}
        message={t(stands ? "lineups.late.stands" : "lineups.late.none")}
        onDismiss={() => {
          discard();
          draft.set(undefined);
        }}
      />
    );
  }
  if (refusal) {
    return (
      <Banner
        tone="bad"
        title={t("lineups.notSaved")}
        message={errorText(refusal)}
        onDismiss={dismiss}
      />
    );
  }
  if (saved?.needsResave && match.status === "scheduled") {
    return (
      <Banner tone="warning" title={t("lineups.status.invalid")} message={t("lineups.resave")} />
    );
  }
  return null;
}
