import { onlyNamesake } from "@fantamates/domain/rules/namesakes";
import { Banner } from "@fantamates/ui";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserSearch from "lucide-react-native/icons/user-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamAction, useTeamQuery } from "../../data/team-queries";

export function ClaimPrompt(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { data } = useTeamQuery("getOwnClaim");
  const answer = useTeamAction("setOwnClaim");

  const claimed = data?.players.find(({ id }) => id === data.claimedId);
  if (claimed) {
    return (
      <Banner
        tone="neutral"
        icon={Hourglass}
        message={t("claims.waiting", { name: claimed.name })}
        action={{ label: t("claims.prompt.change"), onPress: () => router.push("/claim") }}
      />
    );
  }
  if (!data?.worthAsking) return null;

  const namesake = onlyNamesake(member.name, data.players);
  const action = namesake
    ? {
        label: t("claims.thatsMe"),
        onPress: () => answer.run({ body: { playerId: namesake.id } }),
      }
    : { label: t("claims.prompt.find"), onPress: () => router.push("/claim") };
  return (
    <Banner
      icon={UserSearch}
      title={t("claims.title")}
      message={
        namesake ? t("claims.prompt.namesake", { name: namesake.name }) : t("claims.prompt.anyone")
      }
      action={action}
      onDismiss={() => answer.run({ body: { playerId: null } })}
    />
  );
}
