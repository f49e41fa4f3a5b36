import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { toCents } from "@fantamates/domain/rules/money";
import { MainAction } from "@fantamates/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export type FeeSheet = "amount" | "payment";

interface FeeActionProps {
  fee: MemberFee;
  onOpen: (sheet: FeeSheet) => void;
}

export function FeeAction({ fee, onOpen }: FeeActionProps): ReactNode {
  const { t } = useTranslation();
  const [debt] = fee.arrears;

  // A payment added here would overpay this season, and leave the debt standing.
  if (debt && toCents(fee.outstanding) === 0) {
    return (
      <MainAction
        label={t("fees.settleSeason", { season: debt.season.label })}
        onPress={() => router.push(`/manage/fees/${fee.member.id}?seasonId=${debt.season.id}`)}
      />
    );
  }
  return fee.amountDue === null ? (
    <MainAction label={t("fees.setAmount")} onPress={() => onOpen("amount")} />
  ) : (
    <MainAction icon={Plus} label={t("fees.payments.add")} onPress={() => onOpen("payment")} />
  );
}
