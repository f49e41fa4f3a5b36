import type { MedicalStanding } from "@fantamates/domain/contract/medical/schemas";
import type { MedicalStatus } from "@fantamates/domain/rules/medical";
import { Badge, type Tone } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

const TONES: Record<MedicalStatus, Tone> = {
  valid: "good",
  expiring: "warning",
  expired: "bad",
  missing: "info",
};

export function MedicalBadge({
  medical: { status, needsCheck },
}: {
  medical: MedicalStanding;
}): ReactNode {
  const { t } = useTranslation();
  const tone = needsCheck || status === "valid" ? TONES[status] : "neutral";
  return <Badge label={t(`medical.status.${status}`)} tone={tone} />;
}

export function useExpiryText(): (medical: MedicalStanding) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ status, expiresOn }) => {
    if (expiresOn === null) return t("medical.none");
    const date = format.calendarDate(expiresOn);
    return t(status === "expired" ? "medical.expiredOn" : "medical.expires", { date });
  };
}
