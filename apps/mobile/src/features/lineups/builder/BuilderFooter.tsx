import { lineupProblems } from "@fantamates/domain/rules/lineup-validity";
import { CONFINED_TEXT_SCALE, MainAction, Text } from "@fantamates/ui";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { shortName } from "../people";
import { doubtAbout, problemText } from "./builder-words";
import { SameAsLastTime } from "./SameAsLastTime";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

export function BuilderFooter({
  builder,
  children,
}: PropsWithChildren<{ builder: Builder }>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickable, settings } = builder;
  const { lineup, picks } = useLineup(builder);
  const doubtful = picks.filter((player) => doubtAbout(t, player)).map(shortName);

  return (
    <>
      {picks.length === 0 ? <SameAsLastTime builder={builder} /> : children}
      {doubtful.length > 0 && (
        <Text
          variant="label"
          color="$warning"
          textAlign="center"
          numberOfLines={2}
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        >
          {t("lineups.doubtful", { count: doubtful.length, names: format.list(doubtful) })}
        </Text>
      )}
      <MainAction
        label={t("lineups.save")}
        blockedBy={problemText(t, lineupProblems(lineup, pickable, settings))}
        busy={builder.isSaving}
        onPress={builder.save}
      />
    </>
  );
}
