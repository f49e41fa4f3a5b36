import type { Member } from "@fantamates/domain/contract/roster/member";
import {
  Badge,
  Button,
  CONFINED_TEXT_SCALE,
  space,
  Text,
  Wrap,
  XStack,
  YStack,
} from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { MemberAvatar } from "../../roster/MemberAvatar";
import { RoleOrStaffBadge } from "../../roster/RoleOrStaffBadge";

export function ProfileHeading({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const viewer = useMembership().member;
  const isOwn = viewer.id === member.id;

  return (
    <XStack alignItems="center" gap={space.lg}>
      <MemberAvatar member={member} size={72} />
      <YStack flex={1} paddingTop={space.sm}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
        >
          {member.name}
        </Text>
        <XStack alignItems="center" gap={space.sm}>
          <Wrap flex={1} paddingVertical={space.sm}>
            <RoleOrStaffBadge member={member} />
            {member.active && !member.isStaff && (
              <Badge label={t("roster.cost", { count: member.cost })} />
            )}
            {member.isAdmin && <Badge label={t("roster.admin")} />}
            {!member.active && <Badge label={t("profile.formerMember")} />}
          </Wrap>
          {(isOwn || (viewer.isAdmin && member.active)) && (
            <Button
              variant="quiet"
              compact
              label={t("common.edit")}
              onPress={() =>
                router.push(isOwn ? "/account/profile" : `/manage/roster/${member.id}`)
              }
            />
          )}
        </XStack>
      </YStack>
    </XStack>
  );
}
