import type { EventBrief } from "@fantamates/domain/contract/events/event";
import { Button, DestructiveButton, Row, RowGroup, Section, Wrap } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../../data/team-queries";
import { useFormat } from "../../../i18n/format";
import { matchTitle } from "../../matches/match-words";

interface UnratedMatchesProps {
  matches: readonly EventBrief[];
  /** Called before another screen opens. */
  onLeave?: () => void;
}

function UnratedRow({ match, onLeave }: { match: EventBrief; onLeave?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const update = useTeamAction("updateEvent");

  function rate(): void {
    onLeave?.();
    router.push(`/match/${match.id}/ratings`);
  }

  return (
    <Row
      title={matchTitle(t, match)}
      subtitle={format.dayAndTime(match.startsAt)}
      below={
        <Wrap justifyContent="space-between">
          <Button compact variant="secondary" label={t("settings.unrated.rate")} onPress={rate} />
          <DestructiveButton
            compact
            label={t("settings.unrated.cancel")}
            busy={update.isPending}
            question={{
              title: t("settings.unrated.cancelQuestion"),
              message: t("settings.unrated.cancelWarning"),
              cancelLabel: t("settings.unrated.keep"),
            }}
            onConfirm={() => update.run({ eventId: match.id, body: { status: "cancelled" } })}
          />
        </Wrap>
      }
    />
  );
}

/** The matches that stand in the way, each with the two ways to clear it. */
export function UnratedMatches({ matches, onLeave }: UnratedMatchesProps): ReactNode {
  const { t } = useTranslation();
  if (matches.length === 0) return null;
  return (
    <Section title={t("settings.unrated.title")}>
      <RowGroup>
        {matches.map((match) => (
          <UnratedRow key={match.id} match={match} onLeave={onLeave} />
        ))}
      </RowGroup>
    </Section>
  );
}
