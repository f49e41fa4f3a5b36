import type { PendingClaim } from "@fantamates/domain/contract/claims/schemas";
import { plainClaims } from "@fantamates/domain/rules/namesakes";
import { Button, EmptyState, Row, RowGroup, space, Text, XStack } from "@fantamates/ui";
import { router } from "expo-router";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { MemberAvatar } from "../roster/MemberAvatar";
import { ConfirmPlainClaims } from "./ConfirmPlainClaims";
import { RosterPlayerRow } from "./RosterPlayerRow";
import { useLink } from "./use-link";

function ClaimCard({ joiner, player, suggested }: PendingClaim): ReactNode {
  const { t } = useTranslation();
  const link = useLink();
  const decline = useTeamAction("declineClaim");
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${joiner.name}` });

  return (
    <RowGroup>
      <Row
        leading={<MemberAvatar member={joiner} />}
        title={joiner.name}
        subtitle={t(suggested ? "claims.pending.mayBe" : "claims.pending.saysTheyAre")}
      />
      <RosterPlayerRow player={player} />
      <XStack gap={space.md} padding={space.lg}>
        <Button
          grow
          variant="secondary"
          {...named(t("claims.pending.decline"))}
          onPress={() => decline.run({ memberId: joiner.id })}
          busy={decline.isPending}
        />
        <Button
          grow
          {...named(t("claims.pending.confirm"))}
          onPress={() => link.run({ joiner, player })}
          busy={link.isPending}
        />
      </XStack>
    </RowGroup>
  );
}

export function PendingClaimsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTeamQuery("listClaims");
  const plain = plainClaims(query.data?.claims ?? []);
  return (
    <StackScreen
      title={t("claims.pending.title")}
      backTo="/manage"
      onRefresh={query.refetch}
      footer={plain.length > 1 && <ConfirmPlainClaims claims={plain} />}
    >
      <QueryView query={query}>
        {({ claims }) =>
          claims.length > 0 ? (
            <>
              <Text color="$muted">{t("claims.pending.intro")}</Text>
              {[...claims.filter((claim) => !plain.includes(claim)), ...plain].map((claim) => (
                <ClaimCard key={claim.joiner.id} {...claim} />
              ))}
            </>
          ) : (
            <EmptyState
              icon={UserCheck}
              title={t("claims.pending.none")}
              message={t("claims.pending.noneHint")}
              action={{
                label: t("claims.pending.toRoster"),
                onPress: () => router.push("/manage/roster"),
              }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
