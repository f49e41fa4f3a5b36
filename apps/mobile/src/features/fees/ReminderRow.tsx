import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import { Card, MainAction, Row, Sheet, Text } from "@fantamates/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../data/membership";
import { useSharing } from "../../device/sharing/use-sharing";
import { useFormat } from "../../i18n/format";
import { reminderText } from "./fee-text";

export function ReminderRow({ fee }: { fee: MemberFee }): ReactNode {
  const { t } = useTranslation();
  const { share } = useSharing();
  const [open, setOpen] = useState(false);
  const text = reminderText(fee, useMembership().team.name, t, useFormat());
  return (
    <>
      <Row
        icon={BellRing}
        title={t("fees.reminder.action")}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("fees.reminder.action")}
        onClose={() => setOpen(false)}
        footer={<MainAction icon={Share2} label={t("common.share")} onPress={() => share(text)} />}
      >
        <Text color="$muted">{t("fees.reminder.hint", { name: fee.member.name })}</Text>
        <Card>
          <Text>{text}</Text>
        </Card>
      </Sheet>
    </>
  );
}
