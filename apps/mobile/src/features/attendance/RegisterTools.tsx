import type { Attendee } from "@fantamates/domain/contract/attendance/schemas";
import { Badge, Button, ProgressBar, space, Text, Wrap, XStack } from "@fantamates/ui";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Register } from "./use-register";

const BADGES = {
  blank: { text: "attendance.notRecorded", tone: "neutral", icon: undefined },
  unsaved: { text: "attendance.unsaved", tone: "warning", icon: undefined },
  unsent: { text: "offline.notSentYet", tone: "warning", icon: CloudOff },
  saved: { text: "common.saved", tone: "good", icon: Check },
} as const;

export function RegisterTools({
  members,
  register,
}: {
  members: Attendee[];
  register: Register;
}): ReactNode {
  const { t } = useTranslation();
  const { text, ...badge } = BADGES[register.state];
  const expected = members.filter(({ active, joinedLater }) => active && !joinedLater);
  const present = members.filter(register.markOf).length;
  const total = members.filter(
    (member) => !member.joinedLater || register.markOf(member) !== null,
  ).length;

  return (
    <>
      <Wrap justifyContent="space-between" aria-live="polite">
        <Text variant="strong">{t("attendance.count", { present, total })}</Text>
        <Badge label={t(text)} {...badge} />
      </Wrap>
      <ProgressBar label={t("attendance.present")} value={present} max={total} />
      <XStack gap={space.sm} marginTop={space.xs}>
        <Button
          variant="secondary"
          compact
          grow
          label={t("attendance.everyone")}
          onPress={() => register.mark(expected, () => true)}
        />
        {members.some(({ answer }) => answer !== null) && (
          <Button
            variant="secondary"
            compact
            grow
            label={t("attendance.asAnswered")}
            onPress={() => register.mark(expected, ({ answer }) => answer === "in")}
          />
        )}
      </XStack>
    </>
  );
}
