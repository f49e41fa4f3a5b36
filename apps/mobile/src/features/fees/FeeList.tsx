import type { TeamFees } from "@fantamates/domain/contract/fees/schemas";
import { owesAnything } from "@fantamates/domain/rules/fees";
import { toCents } from "@fantamates/domain/rules/money";
import { EmptyState, GroupedList, Segmented } from "@fantamates/ui";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../data/refresh";
import { PersonRow } from "../desk/PersonRow";
import { BalanceCard } from "./BalanceCard";
import { FeeBadge, FeeDetail } from "./FeeStatus";

interface FeeListProps {
  fees: TeamFees;
  onlyOwing: boolean;
  onFilter: (onlyOwing: boolean) => void;
}

function Totals({ fees, onlyOwing, onFilter }: FeeListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <BalanceCard
        currency={fees.currency}
        figures={[
          { label: t("fees.collected"), amount: fees.collected },
          { label: t("fees.outstanding"), amount: fees.outstanding },
        ]}
        arrears={fees.members.flatMap((member) => member.arrears)}
      />
      <Segmented
        label={t("fees.filter.label")}
        options={[
          { value: "all", label: t("fees.filter.all") },
          {
            value: "owing",
            label: t("fees.filter.owing", { debtors: fees.members.filter(owesAnything).length }),
          },
        ]}
        value={onlyOwing ? "owing" : "all"}
        onChange={(shown) => onFilter(shown === "owing")}
      />
    </>
  );
}

export function FeeList(props: FeeListProps): ReactNode {
  const { t } = useTranslation();
  const { members, currency, season, collected } = props.fees;
  const hasFees =
    toCents(collected) > 0 || members.some((fee) => fee.amountDue !== null || owesAnything(fee));

  return (
    <GroupedList
      sections={[
        {
          key: "members",
          data: hasFees && props.onlyOwing ? members.filter(owesAnything) : members,
        },
      ]}
      keyOf={({ id }) => id}
      onRefresh={useRefresh()}
      above={
        hasFees ? (
          <Totals {...props} />
        ) : (
          <EmptyState
            icon={Wallet}
            title={t("fees.empty.title")}
            message={t("fees.empty.message")}
          />
        )
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t("fees.settled.title")}
          message={t("fees.settled.message")}
        />
      }
      renderItem={(member) => (
        <PersonRow
          person={member}
          detail={<FeeDetail fee={member} currency={currency} />}
          status={hasFees && <FeeBadge status={member.status} />}
          href={`/manage/fees/${member.id}?seasonId=${season.id}`}
        />
      )}
    />
  );
}
