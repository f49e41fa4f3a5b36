import type { FeeStanding } from "@fantamates/domain/contract/fees/schemas";
import type { FeeStatus } from "@fantamates/domain/rules/fees";
import { sumByCurrency } from "@fantamates/domain/rules/money";
import { Badge, Text, type Tone } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { progressText, sumsText } from "./fee-text";

const TONES: Record<FeeStatus, Tone> = {
  paid: "good",
  partial: "warning",
  unpaid: "bad",
  not_set: "neutral",
};

export function FeeBadge({ status }: { status: FeeStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`fees.status.${status}`)} tone={TONES[status]} />;
}

export function FeeDetail({ fee, currency }: { fee: FeeStanding; currency: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="caption">{progressText({ ...fee, currency }, t, format)}</Text>
      {fee.arrears.length > 0 && (
        <Text variant="label" color="$bad">
          {t("fees.arrearsOf", { amount: sumsText(sumByCurrency(fee.arrears), format) })}
        </Text>
      )}
    </>
  );
}
