import { type Answer, ANSWERS } from "@fantamates/domain/rules/availability";
import { Chip, space, XStack } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

// The chosen one has an icon of its own, so that colour alone does not tell.
const LOOKS = {
  in: { icon: Check, chosenIcon: CircleCheck, tone: "good" },
  out: { icon: X, chosenIcon: CircleX, tone: "bad" },
} as const;

interface AnswerChipsProps {
  /** Whose answer it is, or to what. */
  subject: string;
  value: Answer | null;
  onPress: (answer: Answer) => unknown;
  /** Icons alone, for the end of a row. */
  compact?: boolean;
}

export function AnswerChips({ subject, value, onPress, compact }: AnswerChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack gap={compact ? space.xs : space.sm}>
      {ANSWERS.map((answer) => (
        <Chip
          key={answer}
          icon={answer === value ? LOOKS[answer].chosenIcon : LOOKS[answer].icon}
          tone={LOOKS[answer].tone}
          label={t(`availability.mine.${answer}`)}
          accessibilityLabel={`${t(`availability.mine.${answer}`)}: ${subject}`}
          selected={answer === value}
          iconOnly={compact}
          grow={!compact}
          onPress={() => onPress(answer)}
        />
      ))}
    </XStack>
  );
}
