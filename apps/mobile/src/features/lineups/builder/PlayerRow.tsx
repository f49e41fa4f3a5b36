import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import { Badge, Figure, Row, type RowProps, space, Text, XStack } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../i18n/format";
import { dotted } from "../../../i18n/phrases";
import { MemberAvatar } from "../../roster/MemberAvatar";
import { RoleBadge } from "../../roster/RoleBadge";
import { doubtAbout } from "./builder-words";

export function PlayerFacts({ player }: { player: BuilderPlayer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const doubt = doubtAbout(t, player);
  const facts = dotted(
    player.form !== null && t("lineups.form", { form: format.points(player.form) }),
    player.calledUp && !doubt && t("matches.calledUp"),
  );
  return (
    <>
      <RoleBadge role={player.role} />
      {doubt ? <Badge tone={player.isOut ? "bad" : "neutral"} label={doubt} /> : null}
      {facts ? <Text variant="caption">{facts}</Text> : null}
    </>
  );
}

interface PlayerRowProps extends Pick<RowProps, "checked" | "highlight" | "onPress" | "trailing"> {
  player: BuilderPlayer;
}

export function PlayerRow({ player, trailing, ...row }: PlayerRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leading={<MemberAvatar member={player} />}
      title={player.name}
      subtitle={<PlayerFacts player={player} />}
      trailing={
        <XStack alignItems="center" gap={space.md}>
          <Figure value={String(player.cost)} unit={t("roster.credits", { count: player.cost })} />
          {trailing}
        </XStack>
      }
      {...row}
    />
  );
}
