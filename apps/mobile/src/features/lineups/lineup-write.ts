import type { BodyInput } from "@fantamates/domain/contract/calls";
import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import type { Lineup } from "@fantamates/domain/rules/lineup";
import { useTranslation } from "react-i18next";

import { type QueuedWrite, useQueuedWrite } from "../../data/queued-writes";
import { dotted } from "../../i18n/phrases";
import { matchTitle } from "../matches/match-words";

export function useLineupWrite(match: MatchHeader): QueuedWrite<"saveLineup"> {
  const { t } = useTranslation();
  return useQueuedWrite(
    "saveLineup",
    { matchId: match.id },
    {
      title: dotted(t("lineups.title"), matchTitle(t, match)),
      screen: `/match/${match.id}/lineup`,
    },
  );
}

/** The choices alone, out of a save or a stored lineup. */
export function lineupOf(source: BodyInput<"saveLineup">): Lineup {
  const { picks, reserves = [], modifier, modifierTarget = null } = source;
  return { picks, reserves, modifier, modifierTarget };
}
