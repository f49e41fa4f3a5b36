import { type SetupStep, setupSteps } from "@fantamates/domain/rules/team-setup";
import {
  Icon,
  ProgressBar,
  Row,
  RowGroup,
  space,
  SwitchRow,
  Text,
  XStack,
  YStack,
} from "@fantamates/ui";
import { router } from "expo-router";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Shirt from "lucide-react-native/icons/shirt";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamAction, useTeamQuery } from "../../../data/team-queries";
import { useObstacleText } from "./obstacle-text";
import { PresetRow } from "./PresetRow";

const SCREENS: Record<SetupStep["name"], string> = {
  players: "/manage/roster/add",
  roles: "/manage/roles",
  prices: "/manage/prices",
  match: "/event/new?type=match",
};

function StepRow({ step, isNext }: { step: SetupStep; isNext: boolean }): ReactNode {
  const { t } = useTranslation();
  const obstacleText = useObstacleText();
  const { name, done, obstacles } = step;
  const advice = obstacles.length > 0 ? obstacleText(obstacles) : t(`setup.steps.${name}.hint`);
  return (
    <Row
      leading={
        done ? (
          <Icon icon={CircleCheck} color="action" label={t("common.done")} />
        ) : (
          <Icon icon={Circle} color="muted" />
        )
      }
      title={t(`setup.steps.${name}.title`)}
      subtitle={!done && advice}
      highlight={isNext}
      chevron
      onPress={() => router.push(SCREENS[name])}
    />
  );
}

function Progress({ done, total }: { done: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const progress = t("setup.progress", { done, total });
  return (
    <YStack padding={space.lg} gap={space.sm}>
      <XStack alignItems="center" justifyContent="space-between" gap={space.md}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t("setup.title")}
        </Text>
        <Text variant="caption">{progress}</Text>
      </XStack>
      <ProgressBar label={progress} value={done} max={total} />
    </YStack>
  );
}

function InviteRow({ isLastStep = false }: { isLastStep?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { inviteCode } = useMembership().team;
  return (
    <Row
      icon={UserPlus}
      title={t("invites.title")}
      subtitle={isLastStep && t("setup.nobodyJoined")}
      highlight={isLastStep}
      trailing={
        <Text variant="strong" letterSpacing={1}>
          {inviteCode}
        </Text>
      }
      chevron
      onPress={() => router.push("/manage/invite")}
    />
  );
}

function PlaysTooRow(): ReactNode {
  const { t } = useTranslation();
  const { id: memberId, isStaff } = useMembership().member;
  const update = useTeamAction("updateMember");
  return (
    <SwitchRow
      icon={Shirt}
      title={t("setup.playsToo.title")}
      subtitle={t("setup.playsToo.hint")}
      value={!isStaff}
      disabled={update.isPending}
      onChange={(plays) => update.run({ memberId, body: { isStaff: !plays } })}
    />
  );
}

/** Leads an admin to a playable game, and comes back whenever no valid lineup exists. */
export function GetReadyCard({ whenReady }: { whenReady?: ReactNode }): ReactNode {
  const { team, member } = useMembership();
  const { data: setup } = useTeamQuery("getTeamSetup", {}, { enabled: member.isAdmin });
  const steps = setup ? setupSteps(setup, team) : [];
  const open = steps.filter((step) => !step.done);
  const isUnderWay = team.settingsLocked;
  if (open.length === 0) {
    if (isUnderWay || setup?.hasTeammates !== false) return whenReady;
    return (
      <RowGroup>
        <InviteRow isLastStep />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      <Progress done={steps.length - open.length} total={steps.length} />
      {(isUnderWay ? open : steps).map((step) => (
        <StepRow key={step.name} step={step} isNext={step === open[0]} />
      ))}
      {!isUnderWay && <PresetRow />}
      {!isUnderWay && <PlaysTooRow />}
      {!isUnderWay && <InviteRow />}
    </RowGroup>
  );
}
