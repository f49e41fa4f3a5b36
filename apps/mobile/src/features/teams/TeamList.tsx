import { Avatar, Badge, Icon, Row, RowGroup, Text } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../data/me";
import { useMembership } from "../../data/membership";
import { useUnreadElsewhere } from "../notifications/inbox";

export function TeamList({ onChoose }: { onChoose: (teamId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useMe();
  const shownId = useMembership().team.id;
  const tick = <Icon icon={Check} color="action" label={t("teams.mine.current")} />;
  const unreadElsewhere = useUnreadElsewhere();

  function newsOf(id: string): ReactNode {
    const count = unreadElsewhere.find(({ teamId }) => teamId === id)?.unread ?? 0;
    return count > 0 && <Badge tone="bad" label={t("teams.mine.unread", { count })} />;
  }

  return (
    <RowGroup>
      {memberships.map(({ team, member }) => (
        <Row
          key={team.id}
          leading={<Avatar id={team.id} name={team.name} />}
          title={team.name}
          subtitle={
            <>
              <Text variant="caption">
                {`${t("teams.format", { size: team.format })} · ${team.season}`}
              </Text>
              {member.isAdmin && <Badge label={t("roster.admin")} />}
            </>
          }
          highlight={team.id === shownId}
          trailing={team.id === shownId ? tick : newsOf(team.id)}
          onPress={() => onChoose(team.id)}
        />
      ))}
    </RowGroup>
  );
}
