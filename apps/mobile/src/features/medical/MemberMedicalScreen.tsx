import type { MemberMedical } from "@fantamates/domain/contract/medical/schemas";
import { daysBetween } from "@fantamates/domain/rules/calendar-dates";
import { FeatureCard, MainAction, RowGroup, Skeleton, SwitchRow, Text, Wrap } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import CircleOff from "lucide-react-native/icons/circle-off";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useRefresh } from "../../data/refresh";
import { useTeamAction, useTeamQuery } from "../../data/team-queries";
import { useToday } from "../../data/today";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { CheckHistory } from "./CheckHistory";
import { CheckSheet } from "./CheckSheet";
import { MedicalBadge, useExpiryText } from "./MedicalStatus";

function Validity({ medical }: { medical: MemberMedical }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const expiryText = useExpiryText();
  const count = daysBetween(today, medical.expiresOn ?? today);
  return (
    <FeatureCard>
      <Text variant="title" color="$onNavy">
        {expiryText(medical)}
      </Text>
      <Wrap>
        <MedicalBadge medical={medical} />
        {medical.status === "expiring" && count >= 0 && (
          <Text color="$onNavy">
            {count === 0 ? t("medical.expiresToday") : t("medical.daysLeft", { count })}
          </Text>
        )}
      </Wrap>
    </FeatureCard>
  );
}

function Exemption({ medical: { member, exempt } }: { medical: MemberMedical }): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useTeamAction("setExemptions");
  if (member.isStaff || !member.active) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon={CircleOff}
        title={t("medical.exempt.title")}
        subtitle={t("medical.exempt.hint")}
        value={exempt}
        disabled={isPending}
        onChange={(medical) => run({ memberId: member.id, body: { medical } })}
      />
    </RowGroup>
  );
}

/** Admins keep the record here; the member concerned only reads it. */
export function MemberMedicalScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, id: viewerId } = useMembership().member;
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const query = useTeamQuery("getMedical", { memberId });
  const [isAdding, setIsAdding] = useState(false);
  const { data } = query;

  return (
    <StackScreen
      title={data?.member.name ?? t("medical.check")}
      subtitle={data && t("medical.check")}
      footer={
        data &&
        isAdmin && (
          <MainAction icon={Plus} label={t("medical.add")} onPress={() => setIsAdding(true)} />
        )
      }
      backTo={isAdmin ? "/manage/medical" : "/profile"}
      onRefresh={useRefresh()}
    >
      <QueryView query={query} loading={<Skeleton feature rows={2} />}>
        {(medical) => (
          <>
            <Validity medical={medical} />
            {isAdmin && <Exemption medical={medical} />}
            <CheckHistory medical={medical} />
            <Text variant="caption">
              {memberId === viewerId
                ? t("medical.ownPrivacy")
                : t("medical.privacy", { name: medical.member.name })}
            </Text>
          </>
        )}
      </QueryView>
      {isAdding && <CheckSheet memberId={memberId} onClose={() => setIsAdding(false)} />}
    </StackScreen>
  );
}
