import type { Candidate } from "@fantamates/domain/contract/callups/schemas";
import { Badge, CheckRow, Text } from "@fantamates/ui";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import RectangleVertical from "lucide-react-native/icons/rectangle-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MemberAvatar } from "../roster/MemberAvatar";
import { RoleBadge } from "../roster/RoleBadge";

interface CandidateRowProps {
  candidate: Candidate;
  value: boolean;
  onChange: (isTicked: boolean) => void;
}

export function CandidateRow({ candidate, ...tick }: CandidateRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, role, answer, reason, medicalExpired, sentOff } = candidate;

  return (
    <CheckRow
      {...tick}
      title={name}
      leading={<MemberAvatar member={candidate} />}
      subtitle={
        <>
          <RoleBadge role={role} />
          {answer ? (
            <Text variant="label" color={answer === "in" ? "$good" : "$bad"}>
              {t(`availability.theirs.${answer}`)}
            </Text>
          ) : (
            <Text variant="caption">{t("availability.groups.silent")}</Text>
          )}
          {reason ? <Text variant="caption">{reason}</Text> : null}
          {medicalExpired && (
            <Badge tone="warning" icon={HeartPulse} label={t("callups.warnings.medicalExpired")} />
          )}
          {sentOff && (
            <Badge tone="bad" icon={RectangleVertical} label={t("callups.warnings.sentOff")} />
          )}
        </>
      }
    />
  );
}
