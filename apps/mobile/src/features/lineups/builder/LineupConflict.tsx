import type { Lineup } from "@fantamates/domain/rules/lineup";
import { Banner, Button, Section } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LineupSummary } from "../LineupSummary";
import { BuilderFrame } from "./BuilderFrame";
import type { Builder } from "./use-builder";
import { useLineup } from "./use-lineup";

export function LineupConflict({ builder, rival }: { builder: Builder; rival: Lineup }): ReactNode {
  const { t } = useTranslation();
  const { match, players, settings } = builder;
  const { lineup } = useLineup(builder);
  return (
    <BuilderFrame
      match={match}
      footer={
        <>
          <Button
            label={t("lineups.conflict.keepHere")}
            busy={builder.isSaving}
            onPress={builder.save}
          />
          <Button
            variant="secondary"
            label={t("lineups.conflict.keepThere")}
            onPress={builder.discardChanges}
          />
        </>
      }
    >
      <Banner
        tone="warning"
        title={t("lineups.conflict.title")}
        message={t("lineups.conflict.message")}
      />
      <Section title={t("lineups.conflict.here")}>
        <LineupSummary lineup={lineup} people={players} modifiers={settings.modifiers} />
      </Section>
      <Section title={t("lineups.conflict.there")}>
        <LineupSummary lineup={rival} people={players} modifiers={settings.modifiers} />
      </Section>
    </BuilderFrame>
  );
}
