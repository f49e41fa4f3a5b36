import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { Skeleton, Text, Wrap } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useRefresh } from "../../data/refresh";
import { useTeamQuery } from "../../data/team-queries";
import { useFormat } from "../../i18n/format";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { AmountDueSheet } from "./AmountDueSheet";
import { Arrears } from "./Arrears";
import { BalanceCard } from "./BalanceCard";
import { progressText } from "./fee-text";
import { FeeAction, type FeeSheet } from "./FeeAction";
import { FeeControls } from "./FeeControls";
import { FeeBadge } from "./FeeStatus";
import { Payments } from "./Payments";
import { PaymentSheet } from "./PaymentSheet";

function Balance({ fee }: { fee: MemberFee }): ReactNode {
  const { t } = useTranslation();
  return (
    <BalanceCard
      currency={fee.currency}
      arrears={fee.arrears}
      figures={[
        { label: t("fees.toPay"), amount: fee.outstanding },
        { label: t("fees.paid"), amount: fee.amountPaid },
      ]}
    >
      <Wrap>
        <FeeBadge status={fee.status} />
        <Text color="$onNavy">{progressText(fee, t, useFormat())}</Text>
      </Wrap>
    </BalanceCard>
  );
}

/** Admins keep the record here; the member concerned only reads it. */
export function MemberFeeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMembership().member;
  const { memberId, seasonId } = useLocalSearchParams<{ memberId: string; seasonId?: string }>();
  const query = useTeamQuery("getFee", { memberId, query: { seasonId } });
  const [sheet, setSheet] = useState<FeeSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const { data } = query;

  return (
    <StackScreen
      title={data?.member.name ?? t("fees.seasonFee")}
      subtitle={data && t("fees.ofSeason", { season: data.season.label })}
      footer={data && isAdmin && <FeeAction fee={data} onOpen={setSheet} />}
      backTo={isAdmin ? "/manage/fees" : "/profile"}
      onRefresh={useRefresh()}
    >
      <QueryView query={query} loading={<Skeleton feature rows={2} />}>
        {(fee) => (
          <>
            <Balance fee={fee} />
            {isAdmin && <FeeControls fee={fee} onEditAmount={() => setSheet("amount")} />}
            <Arrears fee={fee} />
            <Payments fee={fee} />
            {sheet === "amount" && <AmountDueSheet fee={fee} onClose={closeSheet} />}
            {sheet === "payment" && <PaymentSheet fee={fee} onClose={closeSheet} />}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
