import { Badge, Row, Text } from "@fantamates/ui";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../../data/me";

export function AddressRow(): ReactNode {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useMe().user;
  return (
    <Row
      icon={Mail}
      title={t("accounts.address.title")}
      subtitle={
        <>
          <Text variant="caption" maxWidth="100%">
            {email}
          </Text>
          {emailConfirmed ? (
            <Badge tone="good" icon={Check} label={t("accounts.address.confirmed")} />
          ) : (
            <Badge tone="warning" label={t("accounts.address.unconfirmed")} />
          )}
        </>
      }
      chevron
      onPress={() => router.push("/account/email")}
    />
  );
}
