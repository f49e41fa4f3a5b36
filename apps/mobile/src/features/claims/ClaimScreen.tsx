import type { Reply } from "@fantamates/domain/contract/calls";
import type { Member } from "@fantamates/domain/contract/roster/member";
import { Banner, Button, EmptyState, GroupedList, Text } from "@fantamates/ui";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamQuery } from "../../data/team-queries";
import { goBack, useCloseScreen } from "../../shell/navigation";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { RosterPlayerRow } from "./RosterPlayerRow";

function UnclaimedPlayers({ players, claimedId }: Reply<"getOwnClaim">): ReactNode {
  const { t } = useTranslation();
  const answer = useTeamAction("setOwnClaim");
  const closeScreen = useCloseScreen();
  const claimed = players.find(({ id }) => id === claimedId);

  async function claim(playerId: string | null): Promise<void> {
    if ((await answer.run({ body: { playerId } })) && playerId) closeScreen();
  }

  function row(player: Member): ReactNode {
    const isClaimed = player.id === claimedId;
    const label = t(isClaimed ? "claims.withdraw" : "claims.thatsMe");
    return (
      <RosterPlayerRow
        player={player}
        highlight={isClaimed}
        control={
          <Button
            variant="secondary"
            compact
            label={label}
            accessibilityLabel={`${label}: ${player.name}`}
            onPress={() => claim(isClaimed ? null : player.id)}
          />
        }
      />
    );
  }

  const note = claimed ? (
    <Banner
      icon={Hourglass}
      message={`${t("claims.waiting", { name: claimed.name })} ${t("claims.meanwhile")}`}
    />
  ) : (
    <Text color="$muted">{t("claims.intro")}</Text>
  );
  return (
    <GroupedList
      above={players.length > 0 && note}
      sections={[{ key: "players", data: players }]}
      keyOf={({ id }) => id}
      renderItem={row}
      empty={
        <EmptyState
          icon={UserCheck}
          title={t("claims.nobody.title")}
          message={t("claims.nobody.message")}
          action={{ label: t("common.goBack"), onPress: () => goBack() }}
        />
      }
    />
  );
}

export function ClaimScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const query = useTeamQuery("getOwnClaim");
  const answer = useTeamAction("setOwnClaim");

  async function answerNobody(): Promise<void> {
    if (await answer.run({ body: { playerId: null } })) closeScreen();
  }

  const footer = query.data?.claimedId ? (
    <Button label={t("common.done")} onPress={() => goBack()} />
  ) : (
    <Button
      variant="secondary"
      label={t("claims.noneOfThem")}
      onPress={answerNobody}
      busy={answer.isPending}
    />
  );
  return (
    <StackScreen
      title={t("claims.title")}
      scroll={false}
      footer={query.data?.players.length ? footer : null}
    >
      <QueryView query={query}>{(claim) => <UnclaimedPlayers {...claim} />}</QueryView>
    </StackScreen>
  );
}
