import type { MatchResult } from "@fantamates/domain/contract/matches/match";
import { Button, Card, IconButton, space, XStack } from "@fantamates/ui";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWatchedPart } from "../../state/watchable";
import { Counter } from "./Counter";
import type { RatingsEntry } from "./use-ratings-entry";

export function ResultCard({ entry }: { entry: RatingsEntry }): ReactNode {
  const { t } = useTranslation();
  const result = useWatchedPart(entry.draft, (draft) => draft.result);
  const hasOpponent = !!entry.sheet.match.opponent;
  const setResult = (next: MatchResult | null): void =>
    entry.edit((draft) => ({ ...draft, result: next }));

  if (!result) {
    return (
      <Button
        variant="secondary"
        compact
        icon={Plus}
        label={t("ratings.result.add")}
        onPress={() => setResult({ goalsFor: 0, goalsAgainst: 0 })}
      />
    );
  }
  return (
    <Card
      role="group"
      aria-label={t("ratings.result.title")}
      paddingTop={space.md}
      paddingRight={0}
    >
      <XStack alignItems="flex-end" gap={space.sm}>
        {(["goalsFor", "goalsAgainst"] as const).map((side) => (
          <Counter
            key={side}
            label={t(hasOpponent ? `ratings.result.${side}` : `ratings.result.sides.${side}`)}
            value={result[side]}
            onChange={(goals) => setResult({ ...result, [side]: goals })}
          />
        ))}
        <IconButton
          icon={X}
          size={18}
          label={t("ratings.result.remove")}
          onPress={() => setResult(null)}
        />
      </XStack>
    </Card>
  );
}
