import { useToast } from "@fantamates/ui";
import { router, useNavigation } from "expo-router";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useDraftOr, useStoredDraft } from "../../state/drafts";
import { useWatchedPart, type Watchable } from "../../state/watchable";
import { draftOf, type Publication, type RatingsDraft, type RatingsSheet } from "./ratings-draft";
import { useRatingsWrite } from "./ratings-write";

export interface RatingsEntry {
  sheet: RatingsSheet;
  draft: Watchable<RatingsDraft>;
  hasChanges: boolean;
  /** Someone else has published since this draft was begun. */
  isOvertaken: boolean;
  edit: (change: (draft: RatingsDraft) => RatingsDraft) => void;
  /** Goes on with this draft, as a correction of what is published now. */
  keepChanges: () => void;
  discardChanges: () => void;
  publish: (publication: Publication) => Promise<void>;
}

export function useRatingsEntry(sheet: RatingsSheet): RatingsEntry {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { body, refusedBody, send, discard } = useRatingsWrite(sheet.match);
  const stored = useStoredDraft<RatingsDraft>(`ratings:${sheet.match.id}`);

  const start = useMemo(() => {
    // Changes to a publication that is on its way correct the version that it will make.
    const onItsWay = body && { ...body, baseVersion: (body.baseVersion ?? 0) + 1 };
    return draftOf(refusedBody ?? onItsWay ?? { ...sheet, baseVersion: sheet.version }, sheet);
  }, [body, refusedBody, sheet]);
  const draft = useDraftOr(stored, start);
  const draftVersion = useWatchedPart(draft, (current) => current.baseVersion);
  // A refused publication never made the version that later changes counted on.
  const baseVersion = refusedBody?.baseVersion ?? draftVersion;
  const hasChanges = useWatchedPart(stored, Boolean) || refusedBody !== undefined;

  async function publish(publication: Publication): Promise<void> {
    const outcome = await send({ ...publication, baseVersion }, () => stored.set(undefined));
    if (outcome === "failed" || outcome === "refused") return;
    if (outcome === "sent") toast(t("ratings.published"));
    const hasNewChanges = stored.get() !== undefined;
    if (!hasNewChanges && navigation.isFocused()) router.dismissTo(`/match/${sheet.match.id}`);
  }

  function replaceDraft(next: RatingsDraft | undefined): void {
    stored.set(next);
    discard();
  }

  return {
    sheet,
    draft,
    hasChanges,
    isOvertaken: hasChanges && !body && baseVersion < sheet.version,
    edit: useCallback(
      (change) => stored.set((current = start) => change(current)),
      [start, stored],
    ),
    keepChanges: () => replaceDraft({ ...draft.get(), baseVersion: sheet.version }),
    discardChanges: () => replaceDraft(undefined),
    publish,
  };
}
