import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { toCents } from "@fantamates/domain/rules/money";
import { SwitchRow, useConfirm } from "@fantamates/ui";
import CircleOff from "lucide-react-native/icons/circle-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";

export function FeeExemptionRow({ fee }: { fee: MemberFee }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const exempt = useTeamAction("setExemptions");
  const setFee = useTeamAction("setFee");
  const memberId = fee.member.id;

  async function offerToWaive(): Promise<void> {
    const isWaived = await confirm({
      title: t("fees.exempt.waive", { amount: format.money(fee.outstanding, fee.currency) }),
      confirmLabel: t("fees.exempt.drop"),
      cancelLabel: t("fees.exempt.keep"),
    });
    const amountDue = fee.status === "partial" ? fee.amountPaid : null;
    if (isWaived)
      await setFee.run({ memberId, query: { seasonId: fee.season.id }, body: { amountDue } });
  }

  async function change(fees: boolean): Promise<void> {
    const isSaved = await exempt.run({ memberId, body: { fees } });
    if (isSaved && fees && toCents(fee.outstanding) > 0) await offerToWaive();
  }

  return (
    <SwitchRow
      icon={CircleOff}
      title={t("fees.exempt.title")}
      subtitle={t("fees.exempt.hint")}
      value={fee.exempt}
      disabled={exempt.isPending}
      onChange={change}
    />
  );
}
