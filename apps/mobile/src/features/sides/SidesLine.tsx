import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";
import {
  Card,
  CONFINED_TEXT_SCALE,
  Icon,
  space,
  Tappable,
  Text,
  Wrap,
  XStack,
  YStack,
} from "@fantamates/ui";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";
import { RoleBadge } from "../roster/RoleBadge";
import { SIDE_NAMES, type SideName, type SidesState } from "./use-sides";

const ACROSS = {
  bibs: { to: "shirts", icon: ArrowRight },
  shirts: { to: "bibs", icon: ArrowLeft },
} as const;

interface PlayerCardProps {
  player: SidesPlayer;
  side: SideName;
  onPress: () => void;
}

function PlayerCard({ player: { name, role, form }, side, onPress }: PlayerCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { to, icon } = ACROSS[side];
  return (
    <Tappable
      label={t("sides.move", { name, side: t(`sides.${to}`) })}
      onPress={onPress}
      style={{ flexGrow: 1 }}
    >
      <Card flexGrow={1} gap={space.xs} padding={space.md} justifyContent="space-between">
        <Text variant="strong" maxFontSizeMultiplier={CONFINED_TEXT_SCALE}>
          {name}
        </Text>
        <XStack alignItems="center">
          <Wrap flex={1}>
            <RoleBadge role={role} />
            {form !== null && <Text variant="caption">{format.points(form)}</Text>}
          </Wrap>
          <Icon icon={icon} size={16} color="muted" />
        </XStack>
      </Card>
    </Tappable>
  );
}

/** The players who stand at one place in each side's list. */
export function SidesLine({
  place,
  sides,
  moveAcross,
}: { place: number } & Pick<SidesState, "sides" | "moveAcross">): ReactNode {
  return (
    <XStack gap={space.md}>
      {SIDE_NAMES.map((side) => {
        const player = sides[side][place];
        return (
          <YStack key={side} flex={1} flexBasis={0}>
            {player && (
              <PlayerCard player={player} side={side} onPress={() => moveAcross(player.id)} />
            )}
          </YStack>
        );
      })}
    </XStack>
  );
}
