import type { MatchHeader } from "@fantamates/domain/contract/matches/match";
import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import type { Lineup } from "@fantamates/domain/rules/lineup";
import type { Action } from "@fantamates/ui";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { type StoredDraft, useStoredDraft } from "../../state/drafts";
import { useWatchedPart } from "../../state/watchable";
import { useLineupWrite } from "./lineup-write";

type LineupState = "none" | "draft" | "unsent" | "invalid" | "saved";

export function useLineupDraft(matchId: string): StoredDraft<Lineup> {
  return useStoredDraft<Lineup>(`lineup:${matchId}`);
}

export function useHasLineupDraft(matchId: string): boolean {
  return useWatchedPart(useLineupDraft(matchId), Boolean);
}

/** A draft for a scored match can never be saved, and would count as unsent work for ever. */
export function useDraftExpiry(match: MatchHeader): void {
  const draft = useLineupDraft(match.id);
  const hasDraft = useHasLineupDraft(match.id);
  const { refusal, refusedBody, discard } = useLineupWrite(match);
  // A refusal stays until it has been read and dismissed.
  const isSpent = match.status === "scored" && !refusal && (hasDraft || refusedBody !== undefined);
  const clear = useEffectEvent(() => {
    draft.set(undefined);
    discard();
  });
  useEffect(() => {
    if (isSpent) clear();
  }, [isSpent]);
}

/** Where a lineup stands before kickoff, counting what only this device knows. */
export function useLineupState(match: MatchSummary): LineupState {
  const hasDraft = useHasLineupDraft(match.id);
  const write = useLineupWrite(match);
  if (hasDraft || write.refusedBody) return "draft";
  if (write.body) return write.isUnsent ? "unsent" : "saved";
  if (match.needsResave) return "invalid";
  return match.lineupStatus === "none" ? "none" : "saved";
}

const INVITATIONS = {
  none: "pick",
  draft: "finish",
  unsent: "edit",
  invalid: "fix",
  saved: "edit",
} as const;

export function useOpenBuilder(match: MatchSummary): Action {
  const { t } = useTranslation();
  return {
    label: t(`lineups.open.${INVITATIONS[useLineupState(match)]}`),
    onPress: () => router.push(`/match/${match.id}/lineup`),
  };
}
