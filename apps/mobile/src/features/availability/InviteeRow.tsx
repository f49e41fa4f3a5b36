import type { Invitee } from "@fantamates/domain/contract/events/schemas";
import { Row, Text } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useMembership } from "../../data/membership";
import { useErrorText } from "../../i18n/error-text";
import { MemberAvatar } from "../roster/MemberAvatar";
import { RoleOrStaffBadge } from "../roster/RoleOrStaffBadge";
import { AnswerChips } from "./AnswerChips";
import { UnsentBadge } from "./UnsentBadge";
import { type AskedEvent, useAnswer } from "./use-answer";

interface InviteeRowProps {
  event: AskedEvent;
  invitee: Invitee;
  canAnswer: boolean;
}

export function InviteeRow({ event, invitee, canAnswer }: InviteeRowProps): ReactNode {
  const { member } = useMembership();
  const errorText = useErrorText();
  const { answer, send, isUnsent, refusal } = useAnswer(event, invitee);
  const { id, name, reason } = invitee;

  return (
    <Row
      title={name}
      highlight={id === member.id}
      leading={<MemberAvatar member={invitee} />}
      subtitle={
        <>
          <RoleOrStaffBadge member={invitee} />
          {isUnsent && <UnsentBadge />}
          {reason ? <Text variant="caption">{reason}</Text> : null}
          {refusal && (
            <Text variant="label" color="$bad" role="alert">
              {errorText(refusal)}
            </Text>
          )}
        </>
      }
      control={
        canAnswer && (
          <AnswerChips
            compact
            subject={name}
            value={answer}
            onPress={(pressed) => send({ answer: pressed === answer ? null : pressed })}
          />
        )
      }
    />
  );
}
