import { Row, RowGroup, Skeleton } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { useViewedSeason } from "../../state/team-choice";
import { FeeBadge, FeeDetail } from "../fees/FeeStatus";
import { MedicalBadge, useExpiryText } from "../medical/MedicalStatus";

function PaperworkRows({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const expiryText = useExpiryText();
  const query = useTeamQuery("getPaperwork", { memberId, query: useViewedSeason().query });
  return (
    <QueryView query={query} loading={<Skeleton rows={2} />}>
      {({ fee, medical }) => (
        <RowGroup>
          <Row
            title={t("fees.seasonFee")}
            subtitle={<FeeDetail fee={fee} currency={fee.currency} />}
            trailing={<FeeBadge status={fee.status} />}
            onPress={() => router.push(`/manage/fees/${memberId}?seasonId=${fee.season.id}`)}
          />
          <Row
            title={t("medical.check")}
            subtitle={expiryText(medical)}
            trailing={<MedicalBadge medical={medical} />}
            onPress={() => router.push(`/manage/medical/${memberId}`)}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}

/** Fee and medical status, for admins and the member concerned. */
export function MemberPaperwork({ memberId }: { memberId: string }): ReactNode {
  const { member: viewer } = useMembership();
  return viewer.isAdmin || viewer.id === memberId ? <PaperworkRows memberId={memberId} /> : null;
}
