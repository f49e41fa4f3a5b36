import { type PricedPlayer, slotGroups } from "@fantamates/domain/rules/lineup";
import {
  Badge,
  GroupedList,
  MainAction,
  Segmented,
  space,
  Text,
  Wrap,
  XStack,
  YStack,
} from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { MemberAvatar } from "./MemberAvatar";
import { NoPlayers } from "./NoPlayers";
import { usePlayerEdits } from "./player-edits";
import { useRoleOptions } from "./role-options";

function RoleTally({ pickable }: { pickable: readonly PricedPlayer[] }): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  if (team.houseRules.anyRole) return <Text variant="caption">{t("roster.roles.anyRole")}</Text>;
  return (
    <Wrap aria-live="polite">
      {slotGroups(pickable, team).map(({ role, slots, players }) => {
        if (!role) return null;
        const tally = { role: t(`common.roles.${role}`), have: players.length, needed: slots };
        return players.length >= slots ? (
          <Badge key={role} tone="good" icon={Check} label={t("roster.roles.enough", tally)} />
        ) : (
          <Badge key={role} tone="warning" label={t("roster.roles.short", tally)} />
        );
      })}
    </Wrap>
  );
}

export function RolesScreen(): ReactNode {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const query = useTeamQuery("listMembers");
  const pickable = query.data?.members.filter((member) => !member.isStaff) ?? [];
  const { players, edit, save, isSaving } = usePlayerEdits(pickable, "role");
  const hasPlayers = players.length > 0;

  return (
    <StackScreen
      title={t("roster.roles.title")}
      subtitle={t("setup.steps.roles.hint")}
      backTo="/manage"
      scroll={false}
      top={hasPlayers && <RoleTally pickable={players} />}
      footer={
        hasPlayers && <MainAction label={t("roster.roles.save")} onPress={save} busy={isSaving} />
      }
    >
      <QueryView query={query}>
        {() => (
          <GroupedList
            sections={[{ key: "players", data: players }]}
            keyOf={(player) => player.id}
            empty={<NoPlayers />}
            renderItem={(player) => (
              <YStack gap={space.sm} paddingHorizontal={space.lg} paddingVertical={space.md}>
                <XStack alignItems="center" gap={space.sm}>
                  <MemberAvatar member={player} size={26} />
                  <Text variant="strong">{player.name}</Text>
                </XStack>
                <Segmented
                  label={player.name}
                  options={roleOptions}
                  value={player.role}
                  onChange={(role) => edit({ [player.id]: role })}
                />
              </YStack>
            )}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
