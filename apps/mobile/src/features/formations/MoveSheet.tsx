import {
  type Formation,
  movePlayer,
  POSITIONS,
  setPosition,
  swapPlayers,
} from "@fantamates/domain/rules/formation";
import { Button, Chip, Row, RowGroup, Section, Sheet, space, Wrap, XStack } from "@fantamates/ui";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MemberAvatar } from "../roster/MemberAvatar";
import { RoleBadge } from "../roster/RoleBadge";
import type { PlacedPlayer } from "./placed-players";

interface MoveSheetProps {
  player: PlacedPlayer;
  players: readonly PlacedPlayer[];
  formation: Formation;
  onChange: (formation: Formation) => void;
  onClose: () => void;
}

const SIDESTEPS = [
  { step: -1, label: "formations.moveLeft", icon: ArrowLeft },
  { step: 1, label: "formations.moveRight", icon: ArrowRight },
] as const;

const onBench = ({ position }: PlacedPlayer): boolean => position === "SUB";

/** All that dragging does, by tapping. */
export function MoveSheet({
  player,
  players,
  formation,
  onChange,
  onClose,
}: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const index = players.indexOf(player);
  const sidesteps = SIDESTEPS.filter(
    ({ step }) => !onBench(player) && players[index + step]?.position === player.position,
  );
  // The likeliest swap is between pitch and bench.
  const partners = [
    ...players.filter((other) => onBench(other) !== onBench(player)),
    ...players.filter((other) => other !== player && !onBench(other) && !onBench(player)),
  ];

  function finish(changed: Formation): void {
    onChange(changed);
    onClose();
  }

  return (
    <Sheet open title={player.name} onClose={onClose}>
      <Section title={t("formations.position")}>
        <Wrap>
          {POSITIONS.map((position) => (
            <Chip
              key={position}
              label={t(`formations.positions.${position}`)}
              selected={position === player.position}
              onPress={() => finish(setPosition(formation, player.id, position))}
            />
          ))}
        </Wrap>
        <XStack justifyContent="space-between" gap={space.md}>
          {sidesteps.map(({ step, label, icon }) => (
            <Button
              key={step}
              variant="quiet"
              compact
              icon={icon}
              label={t(label)}
              onPress={() => finish(movePlayer(formation, index, index + step))}
            />
          ))}
        </XStack>
      </Section>
      {partners.length > 0 && (
        <Section title={t("formations.swap")}>
          <RowGroup>
            {partners.map((other) => (
              <Row
                key={other.id}
                leading={<MemberAvatar member={other} />}
                title={other.name}
                subtitle={t(`formations.positions.${other.position}`)}
                trailing={<RoleBadge role={other.role} />}
                onPress={() => finish(swapPlayers(formation, player.id, other.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
