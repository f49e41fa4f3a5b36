import type { MedicalEntry } from "@fantamates/domain/contract/medical/schemas";
import { MEDICAL_WARNINGS } from "@fantamates/domain/rules/medical";
import { EmptyState, GroupedList, StatGrid, Text } from "@fantamates/ui";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../data/refresh";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { PersonRow } from "../desk/PersonRow";
import { MedicalBadge, useExpiryText } from "./MedicalStatus";

const GROUPS = ["urgent", "valid", "unwatched"] as const;

function groupOf({ needsCheck, status }: MedicalEntry): (typeof GROUPS)[number] {
  if (!needsCheck) return "unwatched";
  return status === "valid" ? "valid" : "urgent";
}

function WarningCounts({ members }: { members: MedicalEntry[] }): ReactNode {
  const { t } = useTranslation();
  const stats = MEDICAL_WARNINGS.map((warning) => ({
    label: t(`medical.counts.${warning}`),
    value: String(
      members.filter(({ needsCheck, status }) => needsCheck && status === warning).length,
    ),
  }));
  return <StatGrid stats={stats} />;
}

function MedicalList({ members }: { members: MedicalEntry[] }): ReactNode {
  const { t } = useTranslation();
  const expiryText = useExpiryText();
  const recordsChecks = members.some(({ needsCheck, expiresOn }) => needsCheck || expiresOn);
  const grouped = GROUPS.map((key) => ({
    key,
    title: t(`medical.groups.${key}`),
    data: members.filter((member) => groupOf(member) === key),
  }));

  return (
    <GroupedList
      sections={recordsChecks ? grouped : [{ key: "all", data: members }]}
      keyOf={({ id }) => id}
      onRefresh={useRefresh()}
      above={
        recordsChecks ? (
          <WarningCounts members={members} />
        ) : (
          <EmptyState
            icon={HeartPulse}
            title={t("medical.empty.title")}
            message={t("medical.empty.message")}
          />
        )
      }
      renderItem={(member) => (
        <PersonRow
          person={member}
          detail={<Text variant="caption">{expiryText(member)}</Text>}
          status={recordsChecks && <MedicalBadge medical={member} />}
          href={`/manage/medical/${member.id}`}
        />
      )}
    />
  );
}

export function MedicalScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTeamQuery("listMedical");
  return (
    <StackScreen title={t("medical.title")} backTo="/manage" scroll={false}>
      <QueryView query={query}>{({ members }) => <MedicalList members={members} />}</QueryView>
    </StackScreen>
  );
}
