import { ROLE_OF_LINE } from "@fantamates/domain/rules/formation-shapes";
import {
  Badge,
  roleTones,
  ROW_HEIGHT,
  space,
  Tappable,
  Text,
  XStack,
  YStack,
} from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MemberAvatar } from "../roster/MemberAvatar";
import type { PlacedPlayer } from "./placed-players";

/** Unlike a `Row` it never wraps, since dragging counts on rows of one height. */
export function PlayerLine({
  player,
  onPress,
}: {
  player: PlacedPlayer;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, role, position } = player;
  const positionName = t(`formations.positions.${position}`);
  return (
    <Tappable
      label={t("formations.placed", { name, position: positionName })}
      onPress={onPress}
      style={{
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        minHeight: ROW_HEIGHT,
        paddingLeft: space.lg,
        paddingVertical: space.sm,
      }}
    >
      <MemberAvatar member={player} />
      <YStack flex={1} gap={2}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <XStack alignItems="center" gap={space.sm}>
          <Badge
            label={positionName}
            tone={position === "SUB" ? "neutral" : roleTones[ROLE_OF_LINE[position]]}
          />
          {(position === "SUB" || ROLE_OF_LINE[position] !== role) && (
            <Text variant="caption" flex={1} numberOfLines={1}>
              {t(`common.roleNames.${role}`)}
            </Text>
          )}
        </XStack>
      </YStack>
    </Tappable>
  );
}
