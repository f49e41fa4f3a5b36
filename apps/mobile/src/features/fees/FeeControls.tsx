import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { owesAnything } from "@fantamates/domain/rules/fees";
import { Row, RowGroup, Text } from "@fantamates/ui";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useFormat } from "../../i18n/format";
import { FeeExemptionRow } from "./FeeExemptionRow";
import { ReminderRow } from "./ReminderRow";

export function FeeControls({
  fee,
  onEditAmount,
}: {
  fee: MemberFee;
  onEditAmount: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCurrent = fee.season.id === useMembership().team.seasonId;
  const due =
    fee.amountDue === null ? t("fees.status.not_set") : format.money(fee.amountDue, fee.currency);
  return (
    <RowGroup>
      <Row
        icon={Wallet}
        title={t("fees.amountDue")}
        trailing={<Text variant="strong">{due}</Text>}
        chevron
        onPress={onEditAmount}
      />
      {owesAnything(fee) && <ReminderRow fee={fee} />}
      {isCurrent && fee.member.active && !fee.member.isStaff && <FeeExemptionRow fee={fee} />}
    </RowGroup>
  );
}
