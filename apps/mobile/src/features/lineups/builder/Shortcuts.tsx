import { Button } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWatchedPart } from "../../../state/watchable";
import { ScoringLink } from "../../scoring/ScoringLink";
import { useHasLineupDraft } from "../lineup-state";
import { peopleNamed } from "../people";
import { SameAsLastTime } from "./SameAsLastTime";
import type { Builder } from "./use-builder";

export function Shortcuts({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  const hasPicks = useWatchedPart(
    builder.chosen,
    ({ picks }) => peopleNamed(picks, builder.players).length > 0,
  );
  const hasChanges = useHasLineupDraft(builder.match.id) || builder.wasRefused;
  return (
    <>
      {hasPicks && <SameAsLastTime builder={builder} />}
      {hasChanges && (
        <Button
          variant="secondary"
          compact
          label={t("common.leave.discard")}
          onPress={builder.discardChanges}
        />
      )}
      <ScoringLink />
    </>
  );
}
