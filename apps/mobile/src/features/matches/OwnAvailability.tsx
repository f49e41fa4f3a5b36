import type { MatchSummary } from "@fantamates/domain/contract/matches/schemas";
import { Button, Section } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AvailabilityButtons } from "../availability/AvailabilityButtons";

export function OwnAvailability({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const openAnswers = (): void => router.push(`/event/${match.id}/answers`);
  return (
    <Section
      title={t("matches.areYouIn")}
      action={
        <Button variant="quiet" compact label={t("matches.seeAnswers")} onPress={openAnswers} />
      }
    >
      <AvailabilityButtons event={match} />
    </Section>
  );
}
