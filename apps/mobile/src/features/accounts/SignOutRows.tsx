import { Row, RowGroup, useConfirm } from "@fantamates/ui";
import LogOut from "lucide-react-native/icons/log-out";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "../../shell/sign-out";

export function SignOutRows(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function signOutEverywhere(): Promise<void> {
    const agreed = await confirm({
      title: t("accounts.signOut.question"),
      message: t("accounts.signOut.consequence"),
      confirmLabel: t("accounts.signOut.everywhere"),
      destructive: true,
    });
    if (agreed) await signOut({ everywhere: true });
  }

  return (
    <RowGroup>
      <Row icon={LogOut} title={t("accounts.signOut.here")} onPress={() => signOut()} />
      <Row
        icon={MonitorSmartphone}
        title={t("accounts.signOut.everywhere")}
        subtitle={t("accounts.signOut.everywhereHint")}
        onPress={signOutEverywhere}
      />
    </RowGroup>
  );
}
