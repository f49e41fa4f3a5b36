import { ROLES } from "@fantamates/domain/rules/roles";
import { useToast } from "@fantamates/ui";
import { router } from "expo-router";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useDraft } from "../../state/drafts";
import {
  draftOf,
  linesOf,
  type Publication,
  type RatingLine,
  type RatingsDraft,
  type RatingsSheet,
} from "./ratings-draft";
import { useRatingsWrite } from "./ratings-write";

export interface RatingsEntry {
  sheet: RatingsSheet;
  draft: RatingsDraft;
  /** From the keeper to the attack. */
  lines: RatingLine[];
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
  const { body, refusedBody, send, discard } = useRatingsWrite(sheet.match);
  const [stored, setStored] = useDraft<RatingsDraft>(`ratings:${sheet.match.id}`);

  const start = useMemo(() => {
    // Changes to a publication that is on its way correct the version that it will make.
    const onItsWay = body && { ...body, baseVersion: (body.baseVersion ?? 0) + 1 };
    return draftOf(refusedBody ?? onItsWay ?? { ...sheet, baseVersion: sheet.version }, sheet);
  }, [body, refusedBody, sheet]);
  const draft = stored ?? start;
  const hasChanges = stored !== undefined || refusedBody !== undefined;

  async function publish(publication: Publication): Promise<void> {
    const outcome = await send(publication);
    if (outcome !== "failed") setStored(undefined);
    if (outcome === "failed" || outcome === "refused") return;
    if (outcome === "sent") toast(t("ratings.published"));
    router.dismissTo(`/match/${sheet.match.id}`);
  }

  function replaceDraft(next: RatingsDraft | undefined): void {
    setStored(next);
    discard();
  }

  return {
    sheet,
    draft,
    lines: linesOf(draft, sheet).sort(
      (a, b) => ROLES.indexOf(a.player.role) - ROLES.indexOf(b.player.role),
    ),
    hasChanges,
    isOvertaken:
      hasChanges && !body && (refusedBody?.baseVersion ?? draft.baseVersion) < sheet.version,
    edit: useCallback(
      (change) => setStored((current = start) => change(current)),
      [setStored, start],
    ),
    keepChanges: () => replaceDraft({ ...draft, baseVersion: sheet.version }),
    discardChanges: () => replaceDraft(undefined),
    publish,
  };
}
