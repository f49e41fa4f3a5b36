import type { Answer } from "@fantamates/domain/rules/availability";
import { space, Wrap, YStack } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useMembership } from "../../data/membership";
import { AnswerChips } from "./AnswerChips";
import { UnsentBadge } from "./UnsentBadge";
import { type AskedEvent, useAnswer, useIsOpenToAnswers } from "./use-answer";

interface AvailabilityButtonsProps {
  event: AskedEvent & { answer: Answer | null };
  /** For the end of a row, which then says by itself what is not sent yet. */
  compact?: boolean;
}

/** One's own In or Out, for as long as the event takes answers. */
export function AvailabilityButtons({ event, compact }: AvailabilityButtonsProps): ReactNode {
  const { member } = useMembership();
  const own = useAnswer(event, { id: member.id, answer: event.answer });
  if (!useIsOpenToAnswers(event)) return null;

  return (
    <YStack gap={space.sm}>
      <AnswerChips
        subject={own.eventName}
        value={own.answer}
        compact={compact}
        // Sending the same answer again would wipe its reason.
        onPress={(answer) => answer !== own.answer && own.send({ answer })}
      />
      {own.isUnsent && !compact && (
        <Wrap>
          <UnsentBadge />
        </Wrap>
      )}
    </YStack>
  );
}
