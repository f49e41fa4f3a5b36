import type { Performance } from "@fantamates/domain/rules/player-score";
import type { Scoring } from "@fantamates/domain/rules/settings";
import { Chip, space, Wrap, XStack } from "@fantamates/ui";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Counter } from "./Counter";

interface MatchEventsProps {
  performance: Performance;
  scoring: Scoring;
  onChange: (change: Partial<Performance>) => void;
}

const COUNTERS = ["goals", "assists", "ownGoals", "penaltiesSaved", "penaltiesMissed"] as const;
const CARDS = [
  { card: "yellow", tone: "warning" },
  { card: "red", tone: "bad" },
] as const;

function isAskedFor(counter: (typeof COUNTERS)[number], scoring: Scoring): boolean {
  if (counter === "penaltiesSaved") return scoring.penaltySaved !== 0;
  return counter !== "penaltiesMissed" || scoring.penaltyMissed !== 0;
}

export function MatchEvents({ performance, scoring, onChange }: MatchEventsProps): ReactNode {
  const { t } = useTranslation();
  const { played } = performance;
  return (
    <>
      <Wrap alignItems="stretch">
        {COUNTERS.filter((counter) => isAskedFor(counter, scoring)).map((counter) => (
          <Counter
            key={counter}
            label={t(`ratings.counters.${counter}`)}
            value={performance[counter]}
            onChange={(count) => onChange({ played: true, [counter]: count })}
          />
        ))}
      </Wrap>
      <XStack gap={space.sm}>
        {CARDS.map(({ card, tone }) => (
          <Chip
            key={card}
            grow
            icon={RectangleVertical}
            tone={tone}
            label={t(`ratings.cards.${card}`)}
            selected={performance[card]}
            onPress={() => onChange({ played: true, [card]: !performance[card] })}
          />
        ))}
        <Chip
          grow
          tone="neutral"
          label={t("ratings.didNotPlay")}
          selected={!played}
          onPress={() => onChange({ played: !played })}
        />
      </XStack>
    </>
  );
}
