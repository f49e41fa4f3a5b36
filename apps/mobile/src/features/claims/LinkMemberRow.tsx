import type { Member } from "@fantamates/domain/contract/roster/member";
import { namesakesFirst } from "@fantamates/domain/rules/namesakes";
import { ChoiceSheet, Row, RowGroup } from "@fantamates/ui";
import Link from "lucide-react-native/icons/link";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { useCloseScreen } from "../../shell/navigation";
import { useLink } from "./use-link";

/** For someone who is on the roster twice: once as an admin added them, once as they joined. */
export function LinkMemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen("/manage/roster");
  const link = useLink();
  const [isChoosing, setChoosing] = useState(false);
  const members = useTeamQuery("listMembers").data?.members ?? [];
  const others = members.filter(({ hasAccount }) => hasAccount !== member.hasAccount);

  async function linkWith(otherId: string): Promise<void> {
    const other = others.find(({ id }) => id === otherId);
    if (!other) return;
    const [joiner, player] = member.hasAccount ? [member, other] : [other, member];
    if (await link.run({ joiner, player })) closeScreen();
  }

  if (!member.active || others.length === 0) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon={Link}
          title={t(member.hasAccount ? "claims.link.toPlayer" : "claims.link.toAccount")}
          subtitle={t("claims.link.hint")}
          chevron
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <ChoiceSheet
        open={isChoosing}
        title={t("claims.link.whoElse", { name: member.name })}
        options={namesakesFirst(member.name, others).map(({ id, name, role }) => ({
          value: id,
          label: name,
          hint: t(`common.roleNames.${role}`),
        }))}
        onChoose={linkWith}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
