import { Banner } from "@fantamates/ui";
import { router } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";

/** Until an admin answers, each of these people can be picked and called up twice. */
export function ClaimsWaiting(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMembership().member;
  const count = useTeamQuery("listClaims", {}, { enabled: isAdmin }).data?.claims.length;
  if (!count) return null;
  return (
    <Banner
      tone="warning"
      icon={UserCheck}
      title={t("desk.todo.claims", { count })}
      message={t("desk.todo.claimsDetail")}
      action={{ label: t("desk.todo.claimsAction"), onPress: () => router.push("/manage/claims") }}
    />
  );
}
