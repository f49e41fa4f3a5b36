import { Button, Section, Text } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../../shell/StackScreen";
import { Operator } from "./Operator";
import { Topic } from "./Topic";

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("privacy.title")} subtitle={t("privacy.subtitle")}>
      <Text>{t("privacy.intro")}</Text>
      <Section title={t("privacy.whoSees")}>
        <Topic name="team" />
        <Topic name="admins" />
        <Topic name="you" />
      </Section>
      <Section title={t("privacy.whereKept")}>
        <Topic name="server" />
        <Topic name="device" />
        <Topic name="mail" />
        <Topic name="crashes" />
      </Section>
      <Section title={t("privacy.leaving.title")}>
        <Text>{t("privacy.leaving.text")}</Text>
        <Topic name="erased" />
        <Topic name="kept" />
        <Button
          variant="secondary"
          label={t("privacy.leaving.action")}
          onPress={() => router.dismissTo("/account")}
        />
      </Section>
      <Operator />
    </StackScreen>
  );
}
