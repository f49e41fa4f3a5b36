import { IconButton, Row, RowGroup, Text } from "@fantamates/ui";
import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSharing } from "../../../device/sharing/use-sharing";
import { useInvite } from "./invite";

export function InviteCodeRow(): ReactNode {
  const { t } = useTranslation();
  const { code, renew } = useInvite();
  const { copy } = useSharing();
  return (
    <RowGroup>
      <Row
        icon={QrCode}
        title={t("invites.code")}
        subtitle={
          <Text variant="heading" letterSpacing={2}>
            {code}
          </Text>
        }
        onPress={() => router.push("/manage/invite")}
        control={
          <>
            <IconButton icon={Copy} label={t("invites.copyCode")} onPress={() => copy(code)} />
            <IconButton icon={RefreshCw} label={t("invites.renew.action")} onPress={renew} />
          </>
        }
      />
    </RowGroup>
  );
}
