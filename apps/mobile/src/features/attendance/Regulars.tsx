import type { SeasonAttendance } from "@fantamates/domain/contract/attendance/schemas";
import { Figure, GroupedList, ProgressBar, Row, space, StatGrid, YStack } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRefresh } from "../../data/refresh";
import { useFormat } from "../../i18n/format";
import { PersonTag } from "../desk/PersonTag";
import { MemberAvatar } from "../roster/MemberAvatar";

function Turnout({ trainings }: Pick<SeasonAttendance, "trainings">): ReactNode {
  const { t } = useTranslation();
  const recorded = trainings.filter((training) => training.recorded > 0);
  const present = recorded.reduce((sum, training) => sum + training.present, 0);
  const average = useFormat().points(recorded.length > 0 ? present / recorded.length : null);
  return (
    <StatGrid
      columns={2}
      stats={[
        { label: t("attendance.season.held"), value: String(trainings.length) },
        { label: t("attendance.season.turnout"), value: average },
      ]}
    />
  );
}

/** Who comes to training, the most regular first. */
export function Regulars({ members, trainings }: SeasonAttendance): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupedList
      sections={[{ key: "members", data: members }]}
      keyOf={({ id }) => id}
      onRefresh={useRefresh()}
      above={<Turnout trainings={trainings} />}
      renderItem={({ attended, held, ...member }) => (
        <Row
          label={t("attendance.season.attended", { name: member.name, attended, held })}
          leading={<MemberAvatar member={member} />}
          title={member.name}
          subtitle={
            <>
              <YStack width="60%" paddingVertical={space.xs} aria-hidden>
                <ProgressBar label={t("attendance.title")} value={attended} max={held} />
              </YStack>
              <PersonTag person={member} />
            </>
          }
          trailing={
            <YStack minWidth={56}>
              <Figure
                value={`${attended}/${held}`}
                unit={
                  held > 0
                    ? t("attendance.season.share", { percent: Math.round((100 * attended) / held) })
                    : undefined
                }
              />
            </YStack>
          }
          onPress={() => router.push(`/player/${member.id}`)}
        />
      )}
    />
  );
}
