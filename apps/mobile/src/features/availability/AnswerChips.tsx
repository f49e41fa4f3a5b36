import { type Answer, ANSWERS } from "@fantamates/domain/rules/availability";
import { Chip, space, XStack } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const ANSWER_LOOKS = {
  in: { icon: Check, tone: "good" },
  out: { icon: X, tone: "bad" },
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
          {...ANSWER_LOOKS[answer]}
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
