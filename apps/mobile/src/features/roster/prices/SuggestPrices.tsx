import type { ListedPlayer } from "@fantamates/domain/contract/roster/schemas";
import type { Costs } from "@fantamates/domain/rules/lineup";
import { STARS, suggestLatePrices, suggestPrices } from "@fantamates/domain/rules/suggest-prices";
import { Button, GroupedList, MainAction, Sheet, Text } from "@fantamates/ui";
import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { StarsRow } from "./StarsRow";

interface SuggestPricesProps {
  players: readonly ListedPlayer[];
  onSuggest: (costs: Costs) => void;
}

/** Goes by fantasy averages, and asks for stars for whoever has not played yet. */
export function SuggestPrices({ players, onSuggest }: SuggestPricesProps): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const [stars, setStars] = useState<Record<string, number>>({});
  const [isAsking, setAsking] = useState(false);
  const unproven = players.filter((player) => player.average === null && !player.costLocked);

  function suggest(): void {
    setAsking(false);
    const starred = players.map((player) => ({ ...player, stars: stars[player.id] }));
    const isUnderWay = players.some((player) => player.costLocked);
    onSuggest(isUnderWay ? suggestLatePrices(starred) : suggestPrices(starred, team));
  }

  // Prices are fitted to whole lineups, so there is nothing to suggest until one can be filled.
  if (players.length < team.lineupSize) {
    const addPlayers = (): void => router.push("/manage/roster/add");
    return <Button variant="secondary" label={t("roster.add.title")} onPress={addPlayers} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Sparkles}
        label={t("roster.prices.suggest")}
        onPress={unproven.length > 0 ? () => setAsking(true) : suggest}
      />
      <Sheet
        open={isAsking}
        title={t("roster.stars.title")}
        onClose={() => setAsking(false)}
        scroll={false}
        footer={<MainAction label={t("roster.stars.action")} onPress={suggest} />}
      >
        <GroupedList
          above={<Text variant="caption">{t("roster.stars.hint")}</Text>}
          sections={[{ key: "unproven", data: unproven }]}
          keyOf={(player) => player.id}
          renderItem={({ id, name }) => (
            <StarsRow
              name={name}
              stars={stars[id] ?? STARS.unrated}
              onChange={(count) => setStars((earlier) => ({ ...earlier, [id]: count }))}
            />
          )}
        />
      </Sheet>
    </>
  );
}
