import { MainAction, Skeleton } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { useViewedSeason } from "../../state/team-choice";
import { FeeList } from "./FeeList";
import { SeasonButton } from "./SeasonButton";
import { TeamFeeSheet } from "./TeamFeeSheet";

export function FeesScreen(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const opensOnDebts = useLocalSearchParams<{ show?: string }>().show === "owing";
  const viewed = useViewedSeason().query.seasonId;
  // Only the current season shows every debt.
  const [seasonId, setSeasonId] = useState(opensOnDebts ? undefined : viewed);
  const [onlyOwing, setOnlyOwing] = useState(opensOnDebts);
  const [isSetting, setIsSetting] = useState(false);
  const query = useTeamQuery("listFees", { query: { seasonId } });
  const { data } = query;

  return (
    <StackScreen
      title={t("fees.title")}
      subtitle={data?.season.label}
      action={data && <SeasonButton fees={data} onChoose={setSeasonId} />}
      footer={
        data?.season.id === team.seasonId && (
          <MainAction label={t("fees.team.action")} onPress={() => setIsSetting(true)} />
        )
      }
      backTo="/manage"
      scroll={false}
    >
      <QueryView query={query} loading={<Skeleton feature />}>
        {(fees) => <FeeList fees={fees} onlyOwing={onlyOwing} onFilter={setOnlyOwing} />}
      </QueryView>
      {data && isSetting && <TeamFeeSheet fees={data} onClose={() => setIsSetting(false)} />}
    </StackScreen>
  );
}
