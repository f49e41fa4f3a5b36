import type { PlayerRecord, SeasonStories } from "@fantamates/domain/contract/stories/schemas";
import { sharedRank } from "@fantamates/domain/rules/ranking";
import { Chip, EmptyState, GroupedList, Wrap, YStack } from "@fantamates/ui";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../../data/refresh";
import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { RankedRow } from "../../standings/RankedRow";

const TABLES = ["goals", "assists", "average", "trainingsAttended"] as const;

export function PlayerTables({ people }: SeasonStories): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [table, setTable] = useState<(typeof TABLES)[number]>("goals");

  const scoreOf = (player: PlayerRecord): number => player[table] ?? 0;
  const isListed = (player: PlayerRecord): boolean =>
    table === "average" ? player.average !== null : player.isPlayer && scoreOf(player) > 0;
  const listed = people.filter(isListed).sort((a, b) => scoreOf(b) - scoreOf(a));
  const scores = listed.map(scoreOf);

  function figureOf(player: PlayerRecord): string {
    if (table === "trainingsAttended") return `${player.trainingsAttended}/${player.trainingsHeld}`;
    return table === "average" ? format.average(player.average) : format.number(player[table]);
  }

  return (
    <GroupedList
      onRefresh={useRefresh()}
      above={
        <Wrap>
          {TABLES.map((name) => (
            <YStack key={name} flexGrow={1} minWidth="20%">
              <Chip
                grow
                label={t(`stories.tables.${name}.title`)}
                selected={name === table}
                onPress={() => setTable(name)}
              />
            </YStack>
          ))}
        </Wrap>
      }
      sections={[{ key: table, data: listed }]}
      keyOf={(player) => player.id}
      renderItem={(player) => (
        <RankedRow
          person={player}
          rank={sharedRank(scoreOf(player), scores)}
          value={figureOf(player)}
          detail={dotted(
            t(`common.roles.${player.role}`),
            t("standings.matches", { count: player.matchesPlayed }),
          )}
        />
      )}
      empty={
        <EmptyState
          icon={ListOrdered}
          title={t(`stories.tables.${table}.empty`)}
          message={t(
            table === "trainingsAttended" ? "stories.afterAttendance" : "stories.afterRatings",
          )}
        />
      }
    />
  );
}
