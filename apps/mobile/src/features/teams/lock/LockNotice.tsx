import { Banner, MainAction, Sheet, Text, useToast } from "@fantamates/ui";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamAction, useTeamQuery } from "../../../data/team-queries";
import { UnratedMatches } from "./UnratedMatches";

function TransferWindowSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const opening = useTeamAction("openTransferWindow");
  const unrated = useTeamQuery("getTeamSetup").data?.unratedMatches ?? [];

  async function open(): Promise<void> {
    if (!(await opening.run())) return;
    onClose();
    toast(t("settings.window.opened"));
  }

  return (
    <Sheet
      open
      title={t("settings.window.title")}
      onClose={onClose}
      footer={
        <MainAction
          label={t("settings.window.confirm")}
          blockedBy={
            unrated.length > 0 ? t("settings.unrated.first", { count: unrated.length }) : null
          }
          busy={opening.isPending}
          onPress={open}
        />
      }
    >
      <Text>{t("settings.window.explanation")}</Text>
      <UnratedMatches matches={unrated} onLeave={onClose} />
    </Sheet>
  );
}

/** Says why settings and prices cannot be changed, and leads to the transfer window. */
export function LockNotice(): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Banner
        tone="neutral"
        icon={Lock}
        title={t("settings.locked.title")}
        message={t("settings.locked.message")}
        action={{ label: t("settings.window.action"), onPress: () => setAsking(true) }}
      />
      {isAsking && <TransferWindowSheet onClose={() => setAsking(false)} />}
    </>
  );
}
