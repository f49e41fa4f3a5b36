import type { LeaderboardRow } from "@fantamates/domain/contract/standings/schemas";
import { EmptyState, GroupedList, Podium } from "@fantamates/ui";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServerUrl } from "../../../data/api";
import { useRefresh } from "../../../data/refresh";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { LastSeason } from "../../seasons/LastSeason";
import { RankedRow } from "../RankedRow";

interface ManagerTableProps {
  rows: LeaderboardRow[];
  below: ReactNode;
}

export function ManagerTable({ rows, below }: ManagerTableProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const serverUrl = useServerUrl();
  const hasPoints = rows.some((row) => row.matches > 0);

  const places = rows.slice(0, 3).map((row) => ({
    id: row.memberId,
    name: row.name,
    uri: serverUrl(row.avatarUrl),
    rank: row.rank,
    value: format.points(row.total),
    onPress: () => router.push(`/player/${row.memberId}`),
  }));

  return (
    <GroupedList
      onRefresh={useRefresh()}
      above={hasPoints ? <Podium places={places} /> : <LastSeason />}
      sections={[{ key: "managers", data: hasPoints ? rows : [] }]}
      keyOf={(row) => row.memberId}
      renderItem={(row) => (
        <RankedRow
          person={{ ...row, id: row.memberId }}
          rank={row.rank}
          movement={row.movement}
          value={format.points(row.total)}
          detail={dotted(
            t("standings.matches", { count: row.matches }),
            row.average !== null && t("standings.average", { points: format.average(row.average) }),
            !row.active && t("standings.left"),
          )}
        />
      )}
      empty={
        <EmptyState
          icon={Trophy}
          title={t("standings.empty.title")}
          message={t("standings.empty.message")}
          action={{ label: t("common.toMatches"), onPress: () => router.navigate("/") }}
        />
      }
      below={below}
    />
  );
}
