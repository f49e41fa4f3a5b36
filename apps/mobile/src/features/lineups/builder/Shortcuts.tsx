import { Button } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScoringLink } from "../../scoring/ScoringLink";
import { SameAsLastTime } from "./SameAsLastTime";
import type { Builder } from "./use-builder";

export function Shortcuts({ builder }: { builder: Builder }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {builder.picks.length > 0 && <SameAsLastTime builder={builder} />}
      {builder.hasChanges && (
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
