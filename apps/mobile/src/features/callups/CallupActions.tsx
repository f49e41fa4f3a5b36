import type { Candidate } from "@fantamates/domain/contract/callups/schemas";
import type { TeamEvent } from "@fantamates/domain/contract/events/event";
import { Button, Card, Sheet, space, Text, useToast, XStack } from "@fantamates/ui";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useSharing } from "../../device/sharing/use-sharing";
import { FormProblem } from "../../forms/fields";
import { useFormat } from "../../i18n/format";
import { callupText } from "./callup-text";
import { CallupWarnings } from "./CallupWarnings";
import type { Checklist } from "./use-checklist";

interface Callup {
  match: TeamEvent;
  squad: readonly Candidate[];
}

function MessageSheet({ match, squad, onClose }: Callup & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const { whatsApp, share, copy } = useSharing();
  const names = squad.map(({ name }) => name);
  const text = callupText(t, useFormat(), { team: team.name, match, names });

  const footer = (
    <>
      <Button icon={MessageCircle} label={t("callups.whatsApp")} onPress={() => whatsApp(text)} />
      <XStack gap={space.sm}>
        <Button
          grow
          variant="secondary"
          label={t("callups.otherApps")}
          onPress={() => share(text)}
        />
        <Button grow variant="secondary" label={t("common.copy")} onPress={() => copy(text)} />
      </XStack>
    </>
  );
  return (
    <Sheet open title={t("callups.message")} onClose={onClose} footer={footer}>
      <CallupWarnings squad={squad} />
      <Card>
        <Text copyable>{text}</Text>
      </Card>
    </Sheet>
  );
}

/** Share saves first, so that the message never says other than the app. */
export function CallupActions({
  checklist,
  ...callup
}: Callup & { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [savedSquad, setSavedSquad] = useState<Callup["squad"] | null>(null);
  const { hasChanges, isSaving, meetingProblem, save } = checklist;
  const count = callup.squad.length;

  return (
    <>
      <FormProblem form={checklist} />
      <Text variant="control" textAlign="center" aria-live="polite">
        {meetingProblem
          ? t("callups.checkMeeting")
          : count > 0
            ? t("callups.count", { count })
            : t("callups.tickSomeone")}
      </Text>
      <XStack gap={space.sm}>
        {hasChanges && (
          <Button
            grow
            variant="secondary"
            label={t("common.save")}
            disabled={isSaving || !!meetingProblem}
            onPress={async () => (await save()) && toast(t("callups.saved"))}
          />
        )}
        <Button
          grow
          icon={Share2}
          label={t("common.share")}
          busy={isSaving}
          disabled={count === 0 || !!meetingProblem}
          onPress={async () => (await save()) && setSavedSquad(callup.squad)}
        />
      </XStack>
      {savedSquad && (
        <MessageSheet match={callup.match} squad={savedSquad} onClose={() => setSavedSquad(null)} />
      )}
    </>
  );
}
