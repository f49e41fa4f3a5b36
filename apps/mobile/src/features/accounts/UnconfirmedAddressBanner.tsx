import { Banner } from "@fantamates/ui";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../data/me";

export function UnconfirmedAddressBanner(): ReactNode {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useMe().user;
  if (emailConfirmed) return null;
  return (
    <Banner
      tone="neutral"
      icon={Mail}
      message={t("accounts.address.reminder", { email })}
      action={{
        label: t("accounts.address.options"),
        onPress: () => router.push("/account/email"),
      }}
    />
  );
}
