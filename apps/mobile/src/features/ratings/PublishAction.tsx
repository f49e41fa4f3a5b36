import { MainAction, Text } from "@fantamates/ui";
import type { TFunction } from "i18next";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useApiForm } from "../../forms/api-form";
import { FormProblem } from "../../forms/fields";
import { useWatched } from "../../state/watchable";
import {
  awaitsVote,
  countsConceded,
  linesOf,
  publicationOf,
  type RatingsDraft,
  type RatingsSheet,
} from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";

function whatIsMissing(t: TFunction, draft: RatingsDraft, sheet: RatingsSheet): string | undefined {
  const lines = linesOf(draft, sheet);
  const count = lines.filter(({ performance }) => awaitsVote(performance)).length;
  if (count > 0) return t("ratings.missing.votes", { count });
  if (!lines.some(({ performance }) => performance.played)) return t("ratings.missing.anyone");

  const keepers = lines.filter((line) => countsConceded(line, sheet.scoring));
  const name = keepers.find(({ performance }) => performance.goalsConceded === null)?.player.name;
  return (
    name &&
    t(keepers.length === 1 ? "ratings.missing.result" : "ratings.missing.conceded", { name })
  );
}

/** Without an opponent the goals of both sides are the team's own, so they cannot be compared. */
function goalsBeyondResult(draft: RatingsDraft, sheet: RatingsSheet): boolean {
  const { result } = draft;
  const scored = linesOf(draft, sheet).reduce(
    (sum, { performance }) => sum + (performance.played ? performance.goals : 0),
    0,
  );
  return result !== null && sheet.match.opponent !== null && scored > result.goalsFor;
}

export function PublishAction({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  const { sheet } = entry;
  const draft = useWatched(entry.draft);
  const form = useApiForm("publishRatings", {
    values: draft,
    toBody: (values) => publicationOf(values, sheet),
    onSubmit: entry.publish,
    askBeforeLeaving: false,
  });
  const { trigger } = form;
  // A first check fetches the schemas now, in case the signal is gone by the time of publishing.
  useEffect(() => void trigger(), [trigger]);

  return (
    <>
      <FormProblem form={form} />
      {goalsBeyondResult(draft, sheet) && (
        <Text variant="caption" color="$warning" textAlign="center">
          {t("ratings.result.tooFewGoals")}
        </Text>
      )}
      <MainAction
        label={t(sheet.version > 0 ? "ratings.publishCorrection" : "ratings.publish")}
        blockedBy={whatIsMissing(t, draft, sheet)}
        busy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
