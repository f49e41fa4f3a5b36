import type { Member } from "@fantamates/domain/contract/roster/member";
import { Avatar, Row, type RowProps, Text } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoleBadge } from "../roster/RoleBadge";

interface RosterPlayerRowProps extends Pick<RowProps, "control" | "highlight"> {
  player: Member;
}

export function RosterPlayerRow({ player, ...row }: RosterPlayerRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      leading={<Avatar id={player.id} name={player.name} />}
      title={player.name}
      subtitle={
        <>
          <RoleBadge role={player.role} />
          <Text variant="caption">{t("roster.cost", { count: player.cost })}</Text>
        </>
      }
    />
  );
}
