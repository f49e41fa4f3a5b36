import type { Member } from "@fantamates/domain/contract/roster/member";
import { Row, RowGroup } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MemberAvatar } from "../MemberAvatar";
import { MemberBadges } from "../MemberBadges";

export function ProfileLink({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        leading={<MemberAvatar member={member} />}
        title={t("roster.profile")}
        subtitle={<MemberBadges member={member} />}
        chevron
        onPress={() => router.push(`/player/${member.id}`)}
      />
    </RowGroup>
  );
}
